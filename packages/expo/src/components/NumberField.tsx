import type { ReactElement } from 'react';
import { type KeyboardTypeOptions, Platform } from 'react-native';

import { formatNumber, type NumberRules, readNumber } from './number-text';
import { type FieldProps, TextField } from './TextField';
import { useTypedValue } from './use-typed-value';

interface NumberFieldProps extends FieldProps, NumberRules {
  value: number;
  onCommit: (value: number) => void;
}

function keypadFor({ min = -Infinity, integer }: NumberRules): KeyboardTypeOptions {
  if (min >= 0) return integer ? 'number-pad' : 'decimal-pad';
  // Only Android's number pad has a minus sign.
  return Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';
}

export function NumberField({
  value,
  onCommit,
  min,
  max,
  integer,
  ...field
}: NumberFieldProps): ReactElement {
  const rules = { min, max, integer, unit: field.unit };
  const typed = useTypedValue(formatNumber(value), (text) => readNumber(text, rules), onCommit);
  return <TextField {...field} {...typed} keyboardType={keypadFor(rules)} />;
}
