import { type Channel, CHANNELS, keyAt, type Keyframe } from '@sculpt/core/animation/keyframe';
import { deleteKeys, setKey } from '@sculpt/core/editing/key-edits';
import Diamond from 'lucide-react-native/icons/diamond';
import DiamondPlus from 'lucide-react-native/icons/diamond-plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { IconButton } from '../../components/IconButton';
import { haptics } from '../../lib/haptics';
import { applyEdit } from '../../store/open-project';
import { useSelectedObject, useWorkspace } from '../../store/workspace';
import { useShortcut } from '../shortcuts/use-shortcut';
import { useRestingFrame } from './playback';

export const CHANNEL_NAMES: Record<Channel, string> = {
  position: 'Position',
  rotation: 'Rotation',
  scale: 'Scale',
};

/** Each is lit while the playhead is on a key of its channel. */
export function KeyButtons(): ReactElement {
  const object = useSelectedObject();
  const frame = useRestingFrame();
  const key = (channel: Channel): void => {
    if (object && applyEdit(`Key ${channel}`, setKey(object.id, channel, useWorkspace.getState().frame)))
      haptics.keySet();
  };
  return (
    <ChipRow className="shrink">
      {CHANNELS.map((channel) => {
        const isSet = frame !== null && keyAt(object?.keyframes ?? [], channel, frame) !== undefined;
        return (
          <Chip
            key={channel}
            label={`Key ${channel}`}
            text={CHANNEL_NAMES[channel]}
            icon={isSet ? Diamond : DiamondPlus}
            selected={isSet}
            disabled={!object || (object.kind === 'camera' && channel === 'scale')}
            onPress={() => key(channel)}
          />
        );
      })}
    </ChipRow>
  );
}

/** Deletes the keys under the playhead: those of one channel, if it is given. */
export function DeleteKeyButton({ channel }: { channel?: Channel }): ReactElement {
  const object = useSelectedObject();
  const frame = useRestingFrame();
  const isMeant = (key: Keyframe): boolean => key.frame === frame && key.channel === (channel ?? key.channel);
  const ids = object?.keyframes.filter(isMeant).map(({ id }) => id) ?? [];
  const remove = (): void => {
    if (object) applyEdit('Delete key', deleteKeys(object.id, ids));
  };
  useShortcut('delete', remove, ids.length > 0);
  return <IconButton label="Delete key" icon={Trash} disabled={ids.length === 0} onPress={remove} />;
}
