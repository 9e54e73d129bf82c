import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLayout } from '../src/components/use-layout';
import { Gallery } from '../src/features/gallery/Gallery';

export function GalleryScreen(): ReactElement {
  const { top, left, right } = useLayout().insets;
  return (
    <View role="main" className="flex-1" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <Gallery />
    </View>
  );
}
