import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from './Badge';
import { Icon, type IconShape } from './Icon';
import { Surface } from './Surface';
import type { Tone } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconShape;
  onPress: () => void;
  selected?: boolean;
  disabled?: boolean;
  /** Without outline or shadow, for use inside a row, a card or another control. */
  flat?: boolean;
  tone?: Tone;
  /** A short word, over the button's lower edge. */
  badge?: string;
  className?: string;
}

const SHAPE = 'items-center justify-center rounded-pill';

export function IconButton({ icon, flat = false, tone, badge, ...control }: IconButtonProps): ReactElement {
  const { selected, disabled } = control;
  const glyph = (
    <View className={disabled ? 'opacity-30' : 'opacity-100'}>
      <Icon icon={icon} tone={tone} />
    </View>
  );
  return (
    <Touchable {...control} hint={badge}>
      {(pressed) =>
        flat ? (
          <View className={`m-1 size-9 ${SHAPE} ${pressed ? 'bg-outline/15' : selected ? 'bg-accent' : ''}`}>
            {glyph}
          </View>
        ) : (
          <Surface
            radius="pill"
            fill={selected ? 'accent' : 'surface'}
            pressed={pressed}
            disabled={disabled}
            className={`size-target ${SHAPE}`}
          >
            {glyph}
            {badge ? (
              <View className="absolute -inset-x-1 -bottom-2">
                <Badge label={badge} />
              </View>
            ) : null}
          </Surface>
        )
      }
    </Touchable>
  );
}
