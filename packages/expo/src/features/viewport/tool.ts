import type { Vec2 } from '@sculpt/core/math/vector';

export interface PointerSample {
  /** Screen points from the viewport's top left, as in a `View`. */
  readonly point: Vec2;
  /** From 0 to 1 for a stylus; null for a finger or a mouse. */
  readonly pressure: number | null;
}

/** What a mode does with one pointer. A press that no tool takes orbits the view, or ends as a tap. */
export interface ViewportTool {
  /** Says whether the tool takes the drag. If so, `release` or `cancel` follows. */
  press?(sample: PointerSample): boolean;
  move?(sample: PointerSample): void;
  /** Has the last move's pressure, since a lifted pen reports none. */
  release?(sample: PointerSample): void;
  /** The drag is taken back, as when it turns out to be the first finger of two. */
  cancel?(): void;
  /** A press that no tool took, and that did not move. */
  tap?(sample: PointerSample): void;
  /** A pen or a mouse above the screen; null when it leaves. */
  hover?(sample: PointerSample | null): void;
}
