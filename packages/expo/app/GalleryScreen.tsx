import Box from 'lucide-react-native/icons/box';
import type { ReactElement } from 'react';

import { EmptyState } from '../src/components/EmptyState';

export function GalleryScreen(): ReactElement {
  return <EmptyState icon={Box} title="No projects yet" />;
}
