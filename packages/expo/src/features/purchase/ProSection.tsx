import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { openPurchaseSheet, useHasPro } from './gate';

const FEATURES = 'Booleans, voxel remesh, and MP4, GLB and USDZ export.';

export function ProSection(): ReactElement {
  return (
    <Section title="Pro">
      {useHasPro() ? (
        <Row label="You have Pro" detail={FEATURES} icon={BadgeCheck} />
      ) : (
        <Row label="Buy or restore Pro" detail={FEATURES} icon={Sparkles} onPress={openPurchaseSheet} />
      )}
    </Section>
  );
}
