import { create } from 'zustand';

/** The height of a panel that a mode lays over the bottom of the viewport, such as the timeline. */
export const useCovered = create<{ height: number }>(() => ({ height: 0 }));
