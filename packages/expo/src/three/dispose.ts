import type { Mesh, Object3D } from 'three';

/** Frees the GPU's copies of an object's buffers and programs. It can still be drawn again afterwards. */
export function disposeTree(root: Object3D): void {
  root.traverse((object) => {
    const { geometry, material } = object as Partial<Mesh>;
    for (const resource of [geometry, material].flat()) resource?.dispose();
  });
}
