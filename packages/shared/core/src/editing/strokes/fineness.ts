import { times } from '../../brush/dab';
import { vertexSpacing } from '../../brush/detail';
import type { BrushSettings } from '../../brush/settings';
import { length, type Vec2 } from '../../math/vector';
import { faceAreaVector } from '../../mesh/face-measures';
import type { Project } from '../../project/project';
import { aimAt, dabAt, hitAt, type Scene } from './aim';

/** A brush whose radius spans fewer faces than this leaves a broken line. */
const FEWEST_FACES = 1.5;

/** Whether the faces under a screen point are too large for the brush to leave a clean mark. */
export function isFinerThanMesh(
  project: Project,
  scene: Scene,
  settings: BrushSettings,
  point: Vec2,
): boolean {
  const aim = aimAt(project, scene);
  const hit = hitAt(aim, point);
  if (!hit) return false;
  const [x, y, z] = aim.stretch;
  const area = length(times(faceAreaVector(aim.object.surface.mesh, hit.face), [y * z, x * z, x * y])) / 2;
  return (
    dabAt(aim, hit, settings).radius < FEWEST_FACES * vertexSpacing(aim.object.surface.mesh, hit.face, area)
  );
}
