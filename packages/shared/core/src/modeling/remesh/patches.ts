/*
 * How the surface passes through a cell, for each of the 256 sets of corners that may be inside. Each separate
 * patch gets its own vertex, which keeps the mesh manifold. Edge `4 * axis + du + 2 * dv` runs along `axis`, at du
 * on the next axis and dv on the one after. Face `2 * axis + side` lies across `axis`.
 */

export const EDGES = 12;

/** Per case and edge, the patch that crosses the edge. */
export const PATCH_OF_EDGE = new Uint8Array(256 * EDGES);
export const PATCH_COUNT = new Uint8Array(256);
/** Per case, the face that one patch passes through twice, or -1. */
export const DOUBLED_FACE = new Int8Array(256).fill(-1);

/** Per edge, its reflection in X. */
export const MIRRORED_EDGE = [0, 1, 2, 3, 6, 7, 4, 5, 9, 8, 11, 10];

function edgeBetween(first: number, second: number): number {
  const axis = Math.log2(first ^ second);
  const on = (step: number): number => (first >> ((axis + step) % 3)) & 1;
  return 4 * axis + on(1) + 2 * on(2);
}

/** The pairs of edges that the surface joins on a face. Diagonal corners that are inside stay apart. */
function segmentsOn(face: number, inside: number): [number, number][] {
  const axis = face >> 1;
  const [u, v] = [1 << ((axis + 1) % 3), 1 << ((axis + 2) % 3)];
  const ring = [0, u, u + v, v].map((corner) => corner + ((face & 1) << axis));
  const isIn = (place: number): boolean => ((inside >> ring[place % 4]) & 1) === 1;
  const edgeAfter = (place: number): number => edgeBetween(ring[place % 4], ring[(place + 1) % 4]);
  return [0, 1, 2, 3]
    .filter((entry) => !isIn(entry) && isIn(entry + 1))
    .map((entry) => {
      let exit = entry + 1;
      while (isIn(exit + 1)) exit++;
      return [edgeAfter(entry), edgeAfter(exit)];
    });
}

for (let inside = 1; inside < 255; inside++) {
  const faces = [0, 1, 2, 3, 4, 5].map((face) => segmentsOn(face, inside));
  let groups = Array.from({ length: EDGES }, (_, edge) => edge);
  for (const [from, to] of faces.flat()) {
    const [kept, joined] = [groups[from], groups[to]];
    groups = groups.map((group) => (group === joined ? kept : group));
  }
  const patches = [...new Set(faces.flat().map(([edge]) => groups[edge]))];
  PATCH_COUNT[inside] = patches.length;
  PATCH_OF_EDGE.set(
    groups.map((group) => patches.indexOf(group)),
    inside * EDGES,
  );
  DOUBLED_FACE[inside] = faces.findIndex(
    ([first, second]) => second && groups[first[0]] === groups[second[0]],
  );
}
