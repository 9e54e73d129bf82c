import { stage, type Job } from '../../jobs/job';
import type { Vec3 } from '../../math/vector';
import { faceCount, gatherPositions, vertexCount, type Mesh } from '../../mesh/mesh';
import { countingUp, extended, type Rebuild, type Weights } from '../../mesh/rebuild';
import { copyKept, dropUnused } from './kept';

/** Old corners and their shares, in turn. The shares sum to 1, and none is negative. */
export type Mix = readonly number[];

export interface NewCorner {
  readonly vertex: number;
  readonly mix: Mix;
  /** As in `Rebuild.edgeSources`. */
  readonly edge: number;
  readonly isEdgeSelected?: boolean;
}

export interface ToolResult {
  readonly rebuild: Rebuild;
  /** Where the rebuild's vertices would be at an amount of zero. They move from there in proportion to it. */
  readonly restPositions: Float32Array;
  readonly selectedFaces: readonly number[];
  /** The corners whose edges are selected. */
  readonly selectedEdges: readonly number[];
}

/** The same face, wound the other way. */
export function flipped(corners: readonly NewCorner[]): NewCorner[] {
  const count = corners.length;
  return corners.map((corner, i) => ({ ...corner, edge: corners[(i + count - 1) % count].edge })).reverse();
}

class MixList {
  private readonly ends: number[] = [];
  private readonly sources: number[] = [];
  private readonly shares: number[] = [];

  /** `rename` turns corners into what the list is about. */
  add(mix: Mix, rename?: Uint32Array): void {
    for (let i = 0; i < mix.length; i += 2) {
      this.sources.push(rename ? rename[mix[i]] : mix[i]);
      this.shares.push(mix[i + 1]);
    }
    this.ends.push(this.sources.length);
  }

  /** Plain copies of the `kept` elements, then these rows. */
  weightsAfter(kept: Uint32Array): Weights {
    const offset = kept.length;
    const { ends } = this;
    const starts = countingUp(offset + ends.length + 1);
    for (let row = 0; row < ends.length; row++) starts[offset + row + 1] = offset + ends[row];
    const shares = new Float32Array(offset + this.shares.length).fill(1, 0, offset);
    shares.set(this.shares, offset);
    return { starts, sources: extended(kept, this.sources), shares };
  }
}

/**
 * Collects a tool's changes to a mesh. Old vertices keep their numbers until `build`, which copies the faces that
 * were left alone and drops the old vertices that no face uses any more.
 */
export class MeshBuilder {
  private readonly mesh: Mesh;
  private readonly isRemoved: Uint8Array;
  private readonly isHardened: Uint8Array;
  private vertices: number;
  private readonly positions: number[] = [];
  private readonly restPositions: number[] = [];
  private readonly vertexMixes = new MixList();
  private readonly cornerMixes: MixList | null;
  private readonly corners: number[] = [];
  private readonly edgeSources: number[] = [];
  private readonly faceEnds: number[] = [];
  private readonly faceSources: number[] = [];
  private readonly selectedFaces: number[] = [];
  private readonly selectedEdges: number[] = [];

  constructor(mesh: Mesh) {
    this.mesh = mesh;
    this.vertices = vertexCount(mesh);
    this.isRemoved = new Uint8Array(faceCount(mesh));
    this.isHardened = new Uint8Array(mesh.corners.length);
    this.cornerMixes = mesh.uvs || mesh.tints ? new MixList() : null;
  }

  /** Returns its number. Its paint is that of the vertices of the corners in `mix`. */
  addVertex(position: Vec3, mix: Mix, rest: Vec3 = position): number {
    this.positions.push(position[0], position[1], position[2]);
    this.restPositions.push(rest[0], rest[1], rest[2]);
    this.vertexMixes.add(mix, this.mesh.corners);
    return this.vertices++;
  }

  /** An old corner as it is. */
  keep(corner: number): NewCorner {
    return { vertex: this.mesh.corners[corner], mix: [corner, 1], edge: corner };
  }

  removeFace(face: number): void {
    this.isRemoved[face] = 1;
  }

  /** The new face takes the material of `source`. */
  addFace(source: number, corners: readonly NewCorner[], isSelected = false): void {
    for (let i = 0; i < corners.length; i++) {
      const { vertex, mix, edge, isEdgeSelected } = corners[i];
      if (isEdgeSelected) this.selectedEdges.push(this.corners.length);
      this.corners.push(vertex);
      this.edgeSources.push(edge);
      this.cornerMixes?.add(mix);
    }
    if (isSelected) this.selectedFaces.push(this.faceEnds.length);
    this.faceEnds.push(this.corners.length);
    this.faceSources.push(source);
  }

  /** Makes an edge hard on the side of a face that is left alone. */
  harden(corner: number): void {
    this.isHardened[corner] = 1;
  }

  *build(): Job<ToolResult> {
    const kept = yield* stage(0, 0.4, copyKept(this.mesh, this.isRemoved, this.isHardened));
    const corners = extended(kept.vertices, this.corners);
    const vertices = yield* stage(0.4, 0.7, dropUnused(corners, vertexCount(this.mesh), this.vertices));
    const keptPositions = gatherPositions(this.mesh.positions, vertices);
    const vertexWeights = this.vertexMixes.weightsAfter(vertices);
    yield 0.8;
    const cornerWeights = this.cornerMixes?.weightsAfter(kept.corners) ?? null;
    yield 0.9;
    const pastKeptCorners = (corner: number): number => kept.corners.length + corner;
    const rebuild: Rebuild = {
      positions: extended(keptPositions, this.positions),
      faceStarts: extended(kept.starts, this.faceEnds.map(pastKeptCorners)),
      corners,
      edgeSources: extended(kept.edgeSources, this.edgeSources),
      faceSources: extended(kept.faces, this.faceSources),
      vertexWeights,
      cornerWeights,
    };
    return {
      rebuild,
      restPositions: extended(keptPositions, this.restPositions),
      selectedFaces: this.selectedFaces.map((face) => kept.faces.length + face),
      selectedEdges: this.selectedEdges.map(pastKeptCorners),
    };
  }
}
