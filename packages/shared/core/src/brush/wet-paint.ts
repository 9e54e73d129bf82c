import type { Composite } from '../layers/composite';
import { mixRun, type Mix } from '../layers/mix';
import { wordsOf } from '../math/bytes';
import { copyMembers, RUN_SHIFT, RUN_SIZE, VertexSet } from '../mesh/vertex-set';
import type { CoveredRun, Ink } from './inks';

/** The flattened layers that a canvas is one of. */
export interface Picture {
  composite(): Composite;
  /** Composites these vertices again. */
  refresh(changed: VertexSet): void;
}

/** The numbers have a bit for each vertex. */
interface WetRun {
  readonly covered: CoveredRun;
  /** Per array of the composite: its part for this run, and the two ends, with no ink and with full ink. */
  readonly mixes: readonly Mix[];
  /** Both ends are known. */
  primed: number;
  /** The canvas holds full ink. */
  inkedFully: number;
  /** The composite holds a mix of the ends. */
  wet: number;
}

const FULL = new Uint8Array(RUN_SIZE).fill(255);

/**
 * Lays ink on a layer without compositing a vertex at every dab that reaches it. A vertex is inked fully and
 * composited once, and shows a mix of that and its old colour while the brush is on it. Once the brush has left
 * its run, it dries: the layer and the composite get their exact values.
 */
export class WetPaint {
  private readonly values: Uint8Array;
  private readonly ink: Ink;
  private readonly picture: Picture;
  private readonly composite: Composite;
  private readonly shown: readonly Int32Array[];
  private readonly runs = new Map<number, WetRun>();
  private readonly inked: VertexSet;
  private wetRuns: WetRun[] = [];

  constructor(values: Uint8Array, ink: Ink, picture: Picture) {
    this.values = values;
    this.ink = ink;
    this.picture = picture;
    this.composite = picture.composite();
    const { offset, gain } = this.composite;
    this.shown = (gain ? [offset, gain] : [offset]).map(wordsOf);
    this.inked = new VertexSet(this.shown[0].length);
  }

  /** Shows the vertices whose coverage has risen, and dries every other run. What dried is added to `raised`. */
  show(raised: VertexSet, coveredRuns: ReadonlyMap<number, CoveredRun>): void {
    const { inked, shown } = this;
    const { runs, bits } = raised;
    const earlier = this.wetRuns;
    const wetRuns = runs.map((run) => this.runs.get(run) ?? this.open(coveredRuns.get(run) as CoveredRun));
    const size = wetRuns.length;
    for (let i = 0; i < size; i++) this.prime(wetRuns[i], bits[runs[i]]);
    // A texture that arrives during the stroke brings another composite, whose ends are not known.
    const canMix = this.picture.composite() === this.composite;
    const drying = earlier.filter(({ covered }) => bits[covered.start >> RUN_SHIFT] === 0);
    (canMix ? drying : drying.concat(wetRuns)).forEach((run) => this.dry(run, raised));
    this.picture.refresh(inked);
    for (let array = 0; canMix && array < shown.length; array++) {
      for (let i = 0; i < size; i++) {
        const { mixes, covered } = wetRuns[i];
        const mix = mixes[array];
        // These have just been composited with full ink.
        copyMembers(mix.out, mix.to, inked.bits[runs[i]]);
        mixRun(mix, 0, covered.coverage, bits[runs[i]]);
      }
    }
    inked.clear();
    this.wetRuns = wetRuns;
  }

  private open(covered: CoveredRun): WetRun {
    const { start } = covered;
    const mixes = this.shown.map((words) => {
      const out = words.subarray(start, start + RUN_SIZE);
      return { out, from: out.slice(), to: new Int32Array(RUN_SIZE) };
    });
    const run = { covered, mixes, primed: 0, inkedFully: 0, wet: 0 };
    this.runs.set(start >> RUN_SHIFT, run);
    return run;
  }

  private prime(run: WetRun, members: number): void {
    const fresh = members & ~run.primed;
    run.wet |= members;
    if (fresh === 0) return;
    const { start, before } = run.covered;
    this.ink(this.values, { start, before, coverage: FULL }, fresh);
    this.inked.add(start >> RUN_SHIFT, fresh);
    run.primed |= fresh;
    run.inkedFully |= fresh;
  }

  private dry(run: WetRun, changed: VertexSet): void {
    const { start, coverage } = run.covered;
    let members = run.wet;
    for (let i = 0, left = members & run.inkedFully; left !== 0; i += 1, left >>>= 1)
      if (left & 1 && coverage[i] > 254) members ^= 1 << i;
    run.wet = 0;
    run.inkedFully &= ~members;
    this.ink(this.values, run.covered, members);
    this.inked.add(start >> RUN_SHIFT, members);
    changed.add(start >> RUN_SHIFT, members);
  }
}
