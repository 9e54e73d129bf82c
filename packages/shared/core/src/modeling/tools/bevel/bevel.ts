import { stage, type Job } from '../../../jobs/job';
import type { Connectivity } from '../../connectivity';
import { convert } from '../../selection/selection';
import { MeshBuilder, type ToolResult } from '../builder';
import { AT_REST, clearance, type Mover } from '../clearance';
import { visit, type ToolInput, type ToolPlan, type ToolSettings } from '../plan';
import { Beveller } from './beveller';
import { junctionOf, type Junction, type Stop } from './junction';

/** One corner for each selected edge that lies between two faces. */
function bevelledCorners({ links, selection }: ToolInput): number[] {
  const { members } = convert(links.mesh, selection, 'edge');
  const corners: number[] = [];
  for (let i = 0, count = members.length; i < count; i++) {
    const corner = links.edges.sides[members[i] * 2];
    if (links.twin(corner) >= 0) corners.push(corner);
  }
  return corners;
}

/** Replaces edges with strips of a round profile. The amount is how far the faces beside them are cut back. */
export function* planBevel(input: ToolInput): Job<ToolPlan> {
  const { links } = input;
  const strips = bevelledCorners(input);
  const flags = new Uint8Array(links.edges.count);
  for (const corner of strips) flags[links.edge(corner)] = 1;
  const isBevelled = (corner: number): boolean => flags[links.edge(corner)] === 1;

  const junctions: Junction[] = [];
  const stopsAt = new Map<number, readonly Stop[]>();
  const trimmed = new Set<number>();
  yield* visit(0, 0.6, strips, (strip) => {
    for (const end of [strip, links.twin(strip)]) {
      if (stopsAt.has(end)) continue;
      const junction = junctionOf(links, links.fan(end), isBevelled);
      junctions.push(junction);
      junction.fan.corners.forEach((corner, index) => {
        stopsAt.set(corner, junction.stops[index]);
        trimmed.add(links.face(corner));
      });
    }
  });

  const faces = [...trimmed];
  let limit = Infinity;
  yield* visit(0.6, 1, faces, (face) => {
    const movers: Mover[] = [];
    for (const corner of links.cornersOf(face)) {
      const point = links.point(corner);
      const stops = stopsAt.get(corner) ?? [{ step: AT_REST }];
      for (let i = stops.length - 1; i >= 0; i--) movers.push({ point, step: stops[i].step });
    }
    limit = Math.min(limit, clearance(movers, links.normal(face)));
  });

  const domed = junctions.reduce((sum, { sectors }) => sum + (sectors.length > 2 ? sectors.length : 0), 0);
  return {
    limit,
    growth: (segments) => segments * (domed * Math.ceil(segments / 2) + strips.length * 2 - domed),
    build: ({ amount, count }) =>
      bevel(links, { junctions, strips, faces }, { amount: Math.min(amount, limit), count }),
  };
}

interface Parts {
  readonly junctions: readonly Junction[];
  readonly strips: readonly number[];
  readonly faces: readonly number[];
}

function* bevel(links: Connectivity, parts: Parts, settings: ToolSettings): Job<ToolResult> {
  const builder = new MeshBuilder(links.mesh);
  const beveller = new Beveller(links, builder, settings);
  yield* visit(0, 0.45, parts.junctions, (junction) => beveller.addJunction(junction));
  yield* visit(0.45, 0.65, parts.strips, (corner) => beveller.addStrip(corner));
  yield* visit(0.65, 0.8, parts.faces, (face) => beveller.trimFace(face));
  return yield* stage(0.8, 1, builder.build());
}
