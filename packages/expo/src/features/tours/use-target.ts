import { lerp } from '@sculpt/core/math/vector';
import { toScreen } from '@sculpt/core/math/view';
import { useEffect, useState } from 'react';
import type { LayoutRectangle } from 'react-native';
import { shallow } from 'zustand/shallow';

import { measureControl, revealControl } from '../../components/control-registry';
import { viewport } from '../viewport/viewport';
import type { Cue } from './tour';

const LOOK_MS = 100;
const FINGERTIP = 36;

async function middleOfModel(): Promise<LayoutRectangle | undefined> {
  const area = await measureControl('Viewport');
  if (!area || !viewport.isShowing) return undefined;
  const { min, max } = viewport.bounds();
  const [x, y] = toScreen(viewport.view(), lerp(min, max, 0.5));
  if (!Number.isFinite(x + y)) return undefined;
  const [left, top] = [area.x + x, area.y + y].map((middle) => Math.round(middle - FINGERTIP / 2));
  return { x: left, y: top, width: FINGERTIP, height: FINGERTIP };
}

/** Where in the window a cue points, while that is in view and at rest. It scrolls there the first time. */
export function useTarget(cue: Cue | null): LayoutRectangle | undefined {
  const [found, setFound] = useState<{ cue: Cue; place: LayoutRectangle } | null>(null);
  useEffect(() => {
    if (!cue) return undefined;
    const { control, group } = cue;
    let last: LayoutRectangle | undefined;
    let wasSeen = false;
    const look = async (): Promise<void> => {
      const place = await (control ? measureControl(control, group) : middleOfModel());
      const next = place && shallow(place, last) ? { cue, place } : null;
      setFound((old) => (old?.cue === next?.cue && shallow(old?.place, next?.place) ? old : next));
      last = place;
      wasSeen ||= next !== null;
      if (control && !wasSeen) await revealControl(control, group);
    };
    // Nothing announces that a sheet has slid, a row has scrolled or the phone has turned.
    const timer = setInterval(() => void look(), LOOK_MS);
    return () => clearInterval(timer);
  }, [cue]);
  return found?.cue === cue ? found?.place : undefined;
}
