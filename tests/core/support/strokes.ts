import type { Sample } from '@sculpt/core/brush/path';
import {
  BRUSH_DEFAULTS,
  type BrushSettings,
  type PaintBrush,
  type PaintSettings,
  type SculptBrush,
  type SculptSettings,
} from '@sculpt/core/brush/settings';
import type { ProjectEditor } from '@sculpt/core/editing/editor';
import { beginStroke } from '@sculpt/core/editing/strokes/stroke';
import type { Vec2, Vec3 } from '@sculpt/core/math/vector';
import type { View } from '@sculpt/core/math/view';
import { Matrix4, OrthographicCamera, PerspectiveCamera, Vector3 } from 'three';

export const MIDDLE: Vec2 = [200, 200];

/** A view 400 points square. From the default distance a unit at the target is about 120 points long. */
export function viewFrom(
  eye: Vec3 = [0, 0, 4],
  { target = [0, 0, 0] as Vec3, isOrthographic = false } = {},
): View {
  const [from, to] = [new Vector3(...eye), new Vector3(...target)];
  const far = from.distanceTo(to);
  const half = far * Math.tan(Math.PI / 8);
  const camera = isOrthographic
    ? new OrthographicCamera(-half, half, half, -half, far / 100, far * 10)
    : new PerspectiveCamera(45, 1, far / 100, far * 10);
  const worldToCamera = new Matrix4().lookAt(from, to, camera.up).setPosition(from).invert().toArray();
  return { worldToCamera, projection: camera.projectionMatrix.toArray(), width: 400, height: 400 };
}

const PLAIN = { symmetry: [false, false, false], pressureSize: false, pressureStrength: false } as const;

export function sculpting(brush: SculptBrush, changes: Partial<SculptSettings> = {}): SculptSettings {
  return { kind: 'sculpt', brush, invert: false, ...PLAIN, ...BRUSH_DEFAULTS[brush], ...changes };
}

export function painting(
  layerId: string,
  brush: PaintBrush,
  changes: Partial<PaintSettings> = {},
): PaintSettings {
  const own = { layerId, color: [0, 0, 255], mask: null, visibleOnly: true } as const;
  return { kind: 'paint', brush, ...own, ...PLAIN, ...BRUSH_DEFAULTS[brush], ...changes };
}

/** A path through `points`, with each leg cut into `events`. */
export function samplesAlong(
  points: readonly Vec2[],
  events = 1,
  pressures: readonly number[] = [],
): Sample[] {
  const at = (leg: number, share: number): Sample => {
    const [from, to] = [points[leg], points[leg + 1] ?? points[leg]];
    const mix = (a = 1, b = 1) => a + (b - a) * share;
    return {
      point: [mix(from[0], to[0]), mix(from[1], to[1])],
      pressure: mix(pressures[leg], pressures[leg + 1]),
    };
  };
  const legs = points
    .slice(1)
    .flatMap((_, leg) => Array.from({ length: events }, (_, i) => at(leg, (i + 1) / events)));
  return [at(0, 0), ...legs];
}

/** Strokes the project's first object, and leaves the stroke open. */
export function startStroke(
  editor: ProjectEditor,
  settings: BrushSettings,
  samples: readonly Sample[],
  view = viewFrom(),
) {
  const stroke = beginStroke(
    editor,
    { objectId: editor.project.objects[0].id, view, frame: 0 },
    settings,
    samples[0],
  );
  if (!stroke) throw new Error('The stroke began off the model.');
  for (const sample of samples.slice(1)) {
    stroke.extend(sample);
    stroke.advance();
  }
  return stroke;
}

export function stroke(
  editor: ProjectEditor,
  settings: BrushSettings,
  points: readonly Vec2[],
  view = viewFrom(),
) {
  startStroke(editor, settings, samplesAlong(points), view).finish();
}
