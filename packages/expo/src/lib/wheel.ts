export interface WheelTurn {
  /** From the view's top left. */
  point: readonly [number, number];
  /** In points. Zoom, when it is down. */
  right: number;
  down: number;
  /** Shift is held. */
  pans: boolean;
}

/** Returns the way to stop. Phones report no wheel to a view; an iPad's trackpad arrives as gestures. */
export const listenToWheel: (view: unknown, listener: (turn: WheelTurn) => void) => () => void = () => () =>
  undefined;
