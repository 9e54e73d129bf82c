import { setModifier, type ModifierSettings, type StackEdit } from '@sculpt/core/editing/modifier-edits';
import type {
  ArrayModifier,
  MirrorModifier,
  Modifier,
  SmoothModifier,
  SubsurfModifier,
} from '@sculpt/core/modeling/modifiers/modifier';
import { MODIFIER_NAMES, MODIFIER_RANGES } from '@sculpt/core/modeling/modifiers/settings';
import type { MeshObject } from '@sculpt/core/project/project';
import type { ReactElement } from 'react';

import { Segmented } from '../../components/Segmented';
import { Slider } from '../../components/Slider';
import { Stepper } from '../../components/Stepper';
import { VectorField } from '../../components/VectorField';
import { useLiveEdit } from '../../store/live-edit';
import { AXES, changeStack, hasLightStack, mirrorWithConsent } from './actions';

export interface SettingsProps<Kind extends Modifier = Modifier> {
  object: MeshObject;
  modifier: Kind;
}

function editOf({ object, modifier }: SettingsProps, settings: ModifierSettings): StackEdit {
  return setModifier({ objectId: object.id, modifierId: modifier.id }, settings);
}

export function changeSettings(props: SettingsProps, settings: ModifierSettings): void {
  void changeStack(MODIFIER_NAMES[props.modifier.type], props.object.id, editOf(props, settings));
}

export function MirrorSettings({ object, modifier }: SettingsProps<MirrorModifier>): ReactElement {
  return (
    <Segmented
      label="Axis"
      options={AXES}
      value={modifier.axis}
      onChange={(axis) => {
        if (axis !== modifier.axis) void mirrorWithConsent(object.id, { ...modifier, axis });
      }}
    />
  );
}

export function SubsurfSettings(props: SettingsProps<SubsurfModifier>): ReactElement {
  return (
    <Stepper
      {...MODIFIER_RANGES.levels}
      value={props.modifier.levels}
      onChange={(levels) => changeSettings(props, { levels })}
    />
  );
}

export function ArraySettings(props: SettingsProps<ArrayModifier>): ReactElement {
  return (
    <>
      <Stepper
        {...MODIFIER_RANGES.count}
        value={props.modifier.count}
        onChange={(count) => changeSettings(props, { count })}
      />
      <VectorField
        {...MODIFIER_RANGES.offset}
        value={props.modifier.offset}
        onCommit={(offset) => changeSettings(props, { offset })}
      />
    </>
  );
}

export function SmoothSettings(props: SettingsProps<SmoothModifier>): ReactElement {
  const { label, min, max } = MODIFIER_RANGES.factor;
  const live = useLiveEdit(MODIFIER_NAMES.smooth, (factor: number) => editOf(props, { factor }));
  // A heavy stack waits for the end of the drag, so that the slider keeps up with the finger.
  const drag = hasLightStack(props.object)
    ? { onChange: live.onChange, onEnd: live.onEnd }
    : { onEnd: (factor: number) => changeSettings(props, { factor }) };
  return (
    <>
      <Stepper
        {...MODIFIER_RANGES.iterations}
        value={props.modifier.iterations}
        onChange={(iterations) => changeSettings(props, { iterations })}
      />
      <Slider label={label} min={min} max={max} value={props.modifier.factor} {...drag} />
    </>
  );
}
