import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { TONES, type Tone } from './Text';

export type IconShape = LucideIcon;

interface IconProps {
  icon: IconShape;
  size?: number;
  tone?: Tone;
}

export function Icon({ icon: Shape, size = 20, tone = 'plain' }: IconProps): ReactElement {
  return <Shape aria-hidden size={size} color={TONES[tone]} strokeWidth={2.25} style={{ flexShrink: 0 }} />;
}
