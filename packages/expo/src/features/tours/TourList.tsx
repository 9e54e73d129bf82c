import type { ReactElement } from 'react';

import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useSettings } from '../../store/settings';
import { MODELING_TOUR } from './modeling-tour';
import { PAINT_TOUR } from './paint-tour';
import { startTour } from './tour-store';

export function TourList(): ReactElement {
  const seen = useSettings((settings) => settings.toursSeen);
  return (
    <Section title="Tours">
      {[MODELING_TOUR, PAINT_TOUR].map((tour) => (
        <Row
          key={tour.id}
          label={tour.name}
          detail={tour.summary}
          icon={tour.icon}
          badge={seen.includes(tour.id) ? 'Done' : undefined}
          onPress={() => void startTour(tour)}
        />
      ))}
    </Section>
  );
}
