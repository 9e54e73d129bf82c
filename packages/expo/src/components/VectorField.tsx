import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldLabel } from './FieldLabel';
import type { NumberRules } from './number-text';
import { NumberField } from './NumberField';

const AXES = ['X', 'Y', 'Z'];

interface VectorFieldProps extends NumberRules {
  label: string;
  value: ArrayLike<number>;
  onCommit: (value: [number, number, number]) => void;
  disabled?: boolean;
  className?: string;
}

/** Three number fields, named "Position X" and so on. */
export function VectorField({ label, value, onCommit, className, ...rules }: VectorFieldProps): ReactElement {
  const commitAxis = (axis: number, component: number): void => {
    const vector: [number, number, number] = [value[0], value[1], value[2]];
    vector[axis] = component;
    onCommit(vector);
  };
  return (
    <View className={className}>
      <FieldLabel label={label} />
      <View className="flex-row gap-2">
        {AXES.map((name, axis) => (
          <NumberField
            key={name}
            {...rules}
            label={`${label} ${name}`}
            prefix={name}
            value={value[axis]}
            onCommit={(component) => commitAxis(axis, component)}
            className="flex-1"
          />
        ))}
      </View>
    </View>
  );
}
