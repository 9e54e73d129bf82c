import type { ReactElement } from 'react';

import { Badge } from './Badge';
import { Icon, type IconShape } from './Icon';
import { Surface } from './Surface';
import { CONTROL_TEXT_GROWTH, Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** What it shows, where that is shorter than its name: "X" for "Symmetry X". */
  text?: string;
  /** Needed where `text` is no part of the name. */
  hint?: string;
  onPress: () => void;
  icon?: IconShape;
  selected?: boolean;
  disabled?: boolean;
  badge?: string;
  className?: string;
}

export function Chip({ text, icon, badge, ...control }: ChipProps): ReactElement {
  const { label, selected, disabled } = control;
  const tone = disabled ? 'muted' : 'plain';
  return (
    <Touchable hint={badge} {...control}>
      {(pressed) => (
        <Surface
          radius="pill"
          fill={selected ? 'accent' : 'surface'}
          pressed={pressed}
          disabled={disabled}
          className="h-target min-w-target flex-row items-center justify-center gap-1.5 px-3"
        >
          {icon ? <Icon icon={icon} size={18} tone={tone} /> : null}
          <Text tone={tone} numberOfLines={1} maxFontSizeMultiplier={CONTROL_TEXT_GROWTH} className="shrink">
            {text ?? label}
          </Text>
          {badge ? <Badge label={badge} /> : null}
        </Surface>
      )}
    </Touchable>
  );
}
