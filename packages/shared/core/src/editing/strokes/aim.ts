import { mirrorsOf, over, times, type Dab } from '../../brush/dab';
import type { Sample } from '../../brush/path';
import { LEAST_PRESSURE, RADIUS_RANGE, type BrushSettings, type Symmetry } from '../../brush/settings';
import type { Seams } from '../../brush/smooth';
import {
  invert,
  matrixOf,
  multiply,
  transformDirection,
  transformPoint,
  type Matrix,
} from '../../math/transform';
import { clamp, dot, normalize, scale, type Axis, type Vec2, type Vec3 } from '../../math/vector';
import { rayThrough, worldPerPoint, type View } from '../../math/view';
import { toleranceOf } from '../../modeling/modifiers/mirror-plane';
import { getMeshObject } from '../../project/access';
import { liveCopies } from '../../project/evaluate';
import { poseAt } from '../../project/pose';
import type { MeshObject, Project } from '../../project/project';
import { raycastTree } from '../../spatial/raycast';
import type { SurfacePoint } from '../../spatial/surface-point';
import { meshBounds, treeOf, type Tree } from '../../spatial/tree';

/** Which object is being worked on, and how it is seen. */
export interface Scene {
  readonly objectId: string;
  readonly view: View;
  readonly frame: number;
}

/** The brush's outline, in world space. */
export interface Ring {
  readonly center: Vec3;
  readonly normal: Vec3;
  readonly radius: number;
}

export interface Hit extends SurfacePoint {
  /** Which live copy. */
  readonly copy: number;
  /** The ray's direction in the mesh's own space, one world unit long. */
  readonly direction: Vec3;
}

/** One place where an object's source mesh shows. */
interface Copy {
  readonly toWorld: Matrix;
  readonly toLocal: Matrix;
}

/** An object as the pointer meets it: posed, with its live copies. */
export interface Aim {
  readonly object: MeshObject;
  readonly view: View;
  /** Empty when the object is hidden, or scaled to nothing. */
  readonly copies: readonly Copy[];
  readonly stretch: Vec3;
  readonly seams: Seams;
}

export function aimAt(project: Project, { objectId, view, frame }: Scene): Aim {
  const object = getMeshObject(project, objectId);
  const pose = poseAt(object, frame);
  const copies = (object.visible ? liveCopies(object) : []).flatMap((copy) => {
    const toWorld = multiply(matrixOf(pose), copy);
    const toLocal = invert(toWorld);
    return toLocal ? [{ toWorld, toLocal }] : [];
  });
  const [x, y, z] = pose.scale.map(Math.abs);
  return { object, view, copies, stretch: [x, y, z], seams: seamsOf(object) };
}

/** A Mirror joins the two halves at its plane, even where Edit mode has pushed part of the source across it. */
function seamsOf({ surface, modifiers }: MeshObject): Seams {
  const { min, max } = meshBounds(surface.mesh);
  const axes = modifiers.flatMap((modifier): Axis[] =>
    modifier.enabled && modifier.type === 'mirror' ? [modifier.axis] : [],
  );
  return { axes, tolerance: toleranceOf(Float32Array.of(...min, ...max)) };
}

/** A brush near a Mirror's seam also touches the copy, which comes to the same as symmetry. */
export function symmetryOf({ seams }: Aim, { symmetry }: BrushSettings): Symmetry {
  const isOn = (axis: Axis): boolean => symmetry[axis] || seams.axes.includes(axis);
  return [isOn(0), isOn(1), isOn(2)];
}

export function hitAt(aim: Aim, point: Vec2, tree: Tree = treeOf(aim.object.surface.mesh)): Hit | null {
  const ray = rayThrough(aim.view, point);
  let nearest: Hit | null = null;
  for (let copy = 0; copy < aim.copies.length; copy++) {
    const { toLocal } = aim.copies[copy];
    const direction = transformDirection(toLocal, ray.direction);
    const hit = raycastTree(
      tree,
      { origin: transformPoint(toLocal, ray.origin), direction },
      nearest?.distance,
    );
    if (hit) nearest = Object.assign(hit, { copy, direction });
  }
  return nearest;
}

/** The radius in screen points, and the strength, at a sample's pressure. */
export function pressed(settings: BrushSettings, { pressure }: Sample): { radius: number; strength: number } {
  // Grab takes hold as the pen lands, when its pressure has hardly begun to rise.
  const factor = settings.brush === 'grab' || Number.isNaN(pressure) ? 1 : clamp(pressure, LEAST_PRESSURE, 1);
  return {
    radius: clamp(settings.radius, RADIUS_RANGE.min, RADIUS_RANGE.max) * (settings.pressureSize ? factor : 1),
    strength: clamp(settings.strength, 0, 1) * (settings.pressureStrength ? factor : 1),
  };
}

export function dabAt(aim: Aim, hit: Hit, { radius, strength }: { radius: number; strength: number }): Dab {
  const { point, copy } = hit;
  const side = dot(hit.normal, hit.direction) > 0 ? -1 : 1;
  return {
    center: point,
    normal: scale(normalize(over(hit.normal, aim.stretch)), side),
    side,
    radius: radius * worldPerPoint(aim.view, transformPoint(aim.copies[copy].toWorld, point)),
    strength,
    copy,
    drag: [0, 0, 0],
  };
}

export function ringsOf(aim: Aim, settings: BrushSettings, dab: Dab): Ring[] {
  const { toWorld } = aim.copies[dab.copy];
  const [x, y, z] = dab.center;
  return mirrorsOf(symmetryOf(aim, settings)).map((mirror) => ({
    center: transformPoint(toWorld, times([x + dab.drag[0], y + dab.drag[1], z + dab.drag[2]], mirror)),
    normal: normalize(transformDirection(toWorld, over(times(dab.normal, mirror), aim.stretch))),
    radius: dab.radius,
  }));
}

/** The rings of a hovering brush: its own first, then its twins'. There are none off the model. */
export function ringsAt(project: Project, scene: Scene, settings: BrushSettings, point: Vec2): Ring[] {
  const aim = aimAt(project, scene);
  const hit = hitAt(aim, point);
  return hit ? ringsOf(aim, settings, dabAt(aim, hit, pressed(settings, { point, pressure: 1 }))) : [];
}
