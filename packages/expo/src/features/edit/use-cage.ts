import { runJob } from '@sculpt/core/jobs/run-job';
import { findEdges } from '@sculpt/core/mesh/edges';
import { type Mesh, vertexCount } from '@sculpt/core/mesh/mesh';
import { useEffect, useState } from 'react';

import { showFailure } from '../../store/dialogs';
import { jobClock } from '../../store/jobs';
import { useOpenProject } from '../../store/open-project';
import { Cage } from '../../three/cage';
import { useBeforeDraw, useViewportOverlay } from '../viewport/hooks';
import { viewport } from '../viewport/viewport';
import { getSubject, useEdit } from './edit-store';
import { useTool } from './tool-store';

/** The edges of a larger mesh are listed in slices, and its cage appears a moment later. */
const MOST_LISTED_AT_ONCE = 40_000;

const listings = new WeakMap<Mesh['corners'], { isDone: boolean }>();

function hasEdges(mesh: Mesh): boolean {
  if (vertexCount(mesh) <= MOST_LISTED_AT_ONCE) return true;
  const known = listings.get(mesh.corners);
  if (known) return known.isDone;
  const listing = { isDone: false };
  listings.set(mesh.corners, listing);
  runJob(findEdges(mesh), { clock: jobClock }).then(() => {
    listing.isDone = true;
    viewport.requestDraw();
  }, showFailure);
  return false;
}

/** Draws the selected mesh's cage while the caller is mounted. */
export function useCage(): void {
  const [cage] = useState(() => new Cage());
  const editor = useOpenProject((state) => state.editor);
  useViewportOverlay(cage.group, { onTop: true });
  useEffect(() => () => cage.dispose(), [cage]);
  useEffect(() => useEdit.subscribe(() => viewport.requestDraw()), []);
  useEffect(() => useTool.subscribe(() => viewport.requestDraw()), []);
  useEffect(
    () =>
      editor?.subscribe((change) => {
        const isShape = change.kind === 'vertices' && change.target.array === 'positions';
        if (isShape && change.target.objectId === getSubject()?.objectId) cage.noteMove(change.ranges);
      }),
    [cage, editor],
  );
  useBeforeDraw(() => {
    const subject = getSubject();
    if (!subject || !hasEdges(subject.mesh)) return cage.hide();
    // A bevel's faces are narrow, and marking them would hide the profile that is being adjusted.
    cage.show(
      { ...subject, view: viewport.view() },
      useTool.getState().id === 'bevel' ? null : subject.selection,
    );
  });
}
