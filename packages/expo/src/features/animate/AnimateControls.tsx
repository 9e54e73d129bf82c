import { type Curve, liveliestCurve } from '@sculpt/core/animation/graph';
import List from 'lucide-react-native/icons/list';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Spline from 'lucide-react-native/icons/spline';
import Timer from 'lucide-react-native/icons/timer';
import Video from 'lucide-react-native/icons/video';
import { type ReactElement, useEffect, useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { useTabShown } from '../../lib/navigation';
import { getSelectedObject, selectObject, useWorkspace } from '../../store/workspace';
import { Dock } from '../editor/Dock';
import { Toolbar } from '../editor/Toolbar';
import { HandleKinds } from '../handles/HandleKinds';
import { Outliner } from '../objects/Outliner';
import { PanelButton } from '../objects/PanelButton';
import { useObjectHandles } from '../objects/posing';
import { Properties } from '../objects/Properties';
import { useShortcut } from '../shortcuts/use-shortcut';
import { useViewportTool } from '../viewport/hooks';
import { viewport } from '../viewport/viewport';
import { Cameras } from './Cameras';
import { CurveChoice } from './CurveChoice';
import { DeleteKeyButton, KeyButtons } from './KeyButtons';
import { pause, scrubTo, togglePlayback, usePlayback } from './playback';
import { Timeline } from './Timeline';
import { Timing } from './Timing';

export function AnimateControls(): ReactElement {
  /** Null while the curve editor is closed. */
  const [curve, setCurve] = useState<Curve | null>(null);
  const { isPlaying } = usePlayback();
  const isShown = useTabShown();
  const toggleCurves = (): void =>
    setCurve(curve ? null : liveliestCurve(getSelectedObject()?.keyframes ?? []));
  const step = (frames: number): void => scrubTo(useWorkspace.getState().frame + frames);

  useEffect(() => (isShown ? pause : undefined), [isShown]);
  useViewportTool({ tap: ({ point }) => selectObject(viewport.pick(point)?.objectId ?? null) });
  useObjectHandles(!isPlaying);
  useShortcut('playPause', togglePlayback);
  useShortcut('previousFrame', () => step(-1));
  useShortcut('nextFrame', () => step(1));

  return (
    <>
      <Toolbar>
        <PanelButton label="Outliner" icon={List}>
          <Outliner />
        </PanelButton>
        <PanelButton label="Properties" icon={SlidersHorizontal}>
          <Properties />
        </PanelButton>
        <PanelButton label="Cameras" icon={Video}>
          <Cameras />
        </PanelButton>
        <PanelButton label="Frame rate and range" icon={Timer}>
          <Timing />
        </PanelButton>
      </Toolbar>
      <Dock
        above={<Timeline curve={curve} />}
        tools={
          <>
            <HandleKinds iconsOnly />
            <IconButton label="Curve editor" icon={Spline} selected={curve !== null} onPress={toggleCurves} />
            <DeleteKeyButton channel={curve?.channel} />
          </>
        }
      >
        {curve ? <CurveChoice curve={curve} onChange={setCurve} /> : <KeyButtons />}
      </Dock>
    </>
  );
}
