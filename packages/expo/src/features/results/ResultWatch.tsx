import type { ReactElement } from 'react';

import { isBrushMode, useWorkspace } from '../../store/workspace';
import { useResultKeeper } from './stale-results';
import { StaleNotice } from './StaleNotice';

/** Keeps the open project's Boolean and Remesh results up to date, and says over the viewport when one is not. */
export function ResultWatch(): ReactElement {
  useResultKeeper();
  // Under a brush an object shows its source.
  const brushedId = useWorkspace(({ mode, selectedId }) => (isBrushMode(mode) ? selectedId : null));
  return <StaleNotice exceptId={brushedId} className="mt-2 w-full max-w-sm self-center px-row" />;
}
