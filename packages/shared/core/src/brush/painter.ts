import type { Vec3 } from '../math/vector';
import type { VertexRanges } from '../mesh/mesh';
import { RUN_SHIFT, RUN_SIZE, VertexSet } from '../mesh/vertex-set';
import { treeOf, type Tree } from '../spatial/tree';
import type { Visibility } from '../spatial/visibility';
import type { Blur } from './blur';
import { mirrorsOf, type Dab, type Tool, type Workpiece } from './dab';
import { ballOf, Footprint, isBehind, runsNear, weighRun } from './footprint';
import type { Ink } from './inks';

/** Paint is solid where the falloff is above this: out to about 0.6 of the radius. */
const SOLID_FROM = 0.42;

export interface Canvas {
  readonly values: Uint8Array;
  /** Bytes per vertex. */
  readonly stride: number;
  readonly medium: { readonly ink: Ink } | { readonly blur: Blur };
  /** What the viewer of a live copy, or that viewer's mirror image, can see. Null paints through. */
  readonly visibilityFrom: ((copy: number, mirror: Vec3) => Visibility) | null;
  /** Updates what is derived from these vertices. */
  readonly refresh: ((changed: VertexSet) => void) | null;
}

interface PaintedRun {
  /** Its bytes when the stroke began. */
  readonly before: Uint8Array;
  /** Per vertex, from 0 to 255. */
  readonly coverage: Uint8Array;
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
  private readonly runs = new Map<number, PaintedRun>();
  private readonly raised = new Footprint();
  private readonly blurred = new Footprint();
  private readonly changed: VertexSet;
  private readonly inThisDab: VertexSet;
  private last: Dab | null = null;

  constructor(work: Workpiece, canvas: Canvas) {
    this.work = work;
    this.canvas = canvas;
    this.tree = treeOf(work.mesh);
    this.mirrors = mirrorsOf(work.symmetry);
    this.changed = new VertexSet(this.tree.count);
    this.inThisDab = new VertexSet(this.tree.count);
  }

  dab(dab: Dab): void {
    const { tree, raised, changed } = this;
    const { values, medium, visibilityFrom } = this.canvas;
    const ink = 'ink' in medium ? medium.ink : null;
    const { stretch } = this.work;
    const full = levelOf(dab.strength);
    // Where the last dab gave as much, this one has nothing to add: about half of it.
    const last =
      ink && this.last?.copy === dab.copy && levelOf(this.last.strength) >= full ? this.last : null;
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
        raised.count = 0;
        weighRun(tree, run, ball, raised);
        if (raised.count === 0) continue;
        const painted = this.runs.get(run) ?? this.remember(run);
        const members = raiseCoverage(raised, painted.coverage, full, visibility);
        if (members === 0) continue;
        changed.add(run, members);
        if (ink) ink(values, painted.before, raised);
        else this.inThisDab.add(run, members);
      }
    }
    if ('blur' in medium) this.blur(medium.blur);
  }

  flush(): VertexRanges {
    this.canvas.refresh?.(this.changed);
    const ranges = this.changed.toRanges();
    this.changed.clear();
    return ranges;
  }

  end(): void {
    this.runs.clear();
  }

  /** A blur goes on spreading, so its coverage is spent and starts again with each dab. */
  private blur(blur: Blur): void {
    const { blurred, inThisDab } = this;
    blurred.reset(inThisDab.runs.length);
    for (const run of inThisDab.runs) spendCoverage(run, this.runs.get(run) as PaintedRun, blurred);
    inThisDab.clear();
    blur(this.canvas.values, blurred, this.tree.topology);
  }

  private remember(run: number): PaintedRun {
    const { values, stride } = this.canvas;
    const start = run << RUN_SHIFT;
    const end = Math.min(this.tree.count, start + RUN_SIZE);
    const painted = {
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

/** Keeps the run's vertices whose coverage rises, with that coverage as their weight. Returns a bit for each. */
function raiseCoverage(
  footprint: Footprint,
  coverage: Uint8Array,
  full: number,
  visibility: Visibility | null,
): number {
  const { vertices, weights, count } = footprint;
  const start = vertices[0] & -RUN_SIZE;
  let kept = 0;
  let members = 0;
  const seen = visibility ? visibility.seenAmong(vertices, count) : -1;
  for (let i = 0, perWeight = 1 / SOLID_FROM, isAllSeen = seen === -1; i < count; i += 1) {
    const vertex = vertices[i];
    const share = weights[i] * perWeight;
    const level = share < 1 ? share * (2 - share) * full + 0.5 : full;
    if (level < coverage[vertex - start] + 1 || (!isAllSeen && !(seen & (1 << vertex)))) continue;
    coverage[vertex - start] = level;
    members |= 1 << vertex;
    vertices[kept] = vertex;
    weights[kept] = coverage[vertex - start] / 255;
    kept += 1;
  }
  footprint.count = kept;
  return members;
}

function spendCoverage(run: number, { coverage }: PaintedRun, footprint: Footprint): void {
  const { vertices, weights } = footprint;
  let { count } = footprint;
  for (let i = 0, start = run << RUN_SHIFT, size = RUN_SIZE; i < size; i++) {
    if (coverage[i] === 0) continue;
    vertices[count] = start + i;
    weights[count++] = coverage[i] / 255;
  }
  footprint.count = count;
  coverage.fill(0);
}
