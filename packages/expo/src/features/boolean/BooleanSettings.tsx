import { changeObject } from '@sculpt/core/editing/object-edits';
import type { SlowEdit } from '@sculpt/core/editing/slow-edit';
import { setOperand, setOperation } from '@sculpt/core/editing/solid-edits';
import type { BooleanModifier } from '@sculpt/core/modeling/modifiers/modifier';
import { MODIFIER_NAMES } from '@sculpt/core/modeling/modifiers/settings';
import { findById, meshObjects } from '@sculpt/core/project/access';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Menu } from '../../components/Menu';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { applyEdit, useProject } from '../../store/open-project';
import { applySlowEdit } from '../../store/slow-edit';
import type { SettingsProps } from '../modifiers/ModifierSettings';
import { requirePro } from '../purchase/gate';

const OPERATIONS = [
  { value: 'combine', label: 'Combine' },
  { value: 'cut', label: 'Cut' },
  { value: 'intersect', label: 'Intersect' },
] as const;

export function booleanSummary({ operation, operandId }: BooleanModifier): string {
  return (operandId && OPERATIONS.find(({ value }) => value === operation)?.label) || 'Needs another object';
}

export function BooleanSettings({ object, modifier }: SettingsProps<BooleanModifier>): ReactElement {
  const others = useProject((project) => meshObjects(project).filter(({ id }) => id !== object.id));
  const operand = findById(others, modifier.operandId);
  const address = { objectId: object.id, modifierId: modifier.id };
  const change = (edit: SlowEdit): void => {
    if (requirePro()) void applySlowEdit(MODIFIER_NAMES.boolean, object.id, edit);
  };
  const visibility = `${operand?.visible ? 'Hide' : 'Show'} ${operand?.name}`;
  return (
    <>
      <Segmented
        label="Operation"
        options={OPERATIONS}
        value={modifier.operation}
        onChange={(operation) => {
          if (operation !== modifier.operation) change(setOperation(address, operation));
        }}
      />
      {others.length === 0 ? (
        <Text tone="muted">Add a second shape in Object mode, then choose it here.</Text>
      ) : (
        <View className="flex-row items-center gap-2">
          <Text variant="action">With</Text>
          <Menu
            compact
            label="Other object"
            options={others.map(({ id, name }) => ({ value: id, label: name }))}
            value={modifier.operandId ?? ''}
            onChange={(operandId) => change(setOperand(address, operandId))}
            className="flex-1"
          />
          {operand ? (
            <IconButton
              label={visibility}
              icon={operand.visible ? Eye : EyeOff}
              onPress={() => applyEdit(visibility, changeObject(operand.id, { visible: !operand.visible }))}
            />
          ) : null}
        </View>
      )}
      {operand && object.keyframes.length + operand.keyframes.length > 0 ? (
        <Text variant="caption" tone="muted">
          It uses both objects as they stand at the first frame.
        </Text>
      ) : null}
    </>
  );
}
