import { encodePng } from '@sculpt/core/formats/png';
import { finish } from '@sculpt/core/jobs/job';
import { dot, normalize, vectorAt, type Vec3 } from '@sculpt/core/math/vector';
import { normalsOf } from '@sculpt/core/mesh/normals';
import { meshObjects } from '@sculpt/core/project/access';
import { compositeOf } from '@sculpt/core/project/paint';
import type { Project } from '@sculpt/core/project/project';
import { raycast } from '@sculpt/core/spatial/raycast';

const SIZE = 320;
const HALF_VIEW = 1.3;
const LIGHT = normalize([-0.4, 0.7, 0.6]);
const TILT = 0.45;

/** A thumbnail of the first mesh, which lies at the origin, cast ray by ray so that it needs no GPU. */
export function pictureOf(project: Project): Uint8Array {
  const [{ surface }] = meshObjects(project);
  const { mesh } = surface;
  const colors = compositeOf(project, surface, () => null).offset;
  const normals = normalsOf(mesh);
  const [sin, cos] = [Math.sin(TILT), Math.cos(TILT)];
  const direction: Vec3 = [0, -sin, -cos];
  const rgba = new Uint8Array(SIZE * SIZE * 4);
  for (let pixel = 0; pixel < SIZE * SIZE; pixel++) {
    const [column, row] = [pixel % SIZE, Math.floor(pixel / SIZE)];
    const [x, y] = [((2 * column + 1) / SIZE - 1) * HALF_VIEW, (1 - (2 * row + 1) / SIZE) * HALF_VIEW];
    const hit = raycast(mesh, { origin: [x, y * cos + 5 * sin, 5 * cos - y * sin], direction });
    if (!hit) continue;
    const mix = (value: (vertex: number) => number): number =>
      hit.corners.reduce((sum, corner, i) => sum + hit.weights[i] * value(mesh.corners[corner]), 0);
    const light = 0.72 + 0.28 * mix((vertex) => dot(vectorAt(normals, vertex), LIGHT));
    const lit = [0, 1, 2].map((channel) => light * mix((vertex) => colors[vertex * 4 + channel]));
    rgba.set([...lit, 255], pixel * 4);
  }
  return finish(encodePng({ width: SIZE, height: SIZE, rgba }));
}
