import { sampleColor } from '@sculpt/core/editing/strokes/sample-color';
import { useRef } from 'react';

import { chooseColor, useBrushes } from '../../store/brushes';
import { getEditor } from '../../store/open-project';
import { sceneOf } from '../brush/stroke-driver';
import { useShortcut } from '../shortcuts/use-shortcut';
import { useViewportTool } from '../viewport/hooks';
import type { PointerSample } from '../viewport/tool';

export function toggleEyedropper(): void {
  useBrushes.setState(({ eyedropper }) => ({ eyedropper: !eyedropper }));
}

/** While it is on, the colour follows the finger over any mesh, and lifting keeps it. Says whether it is on. */
export function useEyedropper(objectId: string): boolean {
  const isOn = useBrushes((state) => state.eyedropper);
  const before = useRef(useBrushes.getState().color);
  const sample = ({ point }: PointerSample): boolean => {
    const color = sampleColor(getEditor(), sceneOf(objectId), point);
    if (color) useBrushes.setState({ color });
    return color !== null;
  };
  useShortcut('eyedropper', toggleEyedropper);
  useViewportTool(
    isOn
      ? {
          press: (first) => {
            before.current = useBrushes.getState().color;
            return sample(first);
          },
          move: sample,
          release: () => chooseColor(useBrushes.getState().color),
          cancel: () => useBrushes.setState({ color: before.current }),
        }
      : null,
  );
  return isOn;
}
