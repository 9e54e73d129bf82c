import { useEffect } from 'react';
import type { Object3D } from 'three';

import { useLatest } from '../../components/use-latest';
import type { ViewportTool } from './tool';
import { viewport } from './viewport';

/** Installs a tool while the caller is mounted. It may be a new object on every render. */
export function useViewportTool(tool: ViewportTool | null): void {
  const latest = useLatest(tool);
  useEffect(
    () =>
      viewport.tools.install({
        press: (sample) => latest.current?.press?.(sample) ?? false,
        move: (sample) => latest.current?.move?.(sample),
        release: (sample) => latest.current?.release?.(sample),
        cancel: () => latest.current?.cancel?.(),
        tap: (sample) => latest.current?.tap?.(sample),
        hover: (sample) => latest.current?.hover?.(sample),
      }),
    [latest],
  );
}

/** Runs before each frame, while the caller is mounted: the place to size handles, or to catch a stroke up. */
export function useBeforeDraw(callback: () => void): void {
  const latest = useLatest(callback);
  useEffect(() => viewport.onBeforeDraw(() => latest.current()), [latest]);
}

/** See `viewport.addOverlay`. */
export function useViewportOverlay(object: Object3D | null, { onTop = false } = {}): void {
  useEffect(() => (object ? viewport.addOverlay(object, { onTop }) : undefined), [object, onTop]);
}
