import type { IconShape } from './Icon';

/** One of the choices of a `Segmented` or a `Menu`. */
export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconShape;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
  className?: string;
}
