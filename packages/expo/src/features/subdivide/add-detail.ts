import { subdivideObject } from '@sculpt/core/editing/subdivide-edit';

import { applySlowEdit } from '../../store/slow-edit';

/** Subdivides `levels` times, keeping the shape, as one undo step. Says whether it was done. */
export function addDetail(objectId: string, levels: number): Promise<boolean> {
  return applySlowEdit('Add detail', objectId, subdivideObject(objectId, 'flat', levels));
}
