import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconShape } from './Icon';
import { Surface } from './Surface';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconShape;
  /** A drawing, in place of the icon. */
  picture?: ReactNode;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, picture, children }: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-card p-gutter">
      {picture}
      {icon ? (
        <Surface fill="custard" radius="sheet" className="size-24 items-center justify-center">
          <Icon icon={icon} size={44} />
        </Surface>
      ) : null}
      <View className="max-w-sm gap-1">
        <Text variant="title" role="heading" aria-level={1} className="text-center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View className="w-full max-w-xs gap-row">{children}</View> : null}
    </ScrollView>
  );
}
