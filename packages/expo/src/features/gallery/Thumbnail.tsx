import { pngAddress } from '@sculpt/core/formats/data-address';
import { Image } from 'expo-image';
import Box from 'lucide-react-native/icons/box';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Icon, type IconShape } from '../../components/Icon';

interface ThumbnailProps {
  png: Uint8Array | null;
  /** Shown where there is no picture. */
  icon?: IconShape;
  className: string;
}

export function Thumbnail({ png, icon = Box, className }: ThumbnailProps): ReactElement {
  const source = useMemo(() => png && { uri: pngAddress(png) }, [png]);
  return (
    <View className={`aspect-square items-center justify-center ${className}`}>
      {source ? (
        <Image
          source={source}
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit="contain"
          style={{ width: '100%', height: '100%' }}
        />
      ) : (
        <Icon icon={icon} size={40} tone="muted" />
      )}
    </View>
  );
}
