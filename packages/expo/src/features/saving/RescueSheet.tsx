import { Refusal } from '@sculpt/core/errors/refusal';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { goToTab } from '../../lib/navigation';
import { confirm } from '../../store/dialogs';
import { showToast } from '../../store/toasts';
import { abandonSession, failureWords, useSaving } from './session';
import { shareOpenProject } from './share-file';

const close = (): void => useSaving.setState({ showsRescue: false });

async function retry(): Promise<void> {
  const isSaved = await useSaving.getState().session?.autosave.flush();
  if (!isSaved) showToast('Still not saved.');
}

function makeRoom(): void {
  close();
  goToTab('Gallery');
}

async function leaveUnsaved(): Promise<void> {
  const agreed = await confirm({
    title: 'Leave without saving?',
    message: 'Your changes since the last save will be lost.',
    action: 'Leave',
    danger: true,
  });
  if (!agreed) return;
  abandonSession();
  goToTab('Gallery');
}

/** What to do about a save that failed. */
export function RescueSheet(): ReactElement | null {
  const { state, showsRescue } = useSaving();
  if (state.kind !== 'failed') return null;
  return (
    <Sheet title={failureWords(state.error)} open={showsRescue} onClose={close}>
      <Text tone="muted">Your work is still open and the last save is whole. The app keeps trying.</Text>
      {state.error instanceof Refusal && state.error.detail ? <Text>{state.error.detail}</Text> : null}
      <Row
        label="Share"
        detail="Send the project, with your latest changes"
        icon={Share}
        onPress={() => void shareOpenProject()}
      />
      <Row
        label="Make room"
        detail="Delete other projects while this one stays open"
        icon={LayoutGrid}
        onPress={makeRoom}
      />
      <Row label="Try again" icon={RotateCw} onPress={() => void retry()} />
      <Row label="Leave without saving" icon={Trash} tone="danger" onPress={() => void leaveUnsaved()} />
    </Sheet>
  );
}
