import { addMask, deleteMask, enableMask, invertMask, moveLayer } from '@sculpt/core/editing/layer-edits';
import type { PaintLayer } from '@sculpt/core/layers/layer';
import { mergeDown, mergeVisible } from '@sculpt/core/layers/merge';
import type { MeshObject } from '@sculpt/core/project/project';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useLayout } from '../../components/use-layout';
import { spacing } from '../../lib/theme';
import { chooseLayer } from '../../store/mesh-choices';
import { applyEdit } from '../../store/open-project';
import { addAbove, duplicate, merge, remove, rename } from './actions';

/** On a screen this tall the actions wrap, and are all in view. */
const ROOMY_HEIGHT = 700;

interface LayerActionsProps {
  object: MeshObject;
  layer: PaintLayer;
  onPaintMask: () => void;
}

export function LayerActions({ object, layer, onPaintMask }: LayerActionsProps): ReactElement {
  const { wide, height } = useLayout();
  const { layers } = object.surface;
  const { mask } = layer;
  const at = { objectId: object.id, layerId: layer.id };
  const index = layers.indexOf(layer);
  const isBase = index === 0;
  const paintMask = (): void => {
    chooseLayer(object.id, layer.id, 'hide');
    onPaintMask();
  };

  const chips = (
    <>
      <Chip label="Add layer" icon={Plus} onPress={() => addAbove(at)} />
      {mask ? (
        <Chip label="Paint mask" onPress={paintMask} />
      ) : (
        <Chip label="Add mask" disabled={isBase} onPress={() => applyEdit('Add mask', addMask(at))} />
      )}
      <Chip
        label="Merge Down"
        disabled={isBase}
        onPress={() => void merge('Merge Down', at, (all, backdrop) => mergeDown(all, layer.id, backdrop))}
      />
      <Chip
        label="Merge Visible"
        disabled={layers.length < 2}
        onPress={() => void merge('Merge Visible', at, mergeVisible)}
      />
      <Chip label="Rename layer" text="Rename" onPress={() => void rename(at, layer.name)} />
      <Chip label="Duplicate layer" text="Duplicate" onPress={() => duplicate(at)} />
      <Chip label="Delete layer" text="Delete" disabled={isBase} onPress={() => remove(at)} />
      {mask ? (
        <>
          <Chip label="Invert mask" onPress={() => applyEdit('Invert mask', invertMask(at))} />
          <Chip
            label={mask.enabled ? 'Disable mask' : 'Enable mask'}
            onPress={() => applyEdit('Switch mask', enableMask(at, !mask.enabled))}
          />
          <Chip label="Delete mask" onPress={() => applyEdit('Delete mask', deleteMask(at))} />
        </>
      ) : null}
      <Chip
        label="Move up"
        disabled={isBase || index === layers.length - 1}
        onPress={() => applyEdit('Move layer', moveLayer(at, index + 1))}
      />
      <Chip
        label="Move down"
        disabled={index < 2}
        onPress={() => applyEdit('Move layer', moveLayer(at, index - 1))}
      />
    </>
  );
  return wide && height >= ROOMY_HEIGHT ? (
    <View className="flex-row flex-wrap gap-2">{chips}</View>
  ) : (
    <ChipRow bleed={spacing.gutter}>{chips}</ChipRow>
  );
}
