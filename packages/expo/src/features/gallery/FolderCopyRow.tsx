import FolderOpen from 'lucide-react-native/icons/folder-open';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { projectsAreHidden } from '../../lib/folders';
import { chooseCopyFolder, stopFolderCopy, useFolderCopy } from '../saving/folder-copy';

const WORDS = {
  off: { label: 'Show projects in Files', detail: 'Choose a folder to keep a copy of each project in.' },
  on: { label: 'Projects are shown in Files', detail: 'Tap to choose another folder.' },
  failed: {
    label: 'The copy in Files is behind',
    detail: 'The folder is full or gone. Tap to choose it again.',
  },
};

/** Only where the file browser cannot see the app's own folder. */
export function FolderCopyRow(): ReactElement | null {
  const status = useFolderCopy(({ address, failed }) =>
    address === null ? 'off' : failed ? 'failed' : 'on',
  );
  if (!projectsAreHidden) return null;
  return (
    <Row
      {...WORDS[status]}
      icon={FolderOpen}
      tone={status === 'failed' ? 'danger' : 'plain'}
      onPress={() => void chooseCopyFolder()}
      trailing={
        status === 'off' ? null : <IconButton flat label="Stop copying" icon={X} onPress={stopFolderCopy} />
      }
    />
  );
}
