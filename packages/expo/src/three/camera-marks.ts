import { transformPoint } from '@sculpt/core/math/transform';
import { type View, worldPerPoint } from '@sculpt/core/math/view';
import { BufferGeometry, Float32BufferAttribute, Group, LineBasicMaterial, LineSegments } from 'three';

import { colors } from '../lib/theme';
import { type Shot, slopeOf } from './camera';

export interface CameraMark extends Shot {
  readonly id: string;
  readonly isSelected: boolean;
}

/** A mark's length on the screen, in points. */
export const CAMERA_MARK_SIZE = 44;

/** Whether a mark is far enough in front of the viewer to be drawn. A new camera stands right at the eye. */
export function isMarkInView({ transform }: Shot, view: View, near: number): boolean {
  return -transformPoint(view.worldToCamera, transform.position)[2] > near * 4;
}

/** Camera objects, as small frusta of one size on the screen. */
export class CameraMarks {
  readonly group = new Group();
  private readonly geometry = frustumLines();
  private readonly plain = new LineBasicMaterial({ color: colors.outline });
  private readonly selected = new LineBasicMaterial({ color: colors.accent });

  show(marks: readonly CameraMark[], view: View): void {
    this.group.clear();
    for (const { transform, lens, isSelected } of marks) {
      const size = worldPerPoint(view, transform.position) * CAMERA_MARK_SIZE;
      const spread =
        lens.kind === 'perspective' ? Math.min(Math.max(slopeOf(lens.fieldOfView), 0.2), 0.5) : 0.3;
      const lines = new LineSegments(this.geometry, isSelected ? this.selected : this.plain);
      lines.position.set(...transform.position);
      lines.quaternion.set(...transform.rotation);
      lines.scale.set(size * spread, size * spread, size);
      this.group.add(lines);
    }
  }
}

/** A pyramid from the eye to a wide frame, with a roof that shows which way is up. */
function frustumLines(): BufferGeometry {
  const loop = (points: number[][]): number[] =>
    points.flatMap((point, index) => [...point, -1, ...points[(index + 1) % points.length], -1]);
  // prettier-ignore
  const [frame, roof] = [[[-1.5, -1], [1.5, -1], [1.5, 1], [-1.5, 1]], [[-0.8, 1.2], [0.8, 1.2], [0, 1.9]]];
  const lines = [...frame.flatMap((corner) => [0, 0, 0, ...corner, -1]), ...loop(frame), ...loop(roof)];
  return new BufferGeometry().setAttribute('position', new Float32BufferAttribute(lines, 3));
}
