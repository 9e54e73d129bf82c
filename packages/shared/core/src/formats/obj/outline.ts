import { MODIFIER_RANGES } from '../../modeling/modifiers/settings';
import type { LeftOut } from '../model/left-out';

const SUBDIVISION = /^#\s*subdivision-surface\s+levels\s*=\s*(\d+)/;

export interface ObjObject {
  readonly name: string;
  /** From the comment that an SDS file has after the object's name. */
  subdivisionLevels: number | null;
}

/** A stretch of faces, and the statements in force over it. */
export interface Run {
  readonly firstFace: number;
  readonly endFace: number;
  readonly object: ObjObject;
  readonly group: string;
  readonly material: string;
  /** Null before the first `s`. */
  readonly smoothing: number | null;
}

const SORTING = new Set(['o', 'g', 'usemtl', 's']);

const LEFT_OUT = new Map<string, LeftOut>([
  ['mtllib', 'materialFile'],
  ['l', 'pointsAndLines'],
  ['p', 'pointsAndLines'],
  ['curv', 'curves'],
  ['surf', 'curves'],
]);

/** Follows the statements that sort an OBJ's faces into objects, groups, materials and smoothing groups. */
export class Outline {
  /** None is empty. */
  readonly runs: Run[] = [];
  readonly leftOut = new Set<LeftOut>();
  hasObjects = false;
  hasUnknownLines = false;
  private firstFace = 0;
  private object: ObjObject = { name: '', subdivisionLevels: null };
  private group = '';
  private material = '';
  private smoothing: number | null = null;

  /** Takes a line that is neither a vertex nor a face, and how many faces came before it. */
  read(line: string, faces: number): void {
    const blank = line.search(/\s|$/);
    const keyword = line.slice(0, blank);
    const rest = line.slice(blank).trim();
    if (SORTING.has(keyword)) this.endRun(faces);
    const leftOut = LEFT_OUT.get(keyword);
    if (leftOut) this.leftOut.add(leftOut);
    else if (keyword === 'g') this.group = rest;
    else if (keyword === 'usemtl') this.material = rest;
    else if (keyword === 's') this.smoothing = rest === 'on' ? 1 : parseInt(rest, 10) >>> 0;
    else if (keyword === 'o') {
      this.hasObjects = true;
      this.object = { name: rest, subdivisionLevels: null };
    } else if (keyword.startsWith('#')) {
      const levels = SUBDIVISION.exec(line)?.[1];
      if (levels) this.object.subdivisionLevels = Math.min(MODIFIER_RANGES.levels.max, Number(levels));
    } else this.hasUnknownLines = true;
  }

  endRun(endFace: number): void {
    const { firstFace, object, group, material, smoothing } = this;
    if (endFace > firstFace) this.runs.push({ firstFace, endFace, object, group, material, smoothing });
    this.firstFace = endFace;
  }
}
