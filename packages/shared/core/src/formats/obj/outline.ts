import { MODIFIER_RANGES } from '../../modeling/modifiers/settings';
import type { LeftOut } from '../model/left-out';

const SUBDIVISION = /^#\s*subdivision-surface\s+levels\s*=\s*(\d+)/;

export interface ObjObject {
  readonly name: string;
  /** From the comment that an SDS file has after the object's name. */
  subdivisionLevels: number | null;
}

/** The statements in force from one face up to the next run's first. */
export interface Run {
  readonly firstFace: number;
  readonly object: ObjObject;
  readonly group: string;
  readonly material: string;
  /** Null before the first `s`. */
  readonly smoothing: number | null;
}

const LEFT_OUT = new Map<string, LeftOut>([
  ['mtllib', 'materialFile'],
  ['l', 'pointsAndLines'],
  ['p', 'pointsAndLines'],
  ['curv', 'curves'],
  ['surf', 'curves'],
]);

/** Follows the statements that sort an OBJ's faces into objects, groups, materials and smoothing groups. */
export class Outline {
  readonly runs: Run[] = [
    { firstFace: 0, object: { name: '', subdivisionLevels: null }, group: '', material: '', smoothing: null },
  ];
  readonly leftOut = new Set<LeftOut>();
  hasObjects = false;
  hasUnknownLines = false;

  /** Takes a line that is neither a vertex nor a face, and how many faces came before it. */
  read(line: string, faces: number): void {
    const keyword = line.split(/\s/, 1)[0];
    const rest = line.slice(keyword.length).trim();
    const leftOut = LEFT_OUT.get(keyword);
    if (leftOut) this.leftOut.add(leftOut);
    else if (keyword === 'g') this.change(faces, { group: rest });
    else if (keyword === 'usemtl') this.change(faces, { material: rest });
    else if (keyword === 's')
      this.change(faces, { smoothing: /^on\b/i.test(rest) ? 1 : parseInt(rest, 10) >>> 0 });
    else if (keyword === 'o') {
      this.hasObjects = true;
      this.change(faces, { object: { name: rest, subdivisionLevels: null } });
    } else if (keyword.startsWith('#')) {
      const levels = SUBDIVISION.exec(line)?.[1];
      if (levels)
        this.runs[this.runs.length - 1].object.subdivisionLevels = Math.min(
          MODIFIER_RANGES.levels.max,
          Number(levels),
        );
    } else this.hasUnknownLines = true;
  }

  private change(firstFace: number, changes: Partial<Run>): void {
    const last = this.runs.length - 1;
    const run = { ...this.runs[last], ...changes, firstFace };
    this.runs[this.runs[last].firstFace === firstFace ? last : last + 1] = run;
  }
}
