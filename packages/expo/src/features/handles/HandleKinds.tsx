import type { HandleKind } from '@sculpt/core/handles/motion';
import Move from 'lucide-react-native/icons/move';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scaling from 'lucide-react-native/icons/scaling';
import type { ReactElement } from 'react';

import type { Option } from '../../components/option';
import { Segmented } from '../../components/Segmented';
import { useShortcut } from '../shortcuts/use-shortcut';
import { setHandleKind, useHandleKind } from './handle-kind';
import { HANDLE_LABELS } from './use-handles';

const KINDS: Option<HandleKind>[] = [
  { value: 'move', label: HANDLE_LABELS.move, icon: Move },
  { value: 'rotate', label: HANDLE_LABELS.rotate, icon: RotateCw },
  { value: 'scale', label: HANDLE_LABELS.scale, icon: Scaling },
];

interface HandleKindsProps {
  iconsOnly?: boolean;
  disabled?: boolean;
  className?: string;
}

export function HandleKinds(props: HandleKindsProps): ReactElement {
  const { kind } = useHandleKind();
  useShortcut('move', () => setHandleKind('move'));
  useShortcut('rotate', () => setHandleKind('rotate'));
  useShortcut('scale', () => setHandleKind('scale'));
  return <Segmented label="Handles" options={KINDS} value={kind} onChange={setHandleKind} {...props} />;
}
