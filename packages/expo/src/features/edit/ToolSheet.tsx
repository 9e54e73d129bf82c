import type { ToolSettings } from '@sculpt/core/modeling/tools/plan';
import { type ToolId, TOOLS } from '@sculpt/core/modeling/tools/tools';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatNumber, type NumberRules } from '../../components/number-text';
import { NumberField } from '../../components/NumberField';
import { ProgressBar } from '../../components/ProgressBar';
import { Slider } from '../../components/Slider';
import { Text } from '../../components/Text';
import { PreviewSheet } from './PreviewSheet';
import { adjustTool, applyTool, cancelTool, useTool } from './tool-store';

export function ToolSheet({ id }: { id: ToolId }): ReactElement {
  const { session, settings, progress, obstacle } = useTool();
  const { name, amount, count } = TOOLS[id];
  const isAtLimit = session !== null && settings.amount >= session.tool.limit;
  return (
    <PreviewSheet
      title={name}
      canApply={session !== null && obstacle === null}
      onApply={() => void applyTool()}
      onCancel={cancelTool}
    >
      {obstacle ? (
        <Text role="alert" tone="danger">
          {obstacle}
        </Text>
      ) : null}
      {progress === null ? null : <ProgressBar label={name} value={progress} />}
      {session && amount ? (
        <Setting
          field="amount"
          label={amount.name}
          value={settings.amount}
          range={session.tool.range}
          rules={amount.canBeNegative ? {} : { min: 0 }}
        />
      ) : null}
      {amount && isAtLimit ? (
        <Text variant="caption" tone="muted">
          Past {formatNumber(settings.amount)}, edges would cross over.
        </Text>
      ) : null}
      {session && count ? (
        <Setting
          field="count"
          label={count.name}
          value={settings.count}
          range={{ min: 1, max: count.most, step: 1 }}
          rules={{ min: 1, max: count.most, integer: true }}
        />
      ) : null}
    </PreviewSheet>
  );
}

interface SettingProps {
  field: keyof ToolSettings;
  label: string;
  value: number;
  range: { min: number; max: number; step: number };
  /** For a typed number, which may go past the slider's ends. */
  rules: NumberRules;
}

function Setting({ field, label, value, range, rules }: SettingProps): ReactElement {
  const set = (next: number): void => adjustTool({ [field]: next });
  return (
    <View className="flex-row items-start gap-2">
      <Slider
        {...range}
        hidesValue
        label={label}
        value={value}
        onChange={(next) => adjustTool({ [field]: next }, 'sketch')}
        onEnd={set}
        className="flex-1"
      />
      <NumberField
        {...rules}
        centered
        label={label}
        prefix=""
        value={value}
        onCommit={set}
        className="w-24"
      />
    </View>
  );
}
