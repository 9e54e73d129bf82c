import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { Section } from '../../components/Section';
import { Text } from '../../components/Text';

export function About(): ReactElement {
  const app = Constants.expoConfig;
  return (
    <Section title="About">
      <Text>Your projects stay on this device. The app needs no account and collects no data.</Text>
      <Text variant="caption" tone="muted">
        {app?.name}, version {app?.version}
      </Text>
    </Section>
  );
}
