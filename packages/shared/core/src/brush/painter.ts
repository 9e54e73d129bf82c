import type { Vec3 } from '../math/vector';
import type { VertexRanges } from '../mesh/mesh';
import { copyMembers, RUN_SHIFT, RUN_SIZE, VertexSet } from '../mesh/vertex-set';
import { treeOf, type Tree } from '../spatial/tree';
import type { Visibility } from '../spatial/visibility';
import type { Blur } from './blur';
import { levelOf, raiseCoverage, testForBehind } from './coverage';
import { mirrorsOf, type Dab, type Tool, type Workpiece } from './dab';
import { ballOf, Footprint, runsNear } from './footprint';
import type { CoveredRun, Ink } from './inks';
import { WetPaint, type Picture } from './wet-paint';

const UNCOVERED = new Uint8Array(RUN_SIZE);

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
  /** A run's coverage as a dab would leave it, were nothing hidden. */
  private readonly proposed = new Uint8Array(RUN_SIZE);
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
    const { tree, proposed, changed } = this;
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
      const isBehind = last && testForBehind(tree, ball, ballOf(last, mirror, stretch));
      const runs = runsNear(tree, ball, false);
      const visibility = runs.length > 0 && visibilityFrom ? visibilityFrom(dab.copy, mirror) : null;
      visibility?.lookAt(ball.center, dab.radius);
      for (let i = 0, size = runs.length; i < size; i++) {
        const run = runs[i];
        if (isBehind?.(run)) continue;
        const known = this.runs.get(run);
        proposed.set(known ? known.coverage : UNCOVERED);
        const risen = raiseCoverage(tree, run, ball, full, proposed);
        const members = risen !== 0 && visibility ? visibility.seenAmong(run, risen) : risen;
        if (members === 0) continue;
        const { coverage } = known ?? this.remember(run);
        if (members !== risen) copyMembers(coverage, proposed, risen & ~members);
        coverage.set(proposed);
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
