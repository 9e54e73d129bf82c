import { inChunks, stage, type Job } from '../../jobs/job';
import { vectorAt } from '../../math/vector';
import { findEdges, type Edges } from '../../mesh/edges';
import type { MeshGeometry } from '../../mesh/mesh';
import { nearestOnSurface } from '../../spatial/nearest';
import { gapToTriangle } from '../../spatial/triangle';
import type { Crossings } from './crossings';
import type { Net } from './net';

const CHUNK = 4096;
/** In voxels. A vertex this near the source is put on it. Farther ones round off a sharp edge, and move less. */
const NEAR = 0.08;
const LONGEST_WALK = 48;
/** Steps that get no nearer, as around a vertex. */
const LONGEST_STALL = 5;

const SHARES = new Float64Array(2);

/** The nearest place on the source's triangles to each new vertex. */
export interface Anchors {
  readonly triangles: Uint32Array;
  /** Three for each vertex. */
  readonly shares: Float32Array;
}

interface Search extends Anchors {
  readonly source: MeshGeometry;
  readonly edges: Edges;
  readonly positions: Float32Array;
  /** Squared. */
  readonly gaps: Float32Array;
}

/**
 * Walks to each anchor from a triangle that the vertex's own quads cross. That is quicker than a search of the whole
 * mesh, and never ends on a buried surface or on the far side of a thin one.
 */
export function* findAnchors(
  source: MeshGeometry,
  { corners, vertexCount }: Net,
  crossings: Crossings,
  positions: Float32Array,
): Job<Anchors> {
  const edges = yield* stage(0, 0.3, findEdges(source));
  const gaps = new Float32Array(vertexCount).fill(Infinity);
  const anchors = { triangles: new Uint32Array(vertexCount), shares: new Float32Array(vertexCount * 3) };
  const search = { ...anchors, source, edges, positions, gaps };
  const fromCrossings = inChunks(corners.length, CHUNK * 4, (start, end) => {
    const { triangles } = crossings;
    const enough = NEAR * NEAR;
    for (let corner = start; corner < end; corner++) {
      if (gaps[corners[corner]] > enough && triangles[corner >> 2] >= 0)
        walk(search, corners[corner], triangles[corner >> 2]);
    }
  });
  yield* stage(0.3, 1, fromCrossings);
  // The reflected half of a grid can miss a source whose twisted faces are split differently on that side.
  for (let vertex = gaps.indexOf(Infinity); vertex >= 0; vertex = gaps.indexOf(Infinity, vertex + 1)) {
    walk(search, vertex, nearestOnSurface(source, vectorAt(positions, vertex))?.face ?? 0);
    yield 1;
  }
  return anchors;
}

function walk(search: Search, vertex: number, first: number): void {
  const { positions, corners } = search.source;
  const { sides, edgeOfCorner } = search.edges;
  const shares = SHARES;
  const x = search.positions[vertex * 3];
  const y = search.positions[vertex * 3 + 1];
  const z = search.positions[vertex * 3 + 2];
  let nearest = Infinity;
  for (let step = 0, stalled = 0, triangle = first, last = -1; step < LONGEST_WALK; step++) {
    const at = triangle * 3;
    const gap = gapToTriangle(positions, corners[at], corners[at + 1], corners[at + 2], x, y, z, shares);
    const second = shares[0];
    const third = shares[1];
    const lead = 1 - second - third;
    if (gap < search.gaps[vertex]) {
      search.gaps[vertex] = gap;
      search.triangles[vertex] = triangle;
      search.shares[vertex * 3] = lead;
      search.shares[vertex * 3 + 1] = second;
      search.shares[vertex * 3 + 2] = third;
    }
    if (gap < nearest) nearest = gap;
    else if (++stalled > LONGEST_STALL) return;
    // On over an edge that the nearest place lies on, but not straight back.
    let next = -1;
    for (let side = 0; side < 3 && next < 0; side++) {
      if ((side === 0 ? third : side === 1 ? lead : second) > 1e-9) continue;
      const edge = edgeOfCorner[at + side];
      const twin = sides[edge * 2] === at + side ? sides[edge * 2 + 1] : sides[edge * 2];
      if (twin >= 0 && ((twin / 3) | 0) !== last) next = (twin / 3) | 0;
    }
    if (next < 0) return;
    last = triangle;
    triangle = next;
  }
}

/** Moves the vertices onto their anchors, as far as that keeps the surface smooth. */
export function settleOnAnchors(source: MeshGeometry, anchors: Anchors, positions: Float32Array): Job<void> {
  const { triangles, shares } = anchors;
  const { positions: from, corners } = source;
  return inChunks(triangles.length, CHUNK * 4, (start, end) => {
    for (let vertex = start, at = start * 3; vertex < end; vertex++, at += 3) {
      const a = corners[triangles[vertex] * 3] * 3;
      const b = corners[triangles[vertex] * 3 + 1] * 3;
      const c = corners[triangles[vertex] * 3 + 2] * 3;
      const u = shares[at];
      const v = shares[at + 1];
      const w = shares[at + 2];
      const dx = from[a] * u + from[b] * v + from[c] * w - positions[at];
      const dy = from[a + 1] * u + from[b + 1] * v + from[c + 1] * w - positions[at + 1];
      const dz = from[a + 2] * u + from[b + 2] * v + from[c + 2] * w - positions[at + 2];
      const gap = dx * dx + dy * dy + dz * dz;
      const pull = gap > NEAR * NEAR ? (NEAR * NEAR) / gap : 1;
      positions[at] += dx * pull;
      positions[at + 1] += dy * pull;
      positions[at + 2] += dz * pull;
    }
  });
}
