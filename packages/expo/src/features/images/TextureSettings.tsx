import { ALPHA_CUTOFF, removeTexture } from '@sculpt/core/editing/image-edits';
import { changeMaterial } from '@sculpt/core/editing/object-edits';
import { findById } from '@sculpt/core/project/access';
import type { Material } from '@sculpt/core/project/material';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Toggle } from '../../components/Toggle';
import { applyEdit, useProject } from '../../store/open-project';
import { chooseTexture } from './actions';
import { PickButton } from './PickButton';

export function TextureSettings({ material }: { material: Material }): ReactElement {
  const { id, texture, alphaCutoff } = material;
  const image = useProject(({ images }) => findById(images, texture?.imageId ?? null));
  const isPng = image?.mimeType === 'image/png';
  const remove = (): void => void applyEdit('Remove texture', removeTexture(id));
  const cutOut = (on: boolean): void =>
    void applyEdit('Cut out', changeMaterial(id, { alphaCutoff: on ? ALPHA_CUTOFF : null }));
  return (
    <>
      {image ? (
        <Row
          label={isPng ? 'PNG texture' : 'JPEG texture'}
          detail={`${image.width} × ${image.height} px`}
          icon={ImageIcon}
          trailing={<IconButton flat label="Remove texture" icon={Trash} tone="danger" onPress={remove} />}
        />
      ) : null}
      {isPng ? (
        <Toggle label="Cut out transparent parts" value={alphaCutoff !== null} onChange={cutOut} />
      ) : null}
      <PickButton label={image ? 'Replace texture' : 'Add texture'} pick={() => chooseTexture(id)} />
    </>
  );
}
