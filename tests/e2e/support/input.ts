import type { CDPSession, Locator } from '@playwright/test';
import { setTimeout as pause } from 'node:timers/promises';

export interface Point {
  x: number;
  y: number;
}

interface DragOptions {
  /** Moves between one point of the path and the next. */
  steps?: number;
  /** Milliseconds to rest before moving, for a drag that begins with a long press. */
  hold?: number;
}

const FINGER_GAP = 60;
const LONG_PRESS_MS = 800;
const STILL_MS = 120;

export const offset = (point: Point, x: number, y: number) => ({ x: point.x + x, y: point.y + y });

/** A point inside an element, given as fractions of its size. By default its centre. */
export async function pointIn(element: Locator, across = 0.5, down = 0.5) {
  const box = await element.boundingBox();
  if (!box) throw new Error(`${element} is not visible`);
  return offset(box, box.width * across, box.height * down);
}

/** The points that follow the first one along a path. */
function walk(path: Point[], steps: number) {
  return path.slice(1).flatMap((to, index) => {
    const from = path[index];
    return Array.from({ length: steps }, (_, step) =>
      offset(from, ((to.x - from.x) * (step + 1)) / steps, ((to.y - from.y) * (step + 1)) / steps),
    );
  });
}

function sideBySide(path: Point[], fingers: number) {
  return Array.from({ length: fingers }, (_, finger) =>
    path.map((point) => offset(point, (finger - (fingers - 1) / 2) * FINGER_GAP, 0)),
  );
}

/** Fingers on the screen. */
export class Touch {
  constructor(private readonly session: CDPSession) {}

  tap(at: Point, { fingers = 1 } = {}) {
    return this.gesture(sideBySide([at], fingers));
  }

  longPress(at: Point) {
    return this.gesture([[at]], { hold: LONG_PRESS_MS });
  }

  drag(path: Point[], { fingers = 1, ...options }: DragOptions & { fingers?: number } = {}) {
    return this.gesture(sideBySide(path, fingers), options);
  }

  /** Two fingers go from one distance apart to another. */
  pinch(centre: Point, from: number, to: number) {
    return this.gesture([-0.5, 0.5].map((side) => [from, to].map((gap) => offset(centre, side * gap, 0))));
  }

  /** One path for each finger, all with the same number of points. */
  async gesture(paths: Point[][], { steps = 8, hold = 0 }: DragOptions = {}) {
    const down = this.send(
      'touchStart',
      paths.map(([start]) => start),
    );
    const walks = paths.map((path) => walk(path, steps));
    // A tap does not wait for the page between down and up, or a slow frame would make it a long press.
    if (hold > 0 || walks[0].length > 0) await down.then(() => pause(hold));
    for (const step of walks[0].keys())
      await this.send(
        'touchMove',
        walks.map((points) => points[step]),
      );
    // A finger lifted in motion starts a fling, and Chromium spends the next tap on stopping it.
    if (walks[0].length > 0) await pause(STILL_MS);
    await Promise.all([down, this.send('touchEnd', [])]);
  }

  /** One raw event, holding every finger that is down. */
  async send(type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel', fingers: Point[]) {
    const touchPoints = fingers.map(({ x, y }, id) => ({ x, y, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}

/** A stylus. Pressure runs from 0 to 1. */
export class Pen {
  constructor(private readonly session: CDPSession) {}

  tap(at: Point, { pressure = 1 } = {}) {
    return this.drag([at], { pressure });
  }

  async drag(path: Point[], { pressure = 1, steps = 8, hold = 0 }: DragOptions & { pressure?: number } = {}) {
    await this.down(path[0], pressure);
    await pause(hold);
    for (const point of walk(path, steps)) await this.move(point, pressure);
    await this.up(path[path.length - 1]);
  }

  down(at: Point, pressure = 1) {
    return this.send('mousePressed', at, pressure);
  }

  move(to: Point, pressure = 1) {
    return this.send('mouseMoved', to, pressure);
  }

  up(at: Point) {
    return this.send('mouseReleased', at, 0);
  }

  private async send(type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', { x, y }: Point, force: number) {
    await this.session.send('Input.dispatchMouseEvent', {
      type,
      x,
      y,
      force,
      pointerType: 'pen',
      button: 'left',
      buttons: type === 'mouseReleased' ? 0 : 1,
      clickCount: type === 'mouseMoved' ? 0 : 1,
    });
  }
}
