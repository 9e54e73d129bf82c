import {
  framePoints,
  type Framing,
  type Orbit,
  orbitAt,
  slide,
  transformOf,
  turnAround,
  twistAround,
  uprightOrbit,
  worldDirection,
  zoomTowards,
} from '@sculpt/core/draw/orbit';
import { add, clamp, distance, dot, scale, subtract, type Vec2, type Vec3 } from '@sculpt/core/math/vector';
import { rayThrough, toScreen, type View, worldPerPoint } from '@sculpt/core/math/view';
import { MathUtils } from 'three';

import { type Shot, type Size, slopeOf } from '../../three/camera';
import type { PinchStep } from './gestures';

/** Across the picture's shorter side, so that turning the phone keeps the model's size. */
const FIELD_OF_VIEW = 30;
const RADIANS_PER_POINT = 0.009;
/** How near to a surface and how far from it zooming goes, in radii of what was framed. */
const ZOOM_RANGE = { near: 0.002, far: 300 };
/** Within this many radii of the surface, the view orbits the spot in its middle instead of the whole model. */
const CLOSE_UP = 2;

export const THREE_QUARTERS = uprightOrbit(0.55, -0.33);
export const FRONT = uprightOrbit(0, 0);

export interface Surroundings {
  view(): View;
  surfaceAt(point: Vec2): Vec3 | null;
  /** Stops looking through a camera object, and returns its shot. Null if the view is already free. */
  leaveCamera(): Shot | null;
  onMove(): void;
}

export function freeShot(orbit: Orbit, { width, height }: Size): Shot {
  const slope = slopeOf(FIELD_OF_VIEW) * Math.max(1, height / width);
  const fieldOfView = MathUtils.radToDeg(2 * Math.atan(slope));
  return { transform: transformOf(orbit), lens: { kind: 'perspective', fieldOfView } };
}

/** Frames the points within `room`, in the middle of a picture of this size. */
export function frameWithin(from: Orbit, points: readonly Vec3[], size: Size, room: Size): Framing {
  const perPoint = slopeOf(FIELD_OF_VIEW) / Math.min(size.width, size.height);
  return framePoints(from, points, [room.width * perPoint, room.height * perPoint]);
}

/** The free camera, and what each gesture does to it. Gestures hold on to the surface under the fingers. */
export class Navigator {
  current = THREE_QUARTERS;
  /** What was last framed. */
  focus: Omit<Framing, 'orbit'> = { center: [0, 0, 0], radius: 1 };
  /** False once a gesture has moved the camera from there. */
  isFramed = false;
  private pivot: Vec3 = [0, 0, 0];
  private readonly surroundings: Surroundings;

  constructor(surroundings: Surroundings) {
    this.surroundings = surroundings;
  }

  /** From the camera to what it last turned around, or zoomed towards. */
  get reach(): number {
    return distance(this.current.position, this.pivot);
  }

  jumpTo({ orbit, center, radius }: Framing): void {
    this.focus = { center, radius };
    this.pivot = center;
    this.moveTo(orbit);
    this.isFramed = true;
  }

  startOrbit(): void {
    const view = this.takeOver();
    const { center, radius } = this.focus;
    const middle: Vec2 = [view.width / 2, view.height / 2];
    const [x, y] = toScreen(view, center);
    const isInView = this.depthOf(center) > 0 && x >= 0 && x <= view.width && y >= 0 && y <= view.height;
    if (isInView && this.depthOf(center) > radius * (CLOSE_UP + 1)) this.pivot = center;
    else
      this.pivot =
        this.surroundings.surfaceAt(middle) ?? (isInView ? center : this.atPivotDepth(view, middle));
  }

  orbit([right, down]: Vec2): void {
    this.moveTo(turnAround(this.current, this.pivot, -right * RADIANS_PER_POINT, -down * RADIANS_PER_POINT));
  }

  startPinch(center: Vec2): void {
    const view = this.takeOver();
    this.pivot = this.surroundings.surfaceAt(center) ?? this.atPivotDepth(view, center);
  }

  pinch({ shift = [0, 0], zoom = 1, twist = 0 }: Partial<PinchStep>): void {
    const { pivot, reach, focus } = this;
    const nearest = Math.min(reach, focus.radius * ZOOM_RANGE.near);
    const farthest = Math.max(reach, focus.radius * ZOOM_RANGE.far);
    const factor = reach / clamp(reach / zoom, nearest, farthest);
    const perPoint = worldPerPoint(this.surroundings.view(), pivot) / factor;
    let orbit = zoomTowards(this.current, pivot, factor);
    if (twist !== 0) orbit = twistAround(orbit, pivot, twist);
    this.moveTo(slide(orbit, -shift[0] * perPoint, shift[1] * perPoint));
  }

  private takeOver(): View {
    const shot = this.surroundings.leaveCamera();
    if (shot) this.current = orbitAt(shot.transform);
    return this.surroundings.view();
  }

  private depthOf(point: Vec3): number {
    return dot(subtract(point, this.current.position), worldDirection(this.current, [0, 0, -1]));
  }

  /** For a gesture over empty space. */
  private atPivotDepth(view: View, point: Vec2): Vec3 {
    const depth = [this.pivot, this.focus.center]
      .map((place) => this.depthOf(place))
      .find((along) => along > 0);
    const { direction } = rayThrough(view, point);
    const slant = dot(direction, worldDirection(this.current, [0, 0, -1]));
    return add(this.current.position, scale(direction, (depth ?? this.focus.radius) / slant));
  }

  private moveTo(orbit: Orbit): void {
    this.current = orbit;
    this.isFramed = false;
    this.surroundings.onMove();
  }
}
