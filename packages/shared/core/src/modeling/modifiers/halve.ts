import { inChunks, stage, type Job } from '../../jobs/job';
import type { Axis } from '../../math/vector';
import { faceCount, vertexCount, type Mesh } from '../../mesh/mesh';
import { NEW_SMOOTH_EDGE, type Rebuild, type Weights } from '../../mesh/rebuild';
import { sidesOf } from './mirror-plane';

const CHUNK = 4096;

/** A point `t` of the way from one old corner to another. It is an old corner itself when `t` is 0. */
interface Stop {
  readonly from: number;
  readonly to: number;
  readonly t: number;
}

/** Rows of weights that each lie between two old elements. */
class Blends {
  private readonly starts = [0];
  private readonly sources: number[] = [];
  private readonly shares: number[] = [];

  add(from: number, to: number, t: number): void {
    this.shares.push(1 - t);
    let end = this.sources.push(from);
    if (t > 0) {
      this.shares.push(t);
      end = this.sources.push(to);
    }
    this.starts.push(end);
  }

  toWeights(): Weights {
    return {
      starts: new Uint32Array(this.starts),
      sources: new Uint32Array(this.sources),
      shares: new Float32Array(this.shares),
    };
  }
}

/** Cuts away what lies on the negative side of the plane across `axis`, and leaves the cut open. */
export function* halveMesh(mesh: Mesh, axis: Axis): Job<Rebuild> {
  const cutter = new Cutter(mesh, axis);
  const cut = inChunks(faceCount(mesh), CHUNK, (start, end) => {
    for (let face = start; face < end; face++) cutter.cutFace(face);
  });
  yield 0;
  yield* stage(0, 0.9, cut);
  return yield* stage(0.9, 1, cutter.toRebuild());
}

class Cutter {
  private readonly mesh: Mesh;
  private readonly axis: Axis;
  private readonly sides: Int8Array;
  private readonly keptVertices: Int32Array;
  private readonly cutVertices = new Map<number, number>();
  private readonly positions: number[] = [];
  private readonly faceStarts = [0];
  private readonly corners: number[] = [];
  private readonly faceSources: number[] = [];
  private readonly edgeSources: number[] = [];
  private readonly vertexBlends = new Blends();
  private readonly cornerBlends = new Blends();

  constructor(mesh: Mesh, axis: Axis) {
    this.mesh = mesh;
    this.axis = axis;
    this.sides = sidesOf(mesh.positions, axis);
    this.keptVertices = new Int32Array(vertexCount(mesh)).fill(-1);
  }

  cutFace(face: number): void {
    const { sides, mesh } = this;
    const first = mesh.faceStarts[face];
    const last = mesh.faceStarts[face + 1];
    let outside = -1;
    let isInside = false;
    for (let corner = first; corner < last; corner++) {
      const side = sides[mesh.corners[corner]];
      if (side < 0) outside = corner;
      else if (side > 0) isInside = true;
    }
    if (outside < 0) {
      for (let corner = first; corner < last; corner++) this.addCorner(corner, corner, 0, corner);
      this.endFace(face);
    } else if (isInside) {
      this.addPieces(face, this.arcsOf(first, last, outside));
    }
  }

  *toRebuild(): Job<Rebuild> {
    const vertexWeights = this.vertexBlends.toWeights();
    const positions = new Float32Array(this.positions);
    yield 0.25;
    const cornerWeights = this.cornerBlends.toWeights();
    yield 0.65;
    return {
      positions,
      faceStarts: new Uint32Array(this.faceStarts),
      corners: new Uint32Array(this.corners),
      vertexWeights,
      cornerWeights,
      faceSources: new Uint32Array(this.faceSources),
      edgeSources: new Int32Array(this.edgeSources),
    };
  }

  /** The stretches of a face's outline that stay, each from the plane back to the plane. */
  private arcsOf(first: number, last: number, outside: number): Stop[][] {
    const side = (corner: number): number => this.sides[this.mesh.corners[corner]];
    const height = (corner: number): number => this.mesh.positions[this.mesh.corners[corner] * 3 + this.axis];
    const arcs: Stop[][] = [];
    let arc: Stop[] = [];
    for (let step = first, from = outside; step < last; step++) {
      const to = from + 1 === last ? first : from + 1;
      if (side(from) * side(to) < 0) arc.push({ from, to, t: height(from) / (height(from) - height(to)) });
      if (side(to) >= 0) {
        arc.push({ from: to, to, t: 0 });
      } else {
        if (arc.some((stop) => side(stop.to) > 0)) arcs.push(arc);
        arc = [];
      }
      from = to;
    }
    return arcs;
  }

  /** A concave face may cross the plane many times. Along the cut, the nth arc to end joins the nth to begin. */
  private addPieces(face: number, arcs: readonly Stop[][]): void {
    const spread = (axis: number): number => {
      const values = arcs.flatMap((arc) => [this.along(arc[0], axis), this.along(arc[arc.length - 1], axis)]);
      return Math.max(...values) - Math.min(...values);
    };
    const [oneWay, otherWay] = [(this.axis + 1) % 3, (this.axis + 2) % 3];
    const direction = spread(oneWay) > spread(otherWay) ? oneWay : otherWay;
    const inOrderOf = (stopOf: (arc: Stop[]) => Stop): Stop[][] =>
      [...arcs].sort((a, b) => this.along(stopOf(a), direction) - this.along(stopOf(b), direction));
    const beginning = inOrderOf((arc) => arc[0]);
    const following = new Map(inOrderOf((arc) => arc[arc.length - 1]).map((arc, i) => [arc, beginning[i]]));
    for (const start of arcs) {
      if (!following.has(start)) continue;
      for (let arc = start, next = following.get(arc); next; arc = next, next = following.get(arc)) {
        following.delete(arc);
        for (const [i, { from, to, t }] of arc.entries()) {
          this.addCorner(from, to, t, i === arc.length - 1 ? NEW_SMOOTH_EDGE : from);
        }
      }
      this.endFace(face);
    }
  }

  private along({ from, to, t }: Stop, axis: number): number {
    const { positions, corners } = this.mesh;
    return positions[corners[from] * 3 + axis] * (1 - t) + positions[corners[to] * 3 + axis] * t;
  }

  private addCorner(from: number, to: number, t: number, edgeSource: number): void {
    const a = this.mesh.corners[from];
    const b = this.mesh.corners[to];
    let vertex = this.keptVertices[a];
    if (t > 0) {
      const edge = Math.min(a, b) * this.sides.length + Math.max(a, b);
      vertex = this.cutVertices.get(edge) ?? this.addVertex(a, b, t);
      this.cutVertices.set(edge, vertex);
    } else if (vertex < 0) {
      vertex = this.keptVertices[a] = this.addVertex(a, a, 0);
    }
    this.corners.push(vertex);
    this.edgeSources.push(edgeSource);
    this.cornerBlends.add(from, to, t);
  }

  private addVertex(a: number, b: number, t: number): number {
    const old = this.mesh.positions;
    const isOnPlane = t > 0 || this.sides[a] === 0;
    for (let axis = 0; axis < 3; axis++) {
      const start = old[a * 3 + axis];
      this.positions.push(isOnPlane && axis === this.axis ? 0 : start + (old[b * 3 + axis] - start) * t);
    }
    this.vertexBlends.add(a, b, t);
    return this.positions.length / 3 - 1;
  }

  private endFace(source: number): void {
    this.faceStarts.push(this.corners.length);
    this.faceSources.push(source);
  }
}
