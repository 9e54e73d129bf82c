import { notAllowed } from '../../errors/refusal';
import type { Surface } from '../../layers/surface';
import { boundsOf } from '../../math/bounds';
import type { Axis } from '../../math/vector';
import type { ArrayModifier, MirrorModifier, Modifier, SmoothModifier, SubsurfModifier } from './modifier';

export const MODIFIER_NAMES: Record<Modifier['type'], string> = {
  mirror: 'Mirror',
  subsurf: 'Subdivision Surface',
  array: 'Array',
  smooth: 'Smooth',
  boolean: 'Boolean',
  remesh: 'Remesh',
};

export const MODIFIER_RANGES = {
  levels: { label: 'Levels', min: 0, max: 4, integer: true },
  count: { label: 'Count', min: 2, max: 50, integer: true },
  /** Fifty copies this far apart still fit a 32-bit position. */
  offset: { label: 'Offset', min: -1e9, max: 1e9, integer: false },
  iterations: { label: 'Iterations', min: 1, max: 20, integer: true },
  factor: { label: 'Factor', min: 0, max: 1, integer: false },
  resolution: { label: 'Resolution', min: 16, max: 512, integer: true },
} as const;

/** Above this, a new Subdivision Surface starts at one level, not two. */
const LIGHT_CAGE_CORNERS = 20_000;
const ARRAY_SPACING = 1.25;

export function createMirror(id: string, axis: Axis): MirrorModifier {
  return { id, type: 'mirror', enabled: true, axis };
}

export function createSubsurf(id: string, { mesh }: Surface): SubsurfModifier {
  return { id, type: 'subsurf', enabled: true, levels: mesh.corners.length > LIGHT_CAGE_CORNERS ? 1 : 2 };
}

/** The copies of `surface` stand side by side, a little apart. */
export function createArray(id: string, { mesh }: Surface): ArrayModifier {
  const { min, max } = boundsOf(mesh.positions);
  const width = max[0] - min[0] || Math.max(max[1] - min[1], max[2] - min[2]);
  const step = Math.min(Number((width * ARRAY_SPACING).toPrecision(3)), MODIFIER_RANGES.offset.max);
  return { id, type: 'array', enabled: true, count: 2, offset: [step, 0, 0] };
}

export function createSmooth(id: string): SmoothModifier {
  return { id, type: 'smooth', enabled: true, iterations: 2, factor: 0.5 };
}

export function checkSettings(settings: Partial<Modifier>): void {
  for (const [name, value] of Object.entries(settings)) {
    if (!(name in MODIFIER_RANGES)) continue;
    const { label, min, max, integer } = MODIFIER_RANGES[name as keyof typeof MODIFIER_RANGES];
    const fits = (part: number): boolean =>
      part >= min && part <= max && (!integer || Number.isInteger(part));
    if (![value as number | number[]].flat().every(fits))
      throw notAllowed(`${label} must be a ${integer ? 'whole number' : 'number'} from ${min} to ${max}.`);
  }
}
