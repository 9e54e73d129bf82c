import type { ProjectEditor } from '@sculpt/core/editing/editor';
import { bytesOf } from '@sculpt/core/math/bytes';
import { vertexCount } from '@sculpt/core/mesh/mesh';
import { normalsOf } from '@sculpt/core/mesh/normals';
import { getMeshObject, meshObjects } from '@sculpt/core/project/access';
import { compositeOf } from '@sculpt/core/project/paint';
import type { MeshObject } from '@sculpt/core/project/project';
import { expect } from 'vitest';

/** Copies what the editor announces, as the viewport does. The function returned checks that it missed nothing. */
export function watchLikeScreen(editor: ProjectEditor) {
  const copies = new WeakMap<ArrayBufferView, Uint8Array>();
  const drawnArrays = ({ surface }: MeshObject) => {
    const { offset, gain } = compositeOf(editor.project, surface, editor.readImage);
    const { mesh, sculptMask } = surface;
    return [mesh.positions, normalsOf(mesh), sculptMask, offset, gain ?? offset];
  };
  editor.subscribe((change) => {
    if (change.kind !== 'vertices') return;
    const { target, ranges } = change;
    const object = getMeshObject(editor.project, target.objectId);
    for (const array of drawnArrays(object)) {
      const width = array.byteLength / vertexCount(object.surface.mesh);
      for (let i = 0; i < ranges.length; i += 2)
        copies
          .get(array)
          ?.set(bytesOf(array).subarray(ranges[i] * width, ranges[i + 1] * width), ranges[i] * width);
    }
  });
  return () =>
    meshObjects(editor.project).forEach((object) =>
      drawnArrays(object).forEach((array, index) => {
        const copy = copies.get(array) ?? bytesOf(array).slice();
        copies.set(array, copy);
        expect(Buffer.compare(copy, bytesOf(array)), `drawn array ${index} is as announced`).toBe(0);
      }),
    );
}
