import type { ViewStyle } from 'react-native';

import { colors, radii, spacing } from '../lib/theme';
import type { Layout } from './use-layout';

export type DockSide = 'left' | 'right';

export interface SheetPlacement {
  docked: boolean;
  /** Places the panel in the window. */
  area: ViewStyle;
  panel: ViewStyle;
}

const MAX_WIDTH = 560;
const DOCKED_WIDTH = 360;
export const LIVE_SHARE = 0.48;
/** A docked sheet leaves this much to the bars above and below it, where the window is tall enough. */
const BARS = { top: 64, bottom: 150, fromHeight: 600 };

const PANEL: ViewStyle = {
  flexShrink: 1,
  backgroundColor: colors.surface,
  boxShadow: `0 0 28px ${colors.outline}33`,
};

export function placeSheet(layout: Layout, live: boolean, side: DockSide): SheetPlacement {
  const { width, height, insets } = layout;
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };

  if (live && (layout.wide || layout.landscape)) {
    const roomy = height >= BARS.fromHeight;
    return {
      docked: true,
      area: {
        ...sides,
        alignItems: side === 'left' ? 'flex-start' : 'flex-end',
        paddingTop: insets.top + (roomy ? BARS.top : 0),
        paddingBottom: insets.bottom + (roomy ? BARS.bottom : 0),
      },
      panel: {
        ...PANEL,
        width: Math.min(DOCKED_WIDTH, width * LIVE_SHARE),
        margin: spacing.row,
        borderRadius: radii.sheet,
      },
    };
  }
  return {
    docked: false,
    area: {
      ...sides,
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingTop: insets.top + spacing.gutter,
    },
    panel: {
      ...PANEL,
      width: '100%',
      maxWidth: MAX_WIDTH,
      maxHeight: live ? height * LIVE_SHARE : undefined,
      paddingBottom: insets.bottom,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
    },
  };
}
