import { Fragment, type ReactElement } from 'react';

import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useProject } from '../../store/open-project';
import { useSelectedMesh } from '../../store/workspace';
import { MaterialChoice } from '../objects/MaterialChoice';
import { chooseReference } from './actions';
import { PickButton } from './PickButton';
import { OpacitySlider, ReferenceRow } from './ReferenceParts';
import { useSelectedReference } from './selected-reference';
import { TextureSettings } from './TextureSettings';

export function ImagesPanel(): ReactElement {
  const mesh = useSelectedMesh();
  const references = useProject((project) => project.references);
  const selected = useSelectedReference();
  return (
    <>
      <Section title="Reference">
        {references.map((reference) => (
          <Fragment key={reference.id}>
            <ReferenceRow reference={reference} />
            {reference === selected ? <OpacitySlider reference={reference} /> : null}
          </Fragment>
        ))}
        <PickButton label="Add reference" pick={chooseReference} />
      </Section>
      <Section title="Texture">
        {mesh ? (
          <MaterialChoice key={mesh.id} object={mesh}>
            {(material) => <TextureSettings material={material} />}
          </MaterialChoice>
        ) : (
          <Text tone="muted">Tap a mesh to wrap a picture around it.</Text>
        )}
      </Section>
    </>
  );
}
