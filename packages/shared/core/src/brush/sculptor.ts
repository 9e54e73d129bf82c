import { add, scale, type Axis } from '../math/vector';
import type { VertexRanges } from '../mesh/mesh';
import { updateNormals } from '../mesh/normals';
import { RUN_SHIFT, VertexSet } from '../mesh/vertex-set';
import { snapshotOf, updateRestCopy } from '../spatial/copies';
import { updateTree } from '../spatial/tree';
import { mirrorsOf, over, times, type Dab, type Tool, type Workpiece } from './dab';
import { inflate, pinch, sharpen, translate, translatePlainRuns, weighByDepth } from './deform';
import { ballOf, runsNear, weighRun } from './footprint';
import { crossedAxes, holdPlane, shareWithTwins, Stamp } from './overlap';
import { isFacing, type Plane, type RestSurface } from './rest-surface';
import type { SculptBrush } from './settings';
import { relax, relaxPlainRuns, type Seams } from './smooth';

export type ShapingBrush = Exclude<SculptBrush, 'mask'>;

/** At full strength, how far one dab moves its middle, in radii. About seven dabs' worth pass over each point. */
const PULL_HEIGHT = 0.08;
const INFLATE_HEIGHT = 0.06;
const CREASE_DEPTH = 0.1;
/** At full strength, how thick a layer one stroke of Clay lays, in radii. */
const CLAY_THICKNESS = 0.32;
/** At full strength, the share of the way that one dab goes. */
const CLAY_RATE = 0.45;
const FLATTEN_RATE = 0.6;
const PINCH_RATE = 0.2;
const SMOOTH_RATE = 2;

/** Moves vertices. */
export class Sculptor implements Tool {
  private readonly work: Workpiece;
  private readonly rest: RestSurface;
  private readonly seams: Seams;
  private readonly brush: ShapingBrush;
  /** -1 when the brush is inverted. */
  private readonly sign: number;
  private readonly stamps: readonly Stamp[];
  /** The vertices whose normals are out of date, and every run that has had any. */
  private readonly stale: VertexSet;
  private readonly touched: VertexSet;
  private readonly read: VertexSet;
  private crossed: readonly Axis[] = [];
  /** What Grab holds, and the vertices around it. */
  private held: Map<number, number> | null = null;

  constructor(work: Workpiece, rest: RestSurface, seams: Seams, brush: ShapingBrush, isInverted: boolean) {
    this.work = work;
    this.rest = rest;
    this.seams = seams;
    this.brush = brush;
    this.sign = isInverted ? -1 : 1;
    this.stamps = mirrorsOf(work.symmetry).map((mirror) => new Stamp(mirror));
    this.stale = new VertexSet(rest.tree.count);
    this.read = new VertexSet(rest.tree.count);
    this.touched = new VertexSet(rest.tree.count);
  }

  dab(dab: Dab): void {
    if (this.brush === 'grab') this.grab(dab);
    else if (this.brush === 'smooth') this.smooth(dab);
    else if (this.brush === 'inflate') this.inflate(dab);
    else if (this.brush === 'pull' || this.brush === 'push') this.pull(dab);
    else this.press(dab);
    this.holdPlanes();
  }

  flush(): VertexRanges {
    const { stale, touched } = this;
    updateNormals(this.work.mesh, stale);
    const ranges = stale.toRanges();
    for (let i = 0, { runs } = stale, size = runs.length; i < size; i++) touched.add(runs[i], 1);
    stale.clear();
    return ranges;
  }

  end(): void {
    updateTree(this.work.mesh, this.touched.runs);
    updateRestCopy(this.work.mesh, this.touched.toRanges());
  }

  private grab(dab: Dab): void {
    const { stale } = this;
    if (this.held) this.held.forEach((bits, run) => stale.add(run, bits));
    else {
      this.gather(dab, null);
      this.held = new Map(stale.runs.map((run) => [run, stale.bits[run]]));
    }
    const shift = scale(dab.drag, dab.strength);
    for (const stamp of this.stamps)
      translate(stamp, this.work.mesh.positions, this.rest.tree.mesh.positions, times(shift, stamp.mirror));
  }

  /** Every twin reads the surface before any writes to it, so that both sides stay alike. */
  private smooth(dab: Dab): void {
    const { positions } = this.work.mesh;
    const rate = dab.strength * SMOOTH_RATE;
    const { topology } = this.rest.tree;
    this.gather(dab, 'near side', 'of quads');
    const from = snapshotOf(this.work.mesh, this.rangesRead());
    for (const stamp of this.stamps) {
      if (stamp.plain) relaxPlainRuns(stamp.plain, positions, from, rate);
      relax(stamp, positions, from, { topology, seams: this.seams, rate });
    }
  }

  /** The runs that the gathered dab reaches, with their rim. */
  private rangesRead(): VertexRanges {
    const { read } = this;
    read.clear();
    for (const runs of [this.stale.runs, ...this.stamps.map(({ plain }) => plain?.runs ?? [])])
      for (let i = 0, size = runs.length; i < size; i++) read.add(runs[i], 1);
    return read.toRanges();
  }

  private inflate(dab: Dab): void {
    const height = INFLATE_HEIGHT * dab.radius * dab.strength * dab.side * this.sign;
    const reach = over([height, height, height], this.work.stretch);
    this.gather(dab, null);
    for (const stamp of this.stamps) inflate(stamp, this.work.mesh.positions, this.rest, reach);
  }

  private pull(dab: Dab): void {
    const { mesh, stretch } = this.work;
    const height = (this.brush === 'pull' ? PULL_HEIGHT : -PULL_HEIGHT) * dab.radius * dab.strength;
    const plane = this.gather(dab, 'near side', 'any');
    for (const stamp of this.stamps) {
      const shift = scale(over(times(plane.normal, stamp.mirror), stretch), height);
      if (stamp.plain) translatePlainRuns(stamp.plain, mesh.positions, shift);
      translate(stamp, mesh.positions, mesh.positions, shift);
    }
  }

  /** The other brushes that move vertices along the averaged normal. */
  private press(dab: Dab): void {
    const { brush, sign } = this;
    const { positions } = this.work.mesh;
    const { stretch } = this.work;
    const { radius, strength } = dab;
    const plane = this.gather(dab, 'near side');
    for (const stamp of this.stamps) {
      const normal = times(plane.normal, stamp.mirror);
      const direction = over(normal, stretch);
      const measure = times(normal, stretch);
      const point = times(plane.point, stamp.mirror);
      let amount: number;
      if (brush === 'clay') {
        const thickness = CLAY_THICKNESS * radius * strength * sign;
        const top = { point: add(point, scale(direction, thickness)), normal: measure };
        weighByDepth(stamp, positions, top, Math.min(0, 2 * thickness), Math.max(0, 2 * thickness));
        amount = CLAY_RATE;
      } else if (brush === 'flatten') {
        weighByDepth(stamp, positions, { point, normal: measure }, -radius, radius);
        amount = FLATTEN_RATE * strength;
      } else {
        const center = times(dab.center, stamp.mirror);
        sharpen(stamp);
        pinch(stamp, positions, { center, direction, measure }, PINCH_RATE * strength);
        sharpen(stamp);
        amount = -CREASE_DEPTH * radius * strength * sign;
      }
      translate(stamp, positions, positions, scale(direction, amount));
    }
  }

  /**
   * Fills each twin's stamp, and sets aside the `plainRuns` that the brush has a loop for. Twins mirror the dab's own
   * plane, which keeps them exactly alike.
   */
  private gather(dab: Dab, only: 'near side' | null, plainRuns?: 'any' | 'of quads'): Plane {
    const { rest, stale } = this;
    const { tree } = rest;
    const { stretch } = this.work;
    const ownBall = ballOf(dab, this.stamps[0].mirror, stretch);
    const ownRuns = runsNear(tree, ownBall, true);
    const plane = only ? rest.planeUnder(dab, ownBall, ownRuns) : { point: dab.center, normal: dab.normal };
    const crossed = (this.crossed = crossedAxes(ownBall, this.work.symmetry));
    // Near a plane of symmetry or a seam, every vertex has to be on the list.
    const isClear = plainRuns && crossed.length === 0 && this.seams.axes.length === 0;
    const plainBelow = isClear ? tree.count >> RUN_SHIFT : 0;
    const unfit = plainRuns === 'of quads' ? tree.topology.mixedRuns : null;
    for (const stamp of this.stamps) {
      const ball = ballOf(dab, stamp.mirror, stretch);
      const runs = stamp === this.stamps[0] ? ownRuns : runsNear(tree, ball, true);
      const outward = times(scale(plane.normal, dab.side), stamp.mirror);
      const plain: number[] = [];
      stamp.reset(runs.length);
      stamp.sway = null;
      for (let i = 0, size = runs.length, filled = 0; i < size; i++) {
        const run = runs[i];
        const atRest = rest.touch(run);
        const isAverted = only && !isFacing(atRest, outward);
        if (run < plainBelow && !isAverted && !atRest.isMasked && !unfit?.[run]) {
          plain[filled++] = run;
          continue;
        }
        const from = stamp.count;
        stale.add(run, weighRun(tree, run, ball, stamp));
        if (crossed.length > 0) shareWithTwins(stamp, from, ball, crossed, tree.mesh.positions);
        if (atRest.isMasked) rest.applyMask(stamp, from);
        if (isAverted) rest.spareFarSide(atRest, stamp, from, outward);
      }
      stamp.plain = plain.length > 0 ? { runs: plain, tree, ball, stale } : null;
    }
    return plane;
  }

  private holdPlanes(): void {
    const { axes, tolerance } = this.seams;
    for (const axis of new Set([...this.crossed, ...axes])) {
      const plane = { axis, tolerance, isSeam: axes.includes(axis) };
      for (const stamp of this.stamps)
        holdPlane(stamp, this.work.mesh.positions, this.rest.tree.mesh.positions, plane);
    }
  }
}
