import { changeObject } from '@sculpt/core/editing/object-edits';
import type { SceneObject } from '@sculpt/core/project/project';
import Box from 'lucide-react-native/icons/box';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Video from 'lucide-react-native/icons/video';
import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { applyEdit, useProject } from '../../store/open-project';
import { selectObject, useWorkspace } from '../../store/workspace';
import { EyeButton } from './EyeButton';

/** A scene may hold 10,000 objects, so the list shows them a page at a time. */
const PAGE = 30;
const SEARCH_FROM = 12;

export function Outliner(): ReactElement {
  const objects = useProject((project) => project.objects);
  const selectedId = useWorkspace((state) => state.selectedId);
  const [query, setQuery] = useState('');
  const [turned, setTurned] = useState<{ page: number; from: string | null } | null>(null);

  const wanted = query.trim().toLowerCase();
  const found = wanted ? objects.filter(({ name }) => name.toLowerCase().includes(wanted)) : objects;
  const pages = Math.ceil(found.length / PAGE);
  const selectedPage = Math.floor(
    Math.max(
      0,
      found.findIndex(({ id }) => id === selectedId),
    ) / PAGE,
  );
  const page = turned?.from === selectedId ? Math.min(turned.page, Math.max(0, pages - 1)) : selectedPage;
  const shown = found.slice(page * PAGE, (page + 1) * PAGE);
  const turnTo = (next: number): void => setTurned({ page: next, from: selectedId });
  const search = (text: string): void => {
    setQuery(text);
    turnTo(0);
  };

  return (
    <>
      {objects.length >= SEARCH_FROM || query ? (
        <TextField label="Find by name" value={query} onChange={search} />
      ) : null}
      {pages > 1 ? (
        <View className="flex-row items-center">
          <IconButton
            flat
            label="Previous page"
            icon={ChevronLeft}
            disabled={page === 0}
            onPress={() => turnTo(page - 1)}
          />
          <Text tone="muted" className="flex-1 text-center">
            {`${page * PAGE + 1}–${page * PAGE + shown.length} of ${found.length}`}
          </Text>
          <IconButton
            flat
            label="Next page"
            icon={ChevronRight}
            disabled={page === pages - 1}
            onPress={() => turnTo(page + 1)}
          />
        </View>
      ) : null}
      {shown.length === 0 ? (
        <Text tone="muted">
          {wanted ? 'Nothing has that name.' : 'The scene is empty. Add a shape to begin.'}
        </Text>
      ) : null}
      {shown.map((object) => (
        <ObjectRow key={object.id} object={object} selected={object.id === selectedId} />
      ))}
    </>
  );
}

const ObjectRow = memo(function ObjectRow({
  object,
  selected,
}: {
  object: SceneObject;
  selected: boolean;
}): ReactElement {
  const { id, name, kind, visible } = object;
  const isActive = useProject((project) => project.activeCameraId === id);
  const show = (shown: boolean): void =>
    void applyEdit(shown ? 'Show' : 'Hide', changeObject(id, { visible: shown }));
  return (
    <Row
      label={name || 'Unnamed'}
      icon={kind === 'camera' ? Video : Box}
      badge={isActive ? 'Active' : undefined}
      tone={visible ? 'plain' : 'muted'}
      selected={selected}
      onPress={() => selectObject(id)}
      trailing={<EyeButton subject={object} onChange={show} />}
    />
  );
});
