import type { Job } from '../../jobs/job';
import { mergePoints, recentre } from '../../mesh/weld/points';
import { limitOf } from '../../project/limits';
import type { ObjObject, Run } from './outline';
import type { ParsedObj } from './parse-obj';

const CHUNK = 16_384;
/** What starting on a run costs, in faces. */
const FACES_PER_CALL = 8;

/** The faces that become one object. An empty name means that the file gives none. */
export interface Part extends ObjObject {
  readonly runs: readonly Run[];
}

/** One part per `o`. A file with none has one per `g`, but groups that form one surface stay together. */
export function* splitObjects(obj: ParsedObj): Job<Part[]> {
  const { runs, hasObjects } = obj.outline;
  if (hasObjects)
    return collect(runs, ({ object }) => object).map((own) => ({ ...own[0].object, runs: own }));

  const groups = collect(runs, ({ group }) => group);
  const leaders = groups.length > 1 ? yield* joinGroups(obj, groups) : [0];
  let sets = collect(groups, (_, index) => leaders[index]);
  if (sets.length > limitOf('objects')) sets = [groups];
  return sets.map((set) => ({
    ...set[0][0].object,
    name: sets.length === 1 && (set.length > 1 || set[0][0].group === 'default') ? '' : set[0][0].group,
    runs: sets.length === 1 ? runs : set.flat().sort((a, b) => a.firstFace - b.firstFace),
  }));
}

function collect<Item>(items: readonly Item[], keyOf: (item: Item, index: number) => unknown): Item[][] {
  const lists = new Map<unknown, Item[]>();
  items.forEach((item, index) => {
    const key = keyOf(item, index);
    if (!lists.get(key)?.push(item)) lists.set(key, [item]);
  });
  return [...lists.values()];
}

/**
 * For each group, the first of those that it is joined to. Groups are joined by a vertex that both use. Open
 * patches are also joined by vertices at the same position, since apart they would tear; solids that touch are not.
 */
function* joinGroups(obj: ParsedObj, groups: readonly Run[][]): Job<number[]> {
  const { faceStarts, corners } = obj;
  const { vertexOf } = yield* mergePoints((yield* recentre(obj.points)).points);
  const leaders = groups.map((_, group) => group);
  const leaderOf = (group: number): number => {
    while (leaders[group] !== group) group = leaders[group] = leaders[leaders[group]];
    return group;
  };
  const claim = (owners: Int32Array, at: number, group: number): void => {
    if (owners[at] >= 0) {
      const [a, b] = [leaderOf(owners[at]), leaderOf(group)];
      leaders[Math.max(a, b)] = Math.min(a, b);
    }
    owners[at] = group;
  };
  const pointOwners = new Int32Array(vertexOf.length).fill(-1);
  const vertexOwners = pointOwners.slice();

  for (const [group, runs] of groups.entries()) {
    // In a closed group every edge comes twice, and cancels itself out of this.
    let openEdges = 0;
    yield* forFaces(runs, (start, end) => {
      for (let face = start; face < end; face++) {
        const last = faceStarts[face + 1];
        for (let corner = faceStarts[face], from = vertexOf[corners[last - 1]]; corner < last; corner++) {
          const point = corners[corner];
          const to = vertexOf[point];
          if (from !== to) openEdges ^= (from + 1.618) * (to + 1.618) * 977.318;
          if (pointOwners[point] !== group) claim(pointOwners, point, group);
          from = to;
        }
      }
    });
    if (openEdges === 0) continue;
    yield* forFaces(runs, (start, end) => {
      for (let corner = faceStarts[start], last = faceStarts[end]; corner < last; corner++) {
        const vertex = vertexOf[corners[corner]];
        if (vertexOwners[vertex] !== group) claim(vertexOwners, vertex, group);
      }
    });
  }
  return leaders.map((_, group) => leaderOf(group));
}

/** Calls `work` on short stretches of the runs' faces, with pauses. There may be a run for nearly every face. */
export function* forFaces(
  runs: readonly Run[],
  work: (start: number, end: number, run: Run) => void,
): Job<void> {
  let at = 0;
  let done = 0;
  const workSlice = (): void => {
    for (let budget = CHUNK; budget > 0 && at < runs.length;) {
      const run = runs[at];
      const start = run.firstFace + done;
      const end = Math.min(run.endFace, start + budget);
      work(start, end, run);
      budget -= end - start + FACES_PER_CALL;
      done = end < run.endFace ? end - run.firstFace : 0;
      if (done === 0) at++;
    }
  };
  while (at < runs.length) {
    workSlice();
    yield at / runs.length;
  }
}
