import { vertexCount, type Mesh } from '../mesh/mesh';
import { BASE_LAYER_NAME, copyLayer, createLayer, type PaintLayer } from './layer';

/** A mesh with all that is laid on it. */
export interface Surface {
  readonly mesh: Mesh;
  /** Bottom to top. The first is Base, which is always there and has no mask. */
  readonly layers: readonly PaintLayer[];
  /** Per vertex: 0 sculpts freely, 255 is protected. Written in place by strokes. */
  readonly sculptMask: Uint8Array;
  /** The material of each of the mesh's slots; at least one. */
  readonly materialIds: readonly string[];
}

/** Base is transparent unless `baseColors` is given. */
export function createSurface(
  mesh: Mesh,
  materialIds: readonly string[],
  baseLayerId: string,
  baseColors: Uint8Array | null = null,
): Surface {
  const count = vertexCount(mesh);
  const base = createLayer(baseLayerId, BASE_LAYER_NAME, baseColors ?? new Uint8Array(count * 4));
  return { mesh, layers: [base], sculptMask: new Uint8Array(count), materialIds };
}

/** A copy that shares none of the arrays that strokes write to. */
export function copySurface(surface: Surface, newLayerId: (layer: PaintLayer) => string): Surface {
  return {
    ...surface,
    mesh: { ...surface.mesh, positions: surface.mesh.positions.slice() },
    layers: surface.layers.map((layer) => copyLayer(layer, newLayerId(layer))),
    sculptMask: surface.sculptMask.slice(),
  };
}
