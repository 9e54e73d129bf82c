import { stage, type Job } from '../../jobs/job';
import { add, scale } from '../../math/vector';
import type { Connectivity } from '../connectivity';
import { convert, type Selection } from '../selection/selection';
import { MeshBuilder, type ToolResult } from './builder';
import { EdgeCuts } from './edge-cuts';
import type { ToolInput, ToolPlan } from './plan';

/** One level: each selected face becomes a quad per corner, and keeps its shape. */
export function* planSubdivideFaces({ links, selection }: ToolInput): Job<ToolPlan> {
  const faces = convert(links.mesh, selection, 'face');
  const corners = faces.members.reduce((total, face) => total + links.sides(face), 0);
  return {
    limit: Infinity,
    growth: (levels) => corners * 4 ** (levels - 1),
    build: () => subdivideFaces(links, faces),
  };
}

function* subdivideFaces(links: Connectivity, faces: Selection): Job<ToolResult> {
  const builder = new MeshBuilder(links.mesh);
  const cuts = new EdgeCuts(links, builder, convert(links.mesh, faces, 'edge'), 1);

  function split(face: number): boolean {
    if (!faces.flags[face]) return false;
    const corners = links.cornersOf(face);
    const share = 1 / corners.length;
    const mix = corners.flatMap((corner) => [corner, share]);
    const centre = scale(corners.map((corner) => links.point(corner)).reduce(add), share);
    const edge = cuts.innerEdgeOf(corners);
    const middle = { vertex: builder.addVertex(centre, mix), mix, edge };
    for (const corner of corners) {
      const before = cuts.along(links.previous(corner), 1);
      builder.addFace(face, [builder.keep(corner), { ...cuts.along(corner, 1), edge }, middle, before], true);
    }
    return true;
  }

  yield* stage(0, 0.7, cuts.cut(split));
  return yield* stage(0.7, 1, builder.build());
}
