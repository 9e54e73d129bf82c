import type { ReactElement } from 'react';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { goToTab } from '../../lib/navigation';

const WORDS = 'First time? Take a tour';

export function TourOffer(): ReactElement {
  return (
    <Touchable label={WORDS} onPress={() => goToTab('Help')} className="min-h-target justify-center">
      {(pressed) => (
        <Text tone={pressed ? 'plain' : 'muted'} className="text-center underline">
          {WORDS}
        </Text>
      )}
    </Touchable>
  );
}
