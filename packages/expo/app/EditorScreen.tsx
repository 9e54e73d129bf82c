import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import Box from 'lucide-react-native/icons/box';
import { type ReactElement, useLayoutEffect } from 'react';

import { Button } from '../src/components/Button';
import { EmptyState } from '../src/components/EmptyState';
import { Editor } from '../src/features/editor/Editor';
import { goToTab, type TabRoutes } from '../src/lib/navigation';
import { useOpenProject } from '../src/store/open-project';

export function EditorScreen({ navigation }: BottomTabScreenProps<TabRoutes, 'Editor'>): ReactElement {
  const projectId = useOpenProject(({ editor, project }) => (editor ? project.id : null));
  const isOpen = projectId !== null;

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isOpen ? 'none' : 'flex' } });
  }, [navigation, isOpen]);

  if (isOpen) return <Editor key={projectId} />;
  return (
    <EmptyState icon={Box} title="No project is open" message="Start one, or open one, in the Gallery.">
      <Button kind="main" label="Go to Gallery" onPress={() => goToTab('Gallery')} />
    </EmptyState>
  );
}
