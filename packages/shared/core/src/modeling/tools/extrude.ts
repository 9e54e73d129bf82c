import { stage, type Job } from '../../jobs/job';
import { add, dot, normalize, scale, type Vec3 } from '../../math/vector';
import { NEW_HARD_EDGE } from '../../mesh/rebuild';
import type { Fan } from '../connectivity';
import { alongPlanes } from '../seam';
import { flipped, MeshBuilder, type NewCorner, type ToolResult } from './builder';
import { visit, type ToolInput, type ToolPlan } from './plan';
import { Region } from './region';

/** At a needle's point, keeping every face at its full distance would throw the vertex far away. */
const LEAST_REACH = 0.3;

interface Lift {
  readonly corners: readonly number[];
  readonly step: Vec3;
  readonly spoke: number;
}

/** Moves each patch of faces along its normals and walls it in. A whole loose sheet gets a back, and becomes a solid. */
export function* planExtrude(input: ToolInput): Job<ToolPlan> {
  const region = new Region(input);
  const lifts: Lift[] = [];
  yield* visit(0.3, 0.9, yield* stage(0, 0.3, region.findFans()), (fan) => {
    const spoke = fan.isClosed ? NEW_HARD_EDGE : region.spokeOf(fan, NEW_HARD_EDGE);
    lifts.push({ corners: fan.corners, step: liftOf(input, fan), spoke });
  });
  const isSheet = yield* stage(0.9, 1, findSheets(region));
  return {
    limit: Infinity,
    growth: () => lifts.length,
    build: ({ amount }) => extrude(region, lifts, isSheet, amount),
  };
}

function liftOf({ links, seam }: ToolInput, fan: Fan): Vec3 {
  const { corners } = fan;
  const direction = normalize(alongPlanes(links.fanNormal(fan), seam[links.vertex(corners[0])]));
  const reach = corners.reduce((sum, corner) => sum + dot(direction, links.normal(links.face(corner))), 0);
  return scale(direction, 1 / Math.max(reach / corners.length, LEAST_REACH));
}

/** Flags the faces of each patch that has a rim and is joined to nothing along it. */
function* findSheets(region: Region): Job<Uint8Array> {
  const { links, faces } = region;
  const isSheet = new Uint8Array(faces.flags.length);
  const isSeen = new Uint8Array(faces.flags.length);
  if (!links.edges.uses.includes(1)) return isSheet;
  yield* visit(0, 1, faces.members, (start) => {
    if (isSeen[start]) return;
    isSeen[start] = 1;
    const patch = [start];
    const rim: number[] = [];
    for (let i = 0; i < patch.length; i++) {
      for (const corner of links.cornersOf(patch[i])) {
        const twin = links.twin(corner);
        if (region.isRim(corner)) rim.push(corner);
        else if (twin >= 0 && !isSeen[links.face(twin)]) {
          isSeen[links.face(twin)] = 1;
          patch.push(links.face(twin));
        }
      }
    }
    if (rim.length > 0 && rim.every((corner) => links.isBorder(corner)))
      for (const face of patch) isSheet[face] = 1;
  });
  return isSheet;
}

function* extrude(
  region: Region,
  lifts: readonly Lift[],
  isSheet: Uint8Array,
  amount: number,
): Job<ToolResult> {
  const { links } = region;
  const builder = new MeshBuilder(links.mesh);
  const liftedVertex = new Uint32Array(links.mesh.corners.length);
  const spokeAt = new Int32Array(links.mesh.corners.length);
  yield* visit(0, 0.2, lifts, ({ corners, step, spoke }) => {
    const rest = links.point(corners[0]);
    const vertex = builder.addVertex(add(rest, scale(step, amount)), [corners[0], 1], rest);
    for (const corner of corners) {
      liftedVertex[corner] = vertex;
      spokeAt[corner] = spoke;
    }
  });
  const low = (corner: number, edge: number): NewCorner => ({
    vertex: links.vertex(corner),
    mix: [corner, 1],
    edge,
  });
  const high = (corner: number, edge: number): NewCorner => ({
    vertex: liftedVertex[corner],
    mix: [corner, 1],
    edge,
  });
  const creased = (corner: number): number => (region.isRim(corner) ? NEW_HARD_EDGE : corner);

  yield* visit(0.2, 0.7, region.faces.members, (face) => {
    const corners = links.cornersOf(face);
    const isInsideOut = isSheet[face] === 1 && amount < 0;
    const addFace = (outline: NewCorner[], isSelected = false): void =>
      builder.addFace(face, isInsideOut ? flipped(outline) : outline, isSelected);
    builder.removeFace(face);
    addFace(
      corners.map((corner) => high(corner, creased(corner))),
      true,
    );
    if (isSheet[face]) addFace(flipped(corners.map((corner) => low(corner, creased(corner)))));
    for (const corner of corners) {
      if (!region.isRim(corner)) continue;
      const next = links.next(corner);
      const twin = links.twin(corner);
      if (twin >= 0) builder.harden(twin);
      const foot = twin >= 0 || links.isBorder(corner) ? NEW_HARD_EDGE : corner;
      addFace([
        low(corner, foot),
        low(next, spokeAt[next]),
        high(next, NEW_HARD_EDGE),
        high(corner, spokeAt[corner]),
      ]);
    }
  });
  return yield* stage(0.7, 1, builder.build());
}
