import { createLayer, type PaintLayer } from '@sculpt/core/layers/layer';
import type { Rgb } from '@sculpt/core/math/color';
import { clamp, vectorAt, type Vec3 } from '@sculpt/core/math/vector';
import { vertexCount } from '@sculpt/core/mesh/mesh';
import { quadSphere } from '@sculpt/core/mesh/shapes';
import { updateSurface } from '@sculpt/core/project/access';
import { createProject, withMesh } from '@sculpt/core/project/create';
import type { NewId, Project } from '@sculpt/core/project/project';

/** 1 at a pole, falling away over `width`. */
const nearPole = ([x, , z]: Vec3, width: number): number => Math.exp(-(x * x + z * z) / (width * width));
const nearTop = (point: Vec3, width: number): number => (point[1] > 0 ? nearPole(point, width) : 0);

function shaped(point: Vec3): Vec3 {
  const [x, y, z] = point;
  const girth = 1 + 0.12 * y + 0.015 * Math.cos(5 * Math.atan2(x, z));
  const dimple = Math.sign(y) * 0.3 * nearPole(point, 0.36);
  return [x * girth, y - dimple + 0.55 * nearTop(point, 0.075) ** 0.5, z * girth];
}

export function apple(newId: NewId, createdAt: string): Project {
  const sphere = quadSphere(48);
  const points = Array.from({ length: vertexCount(sphere) }, (_, vertex) =>
    vectorAt(sphere.positions, vertex),
  );
  const mesh = { ...sphere, positions: Float32Array.from(points.flatMap(shaped)) };
  const layer = (name: string, color: Rgb, coverage: (point: Vec3) => number): PaintLayer =>
    createLayer(
      newId(),
      name,
      Uint8Array.from(points.flatMap((point) => [...color, 255 * clamp(coverage(point), 0, 1)])),
    );
  const layers: PaintLayer[] = [
    layer('Base', [226, 214, 92], () => 1),
    layer(
      'Blush',
      [222, 44, 48],
      ([x, y, z]) => 0.95 - 0.35 * x - nearTop([x, y, z], 0.4) + 0.06 * Math.sin(29 * Math.atan2(x, z)),
    ),
    { ...layer('Shade', [120, 70, 110], ([, y]) => -y), blend: 'multiply', opacity: 60 },
    layer('Stalk', [104, 70, 42], (point) => 3 * nearTop(point, 0.11)),
  ];
  const project = withMesh(createProject(newId(), 'Apple', createdAt), 'Apple', mesh, newId);
  return updateSurface(project, project.objects[0].id, (surface) => ({ ...surface, layers }));
}
