import type { HandleKind } from '@sculpt/core/handles/motion';
import { create } from 'zustand';

/** One choice for every mode that has handles. */
export const useHandleKind = create<{ kind: HandleKind }>(() => ({ kind: 'move' }));

export function setHandleKind(kind: HandleKind): void {
  useHandleKind.setState({ kind });
}
