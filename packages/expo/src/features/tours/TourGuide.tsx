import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { useSheets } from '../../components/sheet-store';
import { Surface } from '../../components/Surface';
import { CONTROL_TEXT_GROWTH, Text } from '../../components/Text';
import { useLayout } from '../../components/use-layout';
import { useOpenProject } from '../../store/open-project';
import { useSettings } from '../../store/settings';
import { useSaving } from '../saving/session';
import { placeCard } from './card-placement';
import { Pointer } from './Pointer';
import { leaveTour, reviewTour, type Run, useTour } from './tour-store';
import { useTarget } from './use-target';

/** The camera and the paint change outside any store, so the tour looks for itself this often. */
const REVIEW_MS = 150;

/** The running tour, over the Editor and its sheets. */
export function TourGuide(): ReactElement | null {
  const run = useTour((state) => state.run);
  const openId = useOpenProject(({ editor, project }) => (editor ? project.id : null));
  return run?.projectId === openId ? <Guide run={run} /> : null;
}

function Guide({ run: { tour, done, cue } }: { run: Run }): ReactElement {
  const layout = useLayout();
  const leftHanded = useSettings((settings) => settings.leftHanded);
  const sheetWidth = useSheets(
    (sheets) => sheets.filter(({ content, leaving }) => content.live && !leaving).at(-1)?.size?.width ?? 0,
  );
  const saveFailed = useSaving(({ state }) => state.kind === 'failed');
  const target = useTarget(cue);
  const text = cue?.text ?? tour.farewell;

  useEffect(() => {
    const timer = setInterval(reviewTour, REVIEW_MS);
    return () => clearInterval(timer);
  }, []);
  // A browser announces the live region instead.
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);

  const place = placeCard(layout, {
    leftHanded,
    saveFailed,
    sheetWidth,
    target: cue?.control ? target : undefined,
  });
  return (
    <>
      {target ? <Pointer place={target} /> : null}
      <Surface
        role="region"
        aria-label={tour.name}
        fill={cue ? 'custard' : 'seafoam'}
        style={{ position: 'absolute', ...place }}
        className="flex-row items-start pl-3"
      >
        <View aria-live="polite" className="flex-1 py-1.5">
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={CONTROL_TEXT_GROWTH}>
            {cue ? `Step ${done + 1} of ${tour.steps.length}` : 'Tour complete'}
          </Text>
          <Text maxFontSizeMultiplier={CONTROL_TEXT_GROWTH}>{text}</Text>
        </View>
        <IconButton
          flat
          label={cue ? 'Leave the tour' : 'Finish the tour'}
          icon={cue ? X : Check}
          onPress={leaveTour}
        />
      </Surface>
    </>
  );
}
