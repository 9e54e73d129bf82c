import { flatten } from '../../layers/composite';
import type { Surface } from '../../layers/surface';
import type { Rgb } from '../../math/color';
import type { Vec2 } from '../../math/vector';
import type { View } from '../../math/view';
import { meshObjects } from '../../project/access';
import { slotLooks, writeBackdrop } from '../../project/backdrop';
import type { ImageReader } from '../../project/material';
import type { Project } from '../../project/project';
import type { ProjectEditor } from '../editor';
import { aimAt, hitAt, type Hit } from './aim';

/** The eyedropper: the unlit colour of the nearest visible object under a screen point, or null where there is none. */
export function sampleColor(
  editor: ProjectEditor,
  scene: { view: View; frame: number },
  point: Vec2,
): Rgb | null {
  const { project, readImage } = editor;
  let nearest: { surface: Surface; hit: Hit } | null = null;
  for (const { id, surface, visible } of meshObjects(project)) {
    const hit = visible ? hitAt(aimAt(project, { ...scene, objectId: id }), point) : null;
    if (hit && hit.distance < (nearest?.hit.distance ?? Infinity)) nearest = { surface, hit };
  }
  return nearest && colorAt(project, nearest.surface, nearest.hit, readImage);
}

/** Lays each corner's paint over the backdrop at the hit itself, so that a texture's detail is kept. */
function colorAt(
  project: Project,
  surface: Surface,
  { face, corners, weights }: Hit,
  readImage: ImageReader,
): Rgb {
  const { uvs, tints, slots } = surface.mesh;
  const blended = (valueAt: (corner: number, side: number) => number): number =>
    corners.reduce((sum, corner, side) => sum + valueAt(corner, side) * weights[side], 0);
  const [u, v] = [0, 1].map((axis) => (uvs ? blended((corner) => uvs[corner * 2 + axis]) : 0));
  const tint =
    tints && [0, 1, 2].map((channel) => Math.round(blended((corner) => tints[corner * 4 + channel])));
  const colors = new Uint8Array(4);
  writeBackdrop(colors, 0, slotLooks(project, surface, readImage)[slots ? slots[face] : 0], u, v, tint, 0);
  const painted = corners.map((corner) => {
    const vertex = surface.mesh.corners[corner];
    const layers = surface.layers.map((layer) => ({
      ...layer,
      colors: layer.colors.slice(vertex * 4, vertex * 4 + 4),
      mask: layer.mask && { ...layer.mask, values: layer.mask.values.slice(vertex, vertex + 1) },
    }));
    return flatten(layers, { colors, varies: false });
  });
  const [r, g, b] = [0, 1, 2].map((channel) => Math.round(blended((_, side) => painted[side][channel])));
  return [r, g, b];
}
