import type { Vec2 } from '../math/vector';

export interface Sample {
  /** In screen points. */
  readonly point: Vec2;
  /** From 0 to 1. A finger or a mouse gives 1. */
  readonly pressure: number;
}

/** Lets a step that ends on a sample be taken, however the path to it was cut up. */
const REACHED = 1e-6;

/** A pointer's path, walked by distance, so that where the steps fall does not depend on the event rate. */
export class Path {
  private readonly samples: Sample[];
  /** The walk stands `walked` points beyond this sample. */
  private index = 0;
  private walked = 0;

  constructor(first: Sample) {
    this.samples = [first];
  }

  get last(): Sample {
    return this.samples[this.samples.length - 1];
  }

  extend(sample: Sample): void {
    if (Number.isFinite(sample.point[0] + sample.point[1])) this.samples.push(sample);
  }

  /** Adds to the distance to walk. */
  step(distance: number): void {
    this.walked += distance;
  }

  /** Where the walk stands, or null while the pointer has not come that far. */
  position(): Sample | null {
    for (; this.index < this.samples.length - 1; this.index++) {
      const from = this.samples[this.index];
      const to = this.samples[this.index + 1];
      const dx = to.point[0] - from.point[0];
      const dy = to.point[1] - from.point[1];
      const length = Math.sqrt(dx * dx + dy * dy);
      if (this.walked <= length + REACHED) {
        const share = length > 0 ? this.walked / length : 0;
        const point = [from.point[0] + dx * share, from.point[1] + dy * share] as const;
        return { point, pressure: from.pressure + (to.pressure - from.pressure) * share };
      }
      this.walked -= length;
    }
    return this.walked <= REACHED ? this.last : null;
  }
}
