import { inChunks, type Job } from '../../jobs/job';
import { vertexCount, type Mesh } from '../../mesh/mesh';
import type { Indexed } from '../../mesh/weld/loose-mesh';

/** OBJ's UVs, which count from the image's bottom: one per vertex, then the others that corners on seams have. */
export function* uvListOf(mesh: Mesh, uvs: Float32Array): Job<Indexed> {
  const { corners } = mesh;
  const vertices = vertexCount(mesh);
  // Each pair is compared as one double. Two finite floats never spell a NaN, which therefore means none yet.
  const pairs = new Float64Array(uvs.slice().buffer);
  const listed = new Float64Array(vertices + corners.length).fill(NaN, 0, vertices);
  const latestRows = new Uint32Array(vertices);
  const rows = corners.slice();
  let count = vertices;
  yield* inChunks(corners.length, 65_536, (start, end) => {
    for (let corner = start; corner < end; corner++) {
      const vertex = corners[corner];
      const pair = pairs[corner];
      const first = listed[vertex];
      if (first === pair) continue;
      if (first !== first) listed[vertex] = pair;
      else {
        if (listed[latestRows[vertex]] !== pair) listed[(latestRows[vertex] = count++)] = pair;
        rows[corner] = latestRows[vertex];
      }
    }
  });
  const values = new Float32Array(listed.buffer, 0, count * 2);
  yield* inChunks(count * 2, 262_144, (start, end) => {
    for (let i = start + 1; i < end; i += 2) values[i] = 1 - values[i];
  });
  return { values, rows };
}
