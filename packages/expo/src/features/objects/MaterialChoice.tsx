import { findById } from '@sculpt/core/project/access';
import type { Material } from '@sculpt/core/project/material';
import type { MeshObject } from '@sculpt/core/project/project';
import { Fragment, type ReactElement, type ReactNode, useState } from 'react';

import { Menu } from '../../components/Menu';
import { useProject } from '../../store/open-project';

interface MaterialChoiceProps {
  object: MeshObject;
  children: (material: Material) => ReactNode;
}

/** Shows one of a mesh's materials at a time, with a menu if it has several. */
export function MaterialChoice({ object, children }: MaterialChoiceProps): ReactElement | null {
  const [chosenId, setChosenId] = useState<string | null>(null);
  const ids = new Set(object.surface.materialIds);
  const materials = useProject((project) => project.materials.filter(({ id }) => ids.has(id)));
  const material = findById(materials, chosenId) ?? materials.at(0);
  if (!material) return null;
  const options = materials.map(({ id, name }, slot) => ({
    value: id,
    label: name || `Material ${slot + 1}`,
  }));
  return (
    <>
      {options.length > 1 ? (
        <Menu compact label="Material" options={options} value={material.id} onChange={setChosenId} />
      ) : null}
      <Fragment key={material.id}>{children(material)}</Fragment>
    </>
  );
}
