import { createComposite, recomposite, type Composite } from '../layers/composite';
import type { PaintLayer } from '../layers/layer';
import type { Surface } from '../layers/surface';
import type { VertexRanges } from '../mesh/mesh';
import { backdropOf } from './backdrop';
import type { ImageReader } from './material';
import type { Project } from './project';

const composites = new WeakMap<readonly PaintLayer[], Composite>();

/**
 * A surface's layers, flattened for drawing. It is a new object when the layer list or the backdrop has changed.
 * Whatever writes to a layer in place keeps it up to date.
 */
export function compositeOf(project: Project, surface: Surface, readImage: ImageReader): Composite {
  const backdrop = backdropOf(project, surface, readImage);
  let composite = composites.get(surface.layers);
  if (composite?.backdrop !== backdrop) {
    composite = createComposite(surface.layers, backdrop);
    composites.set(surface.layers, composite);
  }
  return composite;
}

export function repaint(
  project: Project,
  surface: Surface,
  ranges: VertexRanges,
  readImage: ImageReader,
): void {
  const composite = compositeOf(project, surface, readImage);
  for (let i = 0; i < ranges.length; i += 2) recomposite(composite, surface.layers, ranges[i], ranges[i + 1]);
}

/** Stands a quicker picture in for the flattening of a layer list that is only being previewed. */
export function presetComposite(layers: readonly PaintLayer[], composite: Composite): void {
  composites.set(layers, composite);
}
