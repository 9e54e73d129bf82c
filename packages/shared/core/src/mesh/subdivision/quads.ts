import type { Weights } from '../rebuild';
import type { Plan } from './plan';

/*
 * Each old corner becomes the quad of the same number. Its four corners are the old vertex, the middle of the edge
 * that leaves it, the middle of the face, and the middle of the edge that arrives at it. Each function here fills
 * in one array for the old faces from `start` up to `end`.
 */

export function joinQuads(plan: Plan, quads: Uint32Array, start: number, end: number): void {
  const { faceStarts, corners, vertexPoints, edgePoints, facePoints } = plan;
  const { edgeOfCorner } = plan.edges;
  for (let face = start, corner = faceStarts[start], to = corner * 4; face < end; face++) {
    const last = faceStarts[face + 1];
    const middle = facePoints[face];
    let arriving = edgePoints[edgeOfCorner[last - 1]];
    for (; corner < last; corner++, to += 4) {
      const leaving = edgePoints[edgeOfCorner[corner]];
      quads[to] = vertexPoints[corners[corner]];
      quads[to + 1] = leaving;
      quads[to + 2] = middle;
      quads[to + 3] = arriving;
      arriving = leaving;
    }
  }
}

/** Marks the halves of the old edges, and leaves the edges inside each face as they are. */
export function continueEdges({ faceStarts }: Plan, sources: Int32Array, start: number, end: number): void {
  for (let face = start, corner = faceStarts[start]; face < end; face++) {
    const last = faceStarts[face + 1];
    for (let previous = last - 1; corner < last; previous = corner++) {
      sources[corner * 4] = corner;
      sources[corner * 4 + 3] = previous;
    }
  }
}

export function splitUvs(plan: Plan, old: Float32Array, uvs: Float32Array, start: number, end: number): void {
  const { faceStarts } = plan;
  for (let face = start; face < end; face++) {
    const first = faceStarts[face] * 2;
    const last = faceStarts[face + 1] * 2;
    let middleU = 0;
    let middleV = 0;
    for (let at = first; at < last; at += 2) {
      middleU += old[at];
      middleV += old[at + 1];
    }
    middleU /= (last - first) / 2;
    middleV /= (last - first) / 2;
    let u = old[first];
    let v = old[first + 1];
    let arrivingU = (u + old[last - 2]) / 2;
    let arrivingV = (v + old[last - 1]) / 2;
    for (let next = first + 2, to = first * 4; next <= last; next += 2, to += 8) {
      const at = next === last ? first : next;
      const nextU = old[at];
      const nextV = old[at + 1];
      uvs[to] = u;
      uvs[to + 1] = v;
      uvs[to + 4] = middleU;
      uvs[to + 5] = middleV;
      uvs[to + 6] = arrivingU;
      uvs[to + 7] = arrivingV;
      uvs[to + 2] = arrivingU = (u + nextU) / 2;
      uvs[to + 3] = arrivingV = (v + nextV) / 2;
      u = nextU;
      v = nextV;
    }
  }
}

/** How many entries `weighCorners` writes. */
export function cornerWeightCount({ faceStarts }: Plan): number {
  let count = 0;
  for (let face = 0, faces = faceStarts.length - 1; face < faces; face++) {
    const sides = faceStarts[face + 1] - faceStarts[face];
    count += sides * (5 + sides);
  }
  return count;
}

export function weighCorners({ faceStarts }: Plan, weights: Weights, start: number, end: number): void {
  const { starts, sources, shares } = weights;
  let row = faceStarts[start] * 4;
  let entry = starts[row];
  const between = (a: number, b: number): void => {
    shares[entry] = shares[entry + 1] = 0.5;
    sources[entry++] = a;
    sources[entry++] = b;
    starts[++row] = entry;
  };
  for (let face = start; face < end; face++) {
    const first = faceStarts[face];
    const last = faceStarts[face + 1];
    for (let corner = first, previous = last - 1; corner < last; previous = corner++) {
      shares[entry] = 1;
      sources[entry++] = corner;
      starts[++row] = entry;
      between(corner, corner + 1 === last ? first : corner + 1);
      for (let other = first; other < last; other++) {
        shares[entry] = 1 / (last - first);
        sources[entry++] = other;
      }
      starts[++row] = entry;
      between(previous, corner);
    }
  }
}
