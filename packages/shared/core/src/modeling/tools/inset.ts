import { stage, type Job } from '../../jobs/job';
import { dot, scale, type Vec3 } from '../../math/vector';
import { mitre, type Fan } from '../connectivity';
import { alongPlanes } from '../seam';
import { MeshBuilder, type NewCorner, type ToolResult } from './builder';
import { AT_REST, clearance } from './clearance';
import { visit, type ToolInput, type ToolPlan } from './plan';
import { Region } from './region';
import { Offshoots, type Offshoot } from './offshoots';

const LEAST_REACH = 0.1;

interface Shift {
  readonly corners: readonly number[];
  readonly step: Vec3;
  readonly spoke: number;
}

/** Draws each patch's rim in by an even distance, and fills the gap with a band of quads. */
export function* planInset(input: ToolInput): Job<ToolPlan> {
  const { links } = input;
  const region = new Region(input);
  const shifts: Shift[] = [];
  const shiftAt = new Map<number, Shift>();
  yield* visit(0.3, 0.6, yield* stage(0, 0.3, region.findFans()), (fan) => {
    const shift = shiftOf(input, region, fan);
    if (!shift) return;
    shifts.push(shift);
    for (const corner of fan.corners) shiftAt.set(corner, shift);
  });
  let limit = Infinity;
  yield* visit(0.6, 1, region.faces.members, (face) => {
    const corners = links.cornersOf(face);
    if (!corners.some((corner) => shiftAt.has(corner))) return;
    const movers = corners.map((corner) => ({
      point: links.point(corner),
      step: shiftAt.get(corner)?.step ?? AT_REST,
    }));
    limit = Math.min(limit, clearance(movers, links.normal(face)));
  });
  return {
    limit,
    growth: () => shifts.length,
    build: ({ amount }) => inset(region, shifts, Math.min(amount, limit)),
  };
}

function shiftOf({ links, seam }: ToolInput, region: Region, fan: Fan): Shift | null {
  if (fan.isClosed) return null;
  const [leaving, arriving] = region.endsOf(fan);
  const rims = [leaving, arriving].filter((corner) => region.isRim(corner));
  if (rims.length === 0) return null;
  let step = mitre(links.inward(rims[0]), links.inward(rims[rims.length - 1]));
  if (rims.length === 1) {
    const alongSeam = rims[0] === leaving ? links.behind(links.next(arriving)) : links.ahead(leaving);
    const slide = scale(alongSeam, 1 / Math.max(dot(alongSeam, step), LEAST_REACH));
    step = alongPlanes(slide, seam[links.vertex(leaving)]);
  }
  const spoke = region.spokeOf(fan, links.isHard(leaving) ? leaving : arriving);
  return { corners: fan.corners, step, spoke };
}

function* inset(region: Region, shifts: readonly Shift[], amount: number): Job<ToolResult> {
  const { links } = region;
  const builder = new MeshBuilder(links.mesh);
  const points = new Offshoots(links, builder, amount);
  const moved = new Map<number, Offshoot>();
  const spokeAt = new Int32Array(links.mesh.corners.length);
  yield* visit(0, 0.3, shifts, ({ corners, step, spoke }) => {
    const point = points.add(corners, step);
    for (const corner of corners) {
      moved.set(corner, point);
      spokeAt[corner] = spoke;
    }
  });
  const inner = (corner: number, edge: number): NewCorner => {
    const point = moved.get(corner);
    return point ? points.corner(point, corner, edge) : builder.keep(corner);
  };

  yield* visit(0.3, 0.7, region.faces.members, (face) => {
    const corners = links.cornersOf(face);
    builder.removeFace(face);
    builder.addFace(
      face,
      corners.map((corner) => inner(corner, corner)),
      true,
    );
    for (const corner of corners) {
      if (!region.isRim(corner)) continue;
      const next = links.next(corner);
      builder.addFace(face, [
        builder.keep(corner),
        { ...builder.keep(next), edge: spokeAt[next] },
        inner(next, corner),
        inner(corner, spokeAt[corner]),
      ]);
    }
  });
  return yield* stage(0.7, 1, builder.build());
}
