import { notAllowed } from '../errors/refusal';
import { copyLayer, createLayer, type LayerMask, type PaintLayer } from '../layers/layer';
import { clamp } from '../math/vector';
import { getById, moveById, removeById, replaceById, unusedName, updateSurface } from '../project/access';
import type { NewId } from '../project/project';
import type { Edit } from './editor';

export interface LayerAddress {
  readonly objectId: string;
  readonly layerId: string;
}

export type LayerSettings = Partial<Pick<PaintLayer, 'name' | 'blend' | 'opacity' | 'visible' | 'alphaLock'>>;

type Layers = readonly PaintLayer[];

export function editLayers(objectId: string, change: (layers: Layers, newId: NewId) => Layers): Edit {
  return (project, newId) =>
    updateSurface(project, objectId, (surface) => ({ ...surface, layers: change(surface.layers, newId) }));
}

/** Adds a transparent layer above the one addressed. */
export function addLayer({ objectId, layerId }: LayerAddress, id: string): Edit {
  return editLayers(objectId, (layers) => {
    let number = layers.length;
    while (layers.some(({ name }) => name === `Layer ${number}`)) number++;
    return insertAbove(
      layers,
      layerId,
      createLayer(id, `Layer ${number}`, new Uint8Array(layers[0].colors.length)),
    );
  });
}

export function duplicateLayer({ objectId, layerId }: LayerAddress, id: string): Edit {
  return editLayers(objectId, (layers) => {
    const copy = copyLayer(getById(layers, layerId), id);
    return insertAbove(layers, layerId, { ...copy, name: unusedName(layers, `${copy.name} copy`) });
  });
}

export function deleteLayer({ objectId, layerId }: LayerAddress): Edit {
  return editLayers(objectId, (layers) => {
    refuseBase(layers, layerId, 'deleted');
    return removeById(layers, layerId);
  });
}

/** `index` counts from the bottom. Nothing goes under Base. */
export function moveLayer({ objectId, layerId }: LayerAddress, index: number): Edit {
  return editLayers(objectId, (layers) => {
    refuseBase(layers, layerId, 'moved');
    return moveById(layers, layerId, clamp(index, 1, layers.length - 1));
  });
}

export function setLayer({ objectId, layerId }: LayerAddress, settings: LayerSettings): Edit {
  return editLayers(objectId, (layers) =>
    replaceById(layers, layerId, (layer) => {
      const changed = { ...layer, ...settings };
      return {
        ...changed,
        name: changed.name.trim() || layer.name,
        opacity: clamp(Math.round(changed.opacity), 0, 100),
      };
    }),
  );
}

/** A new mask reveals everything. */
export function addMask(address: LayerAddress): Edit {
  return editMask(
    address,
    (mask, vertices) => mask ?? { values: new Uint8Array(vertices).fill(255), enabled: true },
  );
}

export function deleteMask(address: LayerAddress): Edit {
  return editMask(address, () => null);
}

export function enableMask(address: LayerAddress, enabled: boolean): Edit {
  return editMask(address, (mask) => mask && { ...mask, enabled });
}

export function invertMask(address: LayerAddress): Edit {
  return editMask(address, (mask) => mask && { ...mask, values: mask.values.map((value) => 255 - value) });
}

function editMask(
  { objectId, layerId }: LayerAddress,
  change: (mask: LayerMask | null, vertices: number) => LayerMask | null,
): Edit {
  return editLayers(objectId, (layers) => {
    refuseBase(layers, layerId, 'masked');
    return replaceById(layers, layerId, (layer) => ({
      ...layer,
      mask: change(layer.mask, layer.colors.length / 4),
    }));
  });
}

function insertAbove(layers: Layers, belowId: string, layer: PaintLayer): Layers {
  return moveById([...layers, layer], layer.id, layers.indexOf(getById(layers, belowId)) + 1);
}

function refuseBase(layers: Layers, layerId: string, done: string): void {
  if (layers[0].id === layerId) throw notAllowed(`Base can't be ${done}.`);
}
