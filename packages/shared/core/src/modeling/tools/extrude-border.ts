import { stage, type Job } from '../../jobs/job';
import { add, scale } from '../../math/vector';
import { NEW_SMOOTH_EDGE } from '../../mesh/rebuild';
import { mitre } from '../connectivity';
import { alongPlanes } from '../seam';
import { convert } from '../selection/selection';
import { MeshBuilder, type ToolResult } from './builder';
import { visit, type ToolInput, type ToolPlan } from './plan';
import { isOnSeam } from './region';

/** The corners that start the selected edges which have one face and are not on a Mirror's seam. */
export function selectedBorders({ links, selection, seam }: ToolInput): number[] {
  const { members } = convert(links.mesh, selection, 'edge');
  const { uses, sides } = links.edges;
  const corners: number[] = [];
  for (let i = 0, count = members.length; i < count; i++) {
    const corner = sides[members[i] * 2];
    if (uses[members[i]] === 1 && !isOnSeam(links, seam, corner)) corners.push(corner);
  }
  return corners;
}

/** Carries the surface on past its selected border edges. */
export function* planBorderExtrude(input: ToolInput): Job<ToolPlan> {
  const borders = selectedBorders(input);
  return {
    limit: Infinity,
    growth: () => borders.length * 2,
    build: ({ amount }) => extrudeBorders(input, borders, amount),
  };
}

function* extrudeBorders({ links, seam }: ToolInput, borders: number[], amount: number): Job<ToolResult> {
  const builder = new MeshBuilder(links.mesh);
  const isChosen = new Set(borders);
  const tips = new Map<number, { vertex: number; spoke: number }>();

  function tipAt(corner: number): { vertex: number; spoke: number } {
    const { corners } = links.fan(corner);
    let tip = tips.get(corners[0]);
    if (!tip) {
      const ends = [corners[0], links.previous(corners[corners.length - 1])].filter((end) =>
        isChosen.has(end),
      );
      const inward = mitre(links.inward(ends[0]), links.inward(ends[ends.length - 1]));
      const step = alongPlanes(scale(inward, -amount), seam[links.vertex(corner)]);
      const rest = links.point(corner);
      const spoke = corners.slice(1).find((inner) => links.isHard(inner)) ?? NEW_SMOOTH_EDGE;
      tip = { vertex: builder.addVertex(add(rest, step), [corner, 1], rest), spoke };
      tips.set(corners[0], tip);
    }
    return tip;
  }

  yield* visit(0, 0.5, borders, (corner) => {
    const next = links.next(corner);
    const [start, end] = [tipAt(corner), tipAt(next)];
    builder.addFace(links.face(corner), [
      { ...builder.keep(next), edge: corner },
      { ...builder.keep(corner), edge: start.spoke },
      { vertex: start.vertex, mix: [corner, 1], edge: corner, isEdgeSelected: true },
      { vertex: end.vertex, mix: [next, 1], edge: end.spoke },
    ]);
  });
  return yield* stage(0.5, 1, builder.build());
}
