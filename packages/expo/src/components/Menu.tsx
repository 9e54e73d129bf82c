import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useId, useState } from 'react';
import { View } from 'react-native';

import { FieldLabel } from './FieldLabel';
import { Icon } from './Icon';
import type { ChoiceProps } from './option';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Surface } from './Surface';
import { CONTROL_TEXT_GROWTH, Text } from './Text';
import { Touchable } from './Touchable';

interface MenuProps<Value> extends ChoiceProps<Value> {
  /** Without the label above it. */
  compact?: boolean;
}

/** A button that shows the current choice and opens a sheet of the others. */
export function Menu<Value>({
  label,
  options,
  value,
  onChange,
  compact = false,
  disabled,
  className,
}: MenuProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const listId = useId();
  const chosen = options.find((option) => option.value === value);
  const tone = disabled ? 'muted' : 'plain';
  return (
    <View className={className}>
      {compact ? null : <FieldLabel label={label} />}
      <Touchable
        role="combobox"
        aria-controls={open ? listId : undefined}
        label={label}
        accessibilityValue={{ text: chosen?.label }}
        aria-expanded={open}
        disabled={disabled}
        onPress={() => setOpen(true)}
      >
        {(pressed) => (
          <Surface
            radius="pill"
            pressed={pressed}
            disabled={disabled}
            className="h-target flex-row items-center gap-1.5 pl-3.5 pr-2.5"
          >
            {chosen?.icon ? <Icon icon={chosen.icon} size={18} tone={tone} /> : null}
            <Text
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={CONTROL_TEXT_GROWTH}
              className="mr-auto shrink"
            >
              {chosen?.label ?? 'Choose'}
            </Text>
            <Icon icon={ChevronDown} size={18} tone={tone} />
          </Surface>
        )}
      </Touchable>
      <Sheet title={label} open={open} onClose={() => setOpen(false)}>
        <View id={listId} role="radiogroup" aria-label={label} className="gap-1.5">
          {options.map((option, index) => (
            <Row
              key={index}
              role="radio"
              label={option.label}
              icon={option.icon}
              selected={option === chosen}
              trailing={
                option === chosen ? (
                  <View className="pr-3.5">
                    <Icon icon={Check} />
                  </View>
                ) : null
              }
              onPress={() => {
                setOpen(false);
                if (option !== chosen) onChange(option.value);
              }}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}
