import type { Job } from '../../jobs/job';
import { lerp } from '../../math/vector';
import { NEW_HARD_EDGE, NEW_SMOOTH_EDGE } from '../../mesh/rebuild';
import type { Connectivity } from '../connectivity';
import { facesWith, type Selection } from '../selection/selection';
import type { MeshBuilder, NewCorner } from './builder';
import { visit } from './plan';

/** Cuts edges into equal pieces, which every face along them shares, so that the mesh stays closed. */
export class EdgeCuts {
  private readonly links: Connectivity;
  private readonly builder: MeshBuilder;
  private readonly edges: Selection;
  private readonly cuts: number;
  /** Per cut edge, the new vertex nearest to its lower end. The others follow it. */
  private readonly firstVertex: Uint32Array;

  constructor(links: Connectivity, builder: MeshBuilder, edges: Selection, cuts: number) {
    this.links = links;
    this.builder = builder;
    this.edges = edges;
    this.cuts = cuts;
    this.firstVertex = new Uint32Array(links.edges.count);
  }

  /** `split` may replace a face along the cuts with several. Where it returns false, the face just gains corners. */
  *cut(split: (face: number) => boolean): Job<void> {
    const { links, builder } = this;
    yield* visit(0, 0.3, this.edges.members, (edge) => this.addVertices(edge));
    yield* visit(0.3, 1, facesWith(links.mesh, this.edges, 'some').members, (face) => {
      builder.removeFace(face);
      if (split(face)) return;
      const outline: NewCorner[] = [];
      for (const corner of links.cornersOf(face))
        for (let piece = 0; piece < this.pieces(corner); piece++) outline.push(this.along(corner, piece));
      builder.addFace(face, outline);
    });
  }

  pieces(corner: number): number {
    return this.edges.flags[this.links.edge(corner)] ? this.cuts + 1 : 1;
  }

  /** The start of a piece of a corner's edge. */
  along(corner: number, piece: number): NewCorner {
    const { links, cuts } = this;
    if (piece === 0) return this.builder.keep(corner);
    const next = links.next(corner);
    const share = piece / (cuts + 1);
    const place = links.vertex(corner) < links.vertex(next) ? piece - 1 : cuts - piece;
    return {
      vertex: this.firstVertex[links.edge(corner)] + place,
      mix: [corner, 1 - share, next, share],
      edge: corner,
    };
  }

  /** Edges inside a flat-shaded face are hard, so that it stays crisp when they are moved. */
  innerEdgeOf(corners: readonly number[]): number {
    return corners.every((corner) => this.links.isHard(corner)) ? NEW_HARD_EDGE : NEW_SMOOTH_EDGE;
  }

  private addVertices(edge: number): void {
    const { links, cuts } = this;
    const corner = links.edges.sides[edge * 2];
    const next = links.next(corner);
    const [low, high] = links.vertex(corner) < links.vertex(next) ? [corner, next] : [next, corner];
    for (let cut = 0; cut < cuts; cut++) {
      const share = (cut + 1) / (cuts + 1);
      const position = lerp(links.point(low), links.point(high), share);
      this.firstVertex[edge] = this.builder.addVertex(position, [low, 1 - share, high, share]) - cut;
    }
  }
}
