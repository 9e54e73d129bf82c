import type { VertexRanges } from '../mesh/mesh';
import { getMeshObject } from '../project/access';
import type { ImageReader } from '../project/material';
import { repaint } from '../project/paint';
import type { Project } from '../project/project';
import { refreshMesh } from '../spatial/prepare';
import type { VertexTarget } from './vertex-target';

/**
 * Brings what is derived from an array up to date after `ranges` of it were written without a brush, as by undo.
 * Returns the ranges to draw again.
 */
export function refreshDerived(
  project: Project,
  target: VertexTarget,
  ranges: VertexRanges,
  readImage: ImageReader,
): VertexRanges {
  const { surface } = getMeshObject(project, target.objectId);
  if (target.array === 'positions') return refreshMesh(surface.mesh, ranges);
  if ('layerId' in target) repaint(project, surface, ranges, readImage);
  return ranges;
}
