import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { useLayout } from '../../components/use-layout';
import { onAppState } from '../../lib/app-state';
import { onIncomingFile } from '../../lib/incoming-files';
import { useTabShown } from '../../lib/navigation';
import { colors } from '../../lib/theme';
import { openIncoming } from '../import/import-flow';
import { useListings } from '../saving/library';
import { TourOffer } from '../tours/TourOffer';
import { EmptyPicture } from './EmptyPicture';
import { FolderCopyRow } from './FolderCopyRow';
import { refreshGallery } from './project-actions';
import { ProjectGrid } from './ProjectGrid';
import { StartButtons } from './StartButtons';

const SHORT_SCREEN = 480;
const refresh = (): void => void refreshGallery();

export function Gallery(): ReactElement {
  const { listings, failed } = useListings();
  const { wide, landscape, height } = useLayout();
  const isShown = useTabShown();

  useEffect(() => onIncomingFile((file) => void openIncoming(file)), []);
  useEffect(() => {
    if (!isShown) return undefined;
    refresh();
    return onAppState({ returned: refresh });
  }, [isShown]);

  if (failed) {
    return (
      <EmptyState
        icon={TriangleAlert}
        title="Couldn't list your projects"
        message="The app could not reach its storage. Nothing has been changed."
      >
        <Button kind="main" label="Try again" onPress={refresh} />
      </EmptyState>
    );
  }
  if (!listings)
    return <ActivityIndicator aria-label="Loading projects" color={colors.outline} className="flex-1" />;
  if (listings.length === 0) {
    return (
      <EmptyState
        picture={height < SHORT_SCREEN ? null : <EmptyPicture height={Math.min(280, height * 0.25)} />}
        title="No projects yet"
        message="Start from a shape, bring in a model, or take an example apart."
      >
        <StartButtons />
        <TourOffer />
        <FolderCopyRow />
      </EmptyState>
    );
  }
  const isOneRow = wide || landscape;
  return (
    <>
      <View
        className={`gap-row px-gutter pb-row ${isOneRow ? 'flex-row items-center justify-between pt-card' : 'pt-gutter'}`}
      >
        <View className="flex-row items-baseline gap-row">
          <Text variant="title" role="heading">
            Gallery
          </Text>
          <Text tone="muted">{listings.length === 1 ? '1 project' : `${listings.length} projects`}</Text>
        </View>
        <View className="flex-row flex-wrap gap-row">
          <StartButtons compact={!wide} className={isOneRow ? undefined : 'grow'} />
        </View>
      </View>
      <ProjectGrid listings={listings} />
    </>
  );
}
