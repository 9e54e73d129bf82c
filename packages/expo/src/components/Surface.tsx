import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { type ColorName, colors, radii } from '../lib/theme';

const RAISED: ViewStyle = { boxShadow: `2px 2px 0 ${colors.outline}` };
const SUNK: ViewStyle = { transform: [{ translateX: 2 }, { translateY: 2 }] };

interface SurfaceProps extends ViewProps {
  fill?: ColorName;
  radius?: keyof typeof radii;
  /** Moves the face onto its shadow. */
  pressed?: boolean;
  /** Greys the outline and drops the shadow. */
  disabled?: boolean;
}

/** An outlined face over a hard shadow. */
export function Surface({
  fill = 'surface',
  radius = 'card',
  pressed = false,
  disabled = false,
  style,
  ...rest
}: SurfaceProps): ReactElement {
  const face: ViewStyle = {
    borderWidth: 2,
    borderRadius: radii[radius],
    borderColor: disabled ? colors.hairline : colors.outline,
    backgroundColor: disabled ? colors.well : colors[fill],
  };
  const depth = pressed ? SUNK : RAISED;
  return <View style={[face, disabled ? null : depth, style]} {...rest} />;
}
