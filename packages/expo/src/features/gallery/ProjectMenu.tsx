import type { Listing } from '@sculpt/core/storage/library';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { deleteProject, duplicateProject, renameProject, shareProject } from './project-actions';

export function ProjectMenu({ listing, onClose }: { listing: Listing; onClose: () => void }): ReactElement {
  const { problem } = listing;
  const doing = (action: (listing: Listing) => Promise<void>) => (): void => {
    onClose();
    void action(listing);
  };
  return (
    <Sheet title={listing.name} onClose={onClose}>
      {problem ? (
        <Text tone="muted">{[problem.message, problem.detail].filter(Boolean).join(' ')}</Text>
      ) : (
        <>
          <Row label="Rename" icon={Pencil} onPress={doing(renameProject)} />
          <Row label="Duplicate" icon={Copy} onPress={doing(duplicateProject)} />
        </>
      )}
      <Row label="Share" icon={Share} onPress={doing(shareProject)} />
      <Row label="Delete" icon={Trash} tone="danger" onPress={doing(deleteProject)} />
    </Sheet>
  );
}
