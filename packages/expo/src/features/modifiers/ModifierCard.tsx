import { moveModifier, removeModifier } from '@sculpt/core/editing/modifier-edits';
import { MODIFIER_NAMES } from '@sculpt/core/modeling/modifiers/settings';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Surface } from '../../components/Surface';
import { Toggle } from '../../components/Toggle';
import { useProBadge } from '../purchase/gate';
import { changeStack } from './actions';
import { applyDownTo, needsProToApply } from './apply';
import { kindOf } from './kinds';
import { changeSettings, type SettingsProps } from './ModifierSettings';

interface ModifierCardProps extends SettingsProps {
  open: boolean;
  onOpenChange: (open: boolean) => void;
}

export function ModifierCard({ open, onOpenChange, ...props }: ModifierCardProps): ReactElement {
  const { modifier } = props;
  const kind = kindOf(modifier);
  const badge = useProBadge();
  const name = MODIFIER_NAMES[modifier.type];
  return (
    <Surface>
      <View className="flex-row items-center py-1 pl-1 pr-3">
        <IconButton
          flat
          label={`${open ? 'Hide' : 'Show'} ${name} settings`}
          icon={open ? ChevronDown : ChevronRight}
          onPress={() => onOpenChange(!open)}
        />
        <Toggle
          label={name}
          detail={kind.summary(modifier)}
          value={modifier.enabled}
          onChange={(enabled) => changeSettings(props, { enabled })}
          className="flex-1"
        />
        {kind.isPro && badge ? (
          <View className="pl-2">
            <Badge label={badge} />
          </View>
        ) : null}
      </View>
      {open ? (
        <View className="gap-row px-3 pb-3 pt-1">
          <kind.Settings {...props} />
          <StackActions {...props} />
        </View>
      ) : null}
    </Surface>
  );
}

function StackActions({ object, modifier }: SettingsProps): ReactElement {
  const name = MODIFIER_NAMES[modifier.type];
  const address = { objectId: object.id, modifierId: modifier.id };
  const index = object.modifiers.indexOf(modifier);
  const { remove = removeModifier } = kindOf(modifier);
  const badge = useProBadge();
  const move = (by: number): void =>
    void changeStack(`Move ${name}`, object.id, moveModifier(address, index + by));
  return (
    <View className="flex-row items-center gap-2">
      <IconButton label="Move up" icon={ArrowUp} disabled={index === 0} onPress={() => move(-1)} />
      <IconButton
        label="Move down"
        icon={ArrowDown}
        disabled={index === object.modifiers.length - 1}
        onPress={() => move(1)}
      />
      <Button
        label="Apply"
        badge={needsProToApply(object, modifier) ? badge : undefined}
        disabled={!modifier.enabled}
        onPress={() => applyDownTo(object, modifier)}
        className="flex-1"
      />
      <IconButton
        label="Remove"
        icon={Trash}
        tone="danger"
        onPress={() => void changeStack(`Remove ${name}`, object.id, remove(address))}
      />
    </View>
  );
}
