import { type ReactElement, useEffect } from 'react';
import { type KeyboardTypeOptions, Platform } from 'react-native';

import { formatNumber, type NumberRules, readNumber } from './number-text';
import { type FieldProps, TextField } from './TextField';
import { useTypedValue } from './use-typed-value';

interface NumberFieldProps extends FieldProps, NumberRules {
  value: number;
  onCommit: (value: number) => void;
  /** Told while the field shows text that it refused, for a form that must not go on with the old value. */
  onRefusal?: (isRefused: boolean) => void;
}

function keypadFor({ min = -Infinity, integer }: NumberRules): KeyboardTypeOptions {
  if (min >= 0) return integer ? 'number-pad' : 'decimal-pad';
  // Only Android's number pad has a minus sign.
  return Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';
}

export function NumberField({
  value,
  onCommit,
  onRefusal,
  min,
  max,
  integer,
  ...field
}: NumberFieldProps): ReactElement {
  const rules = { min, max, integer, unit: field.unit };
  const typed = useTypedValue(formatNumber(value), (text) => readNumber(text, rules), onCommit);
  const isRefused = typed.error !== undefined;
  useEffect(() => {
    if (!isRefused) return;
    onRefusal?.(true);
    return () => onRefusal?.(false);
  }, [isRefused, onRefusal]);
  return <TextField {...field} {...typed} keyboardType={keypadFor(rules)} />;
}
