import { useWindowDimensions } from 'react-native';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

const WIDE_FROM = 700;

export interface Layout {
  width: number;
  height: number;
  /** A tablet, or a large phone on its side. */
  wide: boolean;
  landscape: boolean;
  insets: EdgeInsets;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return { width, height, wide: width >= WIDE_FROM, landscape: width > height, insets: useSafeAreaInsets() };
}
