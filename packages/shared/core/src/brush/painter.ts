import type { Vec3 } from '../math/vector';
import type { VertexRanges } from '../mesh/mesh';
import { RUN_SHIFT, RUN_SIZE, VertexSet } from '../mesh/vertex-set';
import { treeOf, type Tree } from '../spatial/tree';
import type { Visibility } from '../spatial/visibility';
import type { Blur } from './blur';
import { mirrorsOf, type Dab, type Tool, type Workpiece } from './dab';
import { ballOf, Footprint, isBehind, runsNear, weighRun } from './footprint';
import type { CoveredRun, Ink } from './inks';
import { WetPaint, type Picture } from './wet-paint';

/** Paint is solid where the falloff is above this: out to about 0.6 of the radius. */
const SOLID_FROM = 0.42;

export interface Canvas {
  readonly values: Uint8Array;
  /** Bytes per vertex. */
  readonly stride: number;
  readonly medium: { readonly ink: Ink } | { readonly blur: Blur };
  /** What the viewer of a live copy, or that viewer's mirror image, can see. Null paints through. */
  readonly visibilityFrom: ((copy: number, mirror: Vec3) => Visibility) | null;
  /** Null when the values are drawn as they are. */
  readonly picture: Picture | null;
}

/**
 * Paints layers and masks. A vertex is covered by the most that any dab of the stroke gave it, so strength caps
 * the stroke, and neither a slow hand nor overlapping twins add up.
 */
export class Painter implements Tool {
  private readonly work: Workpiece;
  private readonly canvas: Canvas;
  private readonly tree: Tree;
  private readonly mirrors: readonly Vec3[];
  private readonly runs = new Map<number, CoveredRun>();
  private readonly weighed = new Footprint();
  private readonly blurred = new Footprint();
  private readonly changed: VertexSet;
  private readonly inThisDab: VertexSet;
  private readonly wetPaint: WetPaint | null;
  private last: Dab | null = null;

  constructor(work: Workpiece, canvas: Canvas) {
    this.work = work;
    this.canvas = canvas;
    this.tree = treeOf(work.mesh);
    this.mirrors = mirrorsOf(work.symmetry);
    this.changed = new VertexSet(this.tree.count);
    this.inThisDab = new VertexSet(this.tree.count);
    const { values, medium, picture } = canvas;
    this.wetPaint = picture && 'ink' in medium ? new WetPaint(values, medium.ink, picture) : null;
  }

  dab(dab: Dab): void {
    const { tree, weighed, changed } = this;
    const { medium, visibilityFrom } = this.canvas;
    const isInk = 'ink' in medium;
    const { stretch } = this.work;
    const full = levelOf(dab.strength);
    // Where the last dab gave as much, this one has nothing to add: about half of it.
    const last =
      isInk && this.last?.copy === dab.copy && levelOf(this.last.strength) >= full ? this.last : null;
    this.last = dab;
    for (const mirror of this.mirrors) {
      const ball = ballOf(dab, mirror, stretch);
      const earlier = last && ballOf(last, mirror, stretch);
      const runs = runsNear(tree, ball, false);
      const visibility = runs.length > 0 && visibilityFrom ? visibilityFrom(dab.copy, mirror) : null;
      visibility?.lookAt(ball.center, dab.radius);
      for (let i = 0, size = runs.length; i < size; i++) {
        const run = runs[i];
        if (earlier && isBehind(tree, run, ball, earlier)) continue;
        weighed.count = 0;
        weighRun(tree, run, ball, weighed);
        if (weighed.count === 0) continue;
        const seen = visibility ? visibility.seenAmong(weighed.vertices, weighed.count) : -1;
        if (seen === 0) continue;
        const members = raiseCoverage(weighed, this.runs.get(run) ?? this.remember(run), full, seen);
        changed.add(run, members);
        if (!isInk) this.inThisDab.add(run, members);
      }
    }
    if ('blur' in medium) this.blur(medium.blur);
  }

  flush(): VertexRanges {
    const { changed, runs, wetPaint } = this;
    const { values, medium, picture } = this.canvas;
    if (wetPaint) wetPaint.show(changed, runs);
    else if ('ink' in medium)
      changed.runs.forEach((run) => medium.ink(values, runs.get(run) as CoveredRun, changed.bits[run]));
    else picture?.refresh(changed);
    const ranges = changed.toRanges();
    changed.clear();
    return ranges;
  }

  end(): void {
    this.runs.clear();
  }

  /** A blur goes on spreading, so its coverage is spent and starts again with each dab. */
  private blur(blur: Blur): void {
    const { blurred, inThisDab } = this;
    blurred.reset(inThisDab.runs.length);
    for (const run of inThisDab.runs) spendCoverage(this.runs.get(run) as CoveredRun, blurred);
    inThisDab.clear();
    blur(this.canvas.values, blurred, this.tree.topology);
  }

  private remember(run: number): CoveredRun {
    const { values, stride } = this.canvas;
    const start = run << RUN_SHIFT;
    const end = Math.min(this.tree.count, start + RUN_SIZE);
    const painted = {
      start,
      before: values.slice(start * stride, end * stride),
      coverage: new Uint8Array(RUN_SIZE),
    };
    this.runs.set(run, painted);
    this.work.preserve(start, end);
    return painted;
  }
}

/** A strength as a coverage byte. The faintest still leaves a mark. */
export const levelOf = (strength: number): number =>
  strength > 0 ? Math.max(1, Math.round(strength * 255)) : 0;

/** Raises the coverage of the vertices that have a bit in `seen`. Returns a bit for each one whose coverage rose. */
function raiseCoverage(
  footprint: Footprint,
  { start, coverage }: CoveredRun,
  full: number,
  seen: number,
): number {
  const { vertices, weights, count } = footprint;
  let members = 0;
  for (let i = 0, perWeight = 1 / SOLID_FROM; i < count; i += 1) {
    const place = vertices[i] - start;
    const old = coverage[place];
    if (old >= full) continue;
    const share = weights[i] * perWeight;
    const level = share < 1 ? share * (2 - share) * full + 0.5 : full;
    const bit = seen & (1 << place);
    if (level < old + 1 || !bit) continue;
    coverage[place] = level;
    members |= bit;
  }
  return members;
}

function spendCoverage({ start, coverage }: CoveredRun, footprint: Footprint): void {
  const { vertices, weights } = footprint;
  let { count } = footprint;
  for (let i = 0, size = RUN_SIZE; i < size; i++) {
    if (coverage[i] === 0) continue;
    vertices[count] = start + i;
    weights[count++] = coverage[i] / 255;
  }
  footprint.count = count;
  coverage.fill(0);
}
