import type { Symmetry } from '@sculpt/core/brush/settings';
import { looksSymmetric } from '@sculpt/core/brush/symmetric';
import type { PaintLayer } from '@sculpt/core/layers/layer';
import { findById } from '@sculpt/core/project/access';
import type { MeshObject } from '@sculpt/core/project/project';
import { create } from 'zustand';

import { useOpenProject } from './open-project';

export type MaskPaint = 'hide' | 'reveal';

/** How the user is working on one mesh. It lasts while the project is open, and is no part of it. */
interface MeshChoices {
  symmetry?: Symmetry;
  layerId?: string;
  /** Set while brushes paint that layer's mask. */
  maskPaint?: MaskPaint | null;
  /** Offers that the user has turned down. */
  keepsCoarse?: boolean;
  editsSource?: boolean;
}

export interface PaintTarget {
  layer: PaintLayer;
  maskPaint: MaskPaint | null;
}

const NONE: MeshChoices = {};

const useAllChoices = create<Partial<Record<string, MeshChoices>>>(() => ({}));

useOpenProject.subscribe(({ editor }, before) => {
  if (editor !== before.editor) useAllChoices.setState({}, true);
});

export function useMeshChoices(objectId: string): MeshChoices {
  return useAllChoices((all) => all[objectId] ?? NONE);
}

export function chooseForMesh(objectId: string, change: MeshChoices): void {
  useAllChoices.setState((all) => ({ [objectId]: { ...all[objectId], ...change } }));
}

/** X starts on for a mesh that is symmetric, as every new shape is. */
export function startSymmetry({ id, surface }: MeshObject): void {
  if (!useAllChoices.getState()[id]?.symmetry)
    chooseForMesh(id, { symmetry: [looksSymmetric(surface.mesh), false, false] });
}

export function usePaintTarget(object: MeshObject): PaintTarget {
  return paintTargetOf(object, useMeshChoices(object.id));
}

export function getPaintTarget(object: MeshObject): PaintTarget {
  return paintTargetOf(object, useAllChoices.getState()[object.id] ?? NONE);
}

/** The top layer stands in for one that was never chosen, or is gone. */
function paintTargetOf({ surface: { layers } }: MeshObject, choices: MeshChoices): PaintTarget {
  const { layerId = null, maskPaint = null } = choices;
  const chosen = findById(layers, layerId);
  return { layer: chosen ?? layers[layers.length - 1], maskPaint: chosen?.mask ? maskPaint : null };
}

export function chooseLayer(objectId: string, layerId: string, maskPaint: MaskPaint | null = null): void {
  chooseForMesh(objectId, { layerId, maskPaint });
}
