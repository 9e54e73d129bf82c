import { framePoints, transformOf, uprightOrbit } from '@sculpt/core/draw/orbit';
import { encodePng } from '@sculpt/core/formats/png';
import { finish } from '@sculpt/core/jobs/job';
import {
  invert,
  type Matrix,
  matrixOf,
  multiply,
  transformDirection,
  transformPoint,
} from '@sculpt/core/math/transform';
import { add, dot, normalize, type Vec3, vectorAt } from '@sculpt/core/math/vector';
import { faceNormal } from '@sculpt/core/mesh/face-measures';
import { vertexCount } from '@sculpt/core/mesh/mesh';
import { edgesOf } from '@sculpt/core/mesh/edges';
import { normalsOf } from '@sculpt/core/mesh/normals';
import { triangulate } from '@sculpt/core/mesh/triangulate';
import { getById, meshObjects } from '@sculpt/core/project/access';
import { evaluatedSurface } from '@sculpt/core/project/evaluate';
import { compositeOf } from '@sculpt/core/project/paint';
import { poseAt } from '@sculpt/core/project/pose';
import type { MeshObject, Project } from '@sculpt/core/project/project';

import { upTo } from './forms';

const SIZE = 384;
/** Samples along each side of a pixel. */
const FINENESS = 3;
const SIDE = SIZE * FINENESS;
/** The tangent of half the view, and the share of that which the model fills. */
const SLOPE = 0.27;
const FILL = 0.88;
const LIGHT = normalize([-0.4, 0.6, 0.7]);
const SHINE = normalize(add(LIGHT, [0, 0, 1]));

/** On the picture, with the colour that the light gives it. */
interface Corner {
  readonly x: number;
  readonly y: number;
  readonly nearness: number;
  readonly color: readonly number[];
}

const placeOf = (project: Project, object: MeshObject): Matrix =>
  matrixOf(poseAt(object, project.frameStart));

function worldToCamera(project: Project): Matrix {
  const points = meshObjects(project).flatMap((object) => {
    const { mesh } = evaluatedSurface(object);
    const toWorld = placeOf(project, object);
    return upTo(vertexCount(mesh)).map((vertex) => transformPoint(toWorld, vectorAt(mesh.positions, vertex)));
  });
  const { orbit } = framePoints(uprightOrbit(0.45, -0.22), points, [SLOPE * FILL, SLOPE * FILL]);
  return invert(matrixOf(transformOf(orbit))) as Matrix;
}

/** Three to a triangle. */
function cornersOf(project: Project, object: MeshObject, toCamera: Matrix): Corner[] {
  const surface = evaluatedSurface(object);
  const { mesh } = surface;
  const { baseColor, roughness } = getById(project.materials, surface.materialIds[0]);
  const paint = surface.layers.length > 1 ? compositeOf(project, surface, () => null).offset : null;
  const normals = normalsOf(mesh);
  const { faceOfCorner } = edgesOf(mesh);
  return Array.from(triangulate(mesh), (corner) => {
    const vertex = mesh.corners[corner];
    const [x, y, z] = transformPoint(toCamera, vectorAt(mesh.positions, vertex));
    const facing: Vec3 = mesh.hardEdges ? faceNormal(mesh, faceOfCorner[corner]) : vectorAt(normals, vertex);
    const normal = normalize(transformDirection(toCamera, facing));
    const light = 0.8 + 0.24 * dot(normal, LIGHT);
    const shine = 90 * (1 - roughness) ** 2 * Math.max(0, dot(normal, SHINE)) ** 40;
    const color = upTo(3).map((channel) => {
      const tint = (mesh.tints?.[corner * 4 + channel] ?? 255) / 255;
      return Math.min(255, (paint?.[vertex * 4 + channel] ?? baseColor[channel] * tint) * light + shine);
    });
    return {
      x: (SIDE / 2) * (1 - x / z / SLOPE),
      y: (SIDE / 2) * (1 + y / z / SLOPE),
      nearness: -1 / z,
      color,
    };
  });
}

/** `samples` holds r, g, b and nearness. */
function drawTriangle(samples: Float32Array, [a, b, c]: readonly Corner[]): void {
  const area = (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
  if (area >= 0) return;
  for (let y = Math.ceil(Math.min(a.y, b.y, c.y)); y <= Math.max(a.y, b.y, c.y); y++) {
    for (let x = Math.ceil(Math.min(a.x, b.x, c.x)); x <= Math.max(a.x, b.x, c.x); x++) {
      const u = ((b.x - x) * (c.y - y) - (b.y - y) * (c.x - x)) / area;
      const v = ((c.x - x) * (a.y - y) - (c.y - y) * (a.x - x)) / area;
      const w = 1 - u - v;
      const at = (y * SIDE + x) * 4;
      const nearness = u * a.nearness + v * b.nearness + w * c.nearness;
      if (u < 0 || v < 0 || w < 0 || nearness <= samples[at + 3]) continue;
      samples.set([...a.color.map((part, i) => u * part + v * b.color[i] + w * c.color[i]), nearness], at);
    }
  }
}

/** A thumbnail on a transparent ground, drawn without a GPU so that every machine makes the same one. */
export function pictureOf(project: Project): Uint8Array {
  const view = worldToCamera(project);
  const samples = new Float32Array(SIDE * SIDE * 4);
  for (const object of meshObjects(project)) {
    const corners = cornersOf(project, object, multiply(view, placeOf(project, object)));
    for (let first = 0; first < corners.length; first += 3)
      drawTriangle(samples, corners.slice(first, first + 3));
  }
  const rgba = new Uint8Array(SIZE * SIZE * 4);
  const within = upTo(FINENESS ** 2).map((i) => Math.floor(i / FINENESS) * SIDE + (i % FINENESS));
  for (let pixel = 0; pixel < SIZE * SIZE; pixel++) {
    const first = (Math.floor(pixel / SIZE) * SIDE + (pixel % SIZE)) * FINENESS;
    const covered = within.map((step) => (first + step) * 4).filter((at) => samples[at + 3] > 0);
    if (covered.length === 0) continue;
    const mean = (channel: number): number =>
      covered.reduce((sum, at) => sum + samples[at + channel], 0) / covered.length;
    rgba.set([mean(0), mean(1), mean(2), (255 * covered.length) / within.length], pixel * 4);
  }
  return finish(encodePng({ width: SIZE, height: SIZE, rgba }));
}
