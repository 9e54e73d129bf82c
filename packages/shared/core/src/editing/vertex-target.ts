import { getById, getMeshObject } from '../project/access';
import type { Project } from '../project/project';

/** One of the per-vertex arrays that strokes write in place. */
export type VertexTarget =
  | { readonly objectId: string; readonly array: 'positions' | 'sculptMask' }
  | { readonly objectId: string; readonly array: 'colors' | 'layerMask'; readonly layerId: string };

export type VertexArray = Float32Array | Uint8Array;

export const VALUES_PER_VERTEX = { positions: 3, sculptMask: 1, colors: 4, layerMask: 1 } as const;

export function arrayAt(project: Project, target: VertexTarget): VertexArray {
  const { surface } = getMeshObject(project, target.objectId);
  if (!('layerId' in target))
    return target.array === 'positions' ? surface.mesh.positions : surface.sculptMask;
  const layer = getById(surface.layers, target.layerId);
  if (target.array === 'colors') return layer.colors;
  if (!layer.mask) throw new Error(`${layer.name} has no mask.`);
  return layer.mask.values;
}
