import type { Job } from '../../jobs/job';
import type { Surface } from '../../layers/surface';
import type { Mesh } from '../../mesh/mesh';
import { placePoints } from '../../mesh/subdivision/points';
import { subdivideMesh } from '../../mesh/subdivision/subdivide';
import { arrayMesh } from './array';
import { mirrorMesh } from './mirror';
import type { Modifier } from './modifier';
import type { Operation, Outcome } from './operation';
import { smoothMesh } from './smooth';

export function savedSurfaceOf(modifier: Modifier): Surface | null {
  return ('result' in modifier && modifier.result?.surface) || null;
}

/** Where evaluation starts and what it runs: a saved result stands for everything up to its modifier. */
export function workOf(
  source: Surface,
  modifiers: readonly Modifier[],
): { readonly start: Surface; readonly pending: readonly Modifier[] } {
  let start = source;
  let pending: Modifier[] = [];
  for (const modifier of modifiers.filter(({ enabled }) => enabled)) {
    const saved = savedSurfaceOf(modifier);
    if (saved) [start, pending] = [saved, []];
    else pending.push(modifier);
  }
  return { start, pending };
}

export function operationsOf(modifier: Modifier): Operation[] {
  switch (modifier.type) {
    case 'mirror':
      return [(mesh) => mirrorMesh(mesh, modifier.axis)];
    case 'subsurf':
      return Array.from({ length: modifier.levels }, () => subdivideOnce);
    case 'array':
      return [(mesh) => arrayMesh(mesh, modifier)];
    case 'smooth':
      return [(mesh) => smoothMesh(mesh, modifier)];
    case 'boolean':
    case 'remesh':
      return [];
  }
}

function* subdivideOnce(mesh: Mesh): Job<Outcome> {
  const { plan, ...made } = yield* subdivideMesh(mesh, 'smooth');
  return { made, move: (positions) => placePoints(plan, positions, 'smooth') };
}
