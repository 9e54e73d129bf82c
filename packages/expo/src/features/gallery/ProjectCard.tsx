import type { Listing } from '@sculpt/core/storage/library';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useSaving } from '../saving/session';
import { modifiedText } from './modified-text';
import { openStored } from './start-project';
import { Thumbnail } from './Thumbnail';

interface ProjectCardProps {
  listing: Listing;
  index: number;
  width: number;
  onMenu: (listing: Listing) => void;
}

function warningOf({ problem }: Listing): string | null {
  if (!problem) return null;
  return problem.kind === 'newer-format'
    ? 'Needs a newer app'
    : problem.kind === 'too-large'
      ? 'Too large'
      : 'Damaged';
}

export const ProjectCard = memo(function ProjectCard({
  listing,
  index,
  width,
  onMenu,
}: ProjectCardProps): ReactElement {
  const { name, fileName, problem } = listing;
  const isUnsaved = useSaving(
    ({ session, state }) => session?.slot.fileName === fileName && state.kind === 'failed',
  );
  const warning = isUnsaved ? 'Not saved' : warningOf(listing);
  const detail = warning ?? modifiedText(listing.modifiedAt);
  return (
    <View style={{ width }}>
      <Card
        flush
        label={name}
        hint={detail}
        pastel={problem ? undefined : index}
        onPress={() => void openStored(fileName)}
        onLongPress={() => onMenu(listing)}
      >
        <Thumbnail
          png={listing.thumbnail}
          icon={problem ? FileExclamationPoint : undefined}
          className="w-full p-2.5"
        />
        <View className="border-t-2 border-outline bg-surface px-3 py-2">
          <Text variant="action" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          <Text variant="caption" tone={warning ? 'danger' : 'muted'} numberOfLines={1}>
            {detail}
          </Text>
        </View>
      </Card>
      <IconButton
        flat
        label={`More for ${name}`}
        icon={Ellipsis}
        onPress={() => onMenu(listing)}
        className="absolute right-0.5 top-0.5"
      />
    </View>
  );
});
