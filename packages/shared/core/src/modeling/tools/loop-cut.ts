import { stage, type Job } from '../../jobs/job';
import { lerp } from '../../math/vector';
import type { Connectivity } from '../connectivity';
import { edgeRings } from '../selection/loops';
import { convert, facesWith, type Selection } from '../selection/selection';
import { MeshBuilder, type NewCorner, type ToolResult } from './builder';
import { EdgeCuts } from './edge-cuts';
import type { ToolInput, ToolPlan } from './plan';

/** Cuts across the selected edges, and on through the rings of quads that they lie in. Rings may cross. */
export function* planLoopCut({ links, selection }: ToolInput): Job<ToolPlan> {
  const rings = edgeRings(links, convert(links.mesh, selection, 'edge'));
  const crossings = facesWith(links.mesh, rings, 'every').members.length;
  return {
    limit: Infinity,
    growth: (cuts) => rings.members.length * cuts + crossings * cuts * cuts,
    build: ({ count }) => cutLoops(links, rings, count),
  };
}

function* cutLoops(links: Connectivity, rings: Selection, count: number): Job<ToolResult> {
  const builder = new MeshBuilder(links.mesh);
  const cuts = new EdgeCuts(links, builder, rings, count);
  yield* stage(
    0,
    0.7,
    cuts.cut((face) => splitQuad(links, builder, cuts, face)),
  );
  return yield* stage(0.7, 1, builder.build());
}

function splitQuad(links: Connectivity, builder: MeshBuilder, cuts: EdgeCuts, face: number): boolean {
  if (links.sides(face) !== 4) return false;
  const corners = links.cornersOf(face);
  const [bottom, right, top, left] = corners;
  const columns = cuts.pieces(bottom);
  const rows = cuts.pieces(right);
  if (columns !== cuts.pieces(top) || rows !== cuts.pieces(left)) return false;
  const inner = cuts.innerEdgeOf(corners);

  function gridPoint(column: number, row: number): NewCorner {
    if (row === 0 && column < columns) return cuts.along(bottom, column);
    if (column === columns && row < rows) return cuts.along(right, row);
    if (row === rows && column > 0) return cuts.along(top, columns - column);
    if (column === 0) return cuts.along(left, rows - row);
    const [u, v] = [column / columns, row / rows];
    const mix = [bottom, (1 - u) * (1 - v), right, u * (1 - v), top, u * v, left, (1 - u) * v];
    const [a, b, c, d] = corners.map((corner) => links.point(corner));
    return { vertex: builder.addVertex(lerp(lerp(a, b, u), lerp(d, c, u), v), mix), mix, edge: inner };
  }

  const grid: NewCorner[] = [];
  for (let row = 0; row <= rows; row++)
    for (let column = 0; column <= columns; column++) grid.push(gridPoint(column, row));
  const side = (column: number, row: number, isOuter: boolean, outer: number): NewCorner => {
    const { vertex, mix } = grid[row * (columns + 1) + column];
    return { vertex, mix, edge: isOuter ? outer : inner, isEdgeSelected: !isOuter };
  };
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      builder.addFace(face, [
        side(column, row, row === 0, bottom),
        side(column + 1, row, column === columns - 1, right),
        side(column + 1, row + 1, row === rows - 1, top),
        side(column, row + 1, column === 0, left),
      ]);
    }
  }
  return true;
}
