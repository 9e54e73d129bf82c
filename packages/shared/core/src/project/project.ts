import type { Keyframe } from '../animation/keyframe';
import type { Surface } from '../layers/surface';
import type { Transform } from '../math/transform';
import type { Modifier } from '../modeling/modifiers/modifier';
import type { ImageAsset, Material } from './material';

export const FRAME_RATES = [24, 30, 60] as const;
export type FrameRate = (typeof FRAME_RATES)[number];

interface Placed {
  readonly id: string;
  readonly name: string;
  readonly visible: boolean;
  /** In world space: objects have no parents. */
  readonly transform: Transform;
}

export interface MeshObject extends Placed {
  readonly kind: 'mesh';
  /** Sorted by frame. */
  readonly keyframes: readonly Keyframe[];
  readonly surface: Surface;
  /** Applied first to last. */
  readonly modifiers: readonly Modifier[];
}

/** A vertical field of view in degrees, or the height seen in world units. */
export type Lens =
  | { readonly kind: 'perspective'; readonly fieldOfView: number }
  | { readonly kind: 'orthographic'; readonly height: number };

/** Looks along its own -Z, with +Y up. */
export interface CameraObject extends Placed {
  readonly kind: 'camera';
  readonly keyframes: readonly Keyframe[];
  readonly lens: Lens;
}

export type SceneObject = MeshObject | CameraObject;

/** An image to model from, centred in its own XY plane and one unit tall. */
export interface Reference extends Placed {
  readonly imageId: string;
  /** A whole percentage. */
  readonly opacity: number;
}

/**
 * The document: a tree of plain, immutable values, in which an edit replaces only the path to what it changes.
 * The exceptions are the per-vertex arrays that strokes write in place. Each of those belongs to one place in
 * the tree, so an edit that wants one elsewhere copies it.
 */
export interface Project {
  readonly id: string;
  readonly name: string;
  /** ISO 8601. */
  readonly createdAt: string;
  readonly fps: FrameRate;
  readonly frameStart: number;
  readonly frameEnd: number;
  readonly activeCameraId: string | null;
  readonly objects: readonly SceneObject[];
  readonly materials: readonly Material[];
  readonly images: readonly ImageAsset[];
  readonly references: readonly Reference[];
}

export type NewId = () => string;
