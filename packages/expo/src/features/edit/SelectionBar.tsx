import type { ElementKind } from '@sculpt/core/modeling/selection/selection';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Slash from 'lucide-react-native/icons/slash';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import type { Option } from '../../components/option';
import { Segmented } from '../../components/Segmented';
import { useLayout } from '../../components/use-layout';
import { selectEverything, selectNothing } from './actions';
import { setBoxing, setKind, useEdit } from './edit-store';

/** A phone on its side is wide, but shares this row with the status line. */
const LOW_WINDOW = 600;

const KINDS: readonly Option<ElementKind>[] = [
  { value: 'vertex', label: 'Vertex', icon: CircleDot },
  { value: 'edge', label: 'Edge', icon: Slash },
  { value: 'face', label: 'Face', icon: Square },
];

export function SelectionBar(): ReactElement {
  const { kind, isBoxing } = useEdit();
  const { wide, height } = useLayout();
  return (
    <ChipRow className="shrink">
      <Segmented
        label="Select by"
        options={KINDS}
        value={kind}
        onChange={setKind}
        iconsOnly={!wide || height < LOW_WINDOW}
      />
      <Chip label="Box select" text="Box" selected={isBoxing} onPress={() => setBoxing(!isBoxing)} />
      <Chip label="Select all" text="All" onPress={selectEverything} />
      <Chip label="Select none" text="None" onPress={selectNothing} />
    </ChipRow>
  );
}
