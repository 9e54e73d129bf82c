import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Grid from 'lucide-react-native/icons/grid-3x3';
import Package from 'lucide-react-native/icons/package';
import ScanBox from 'lucide-react-native/icons/scan-box';
import Subtract from 'lucide-react-native/icons/squares-subtract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { RowText } from '../../components/RowText';

const FEATURES = [
  { icon: Subtract, fill: 'bg-custard', label: 'Booleans', detail: 'Combine, cut and intersect objects' },
  { icon: Grid, fill: 'bg-blush', label: 'Voxel remesh', detail: 'A fresh, even surface to sculpt' },
  { icon: Clapperboard, fill: 'bg-seafoam', label: 'MP4 export', detail: 'Animations and turntables' },
  { icon: Package, fill: 'bg-heather', label: 'GLB export', detail: 'With materials and animation' },
  { icon: ScanBox, fill: 'bg-bluebell', label: 'USDZ export', detail: 'See your model in AR' },
];

export function ProFeatures(): ReactElement {
  return (
    <View className="gap-row">
      {FEATURES.map(({ icon, fill, ...words }) => (
        <View key={words.label} className="flex-row items-center gap-3">
          <View className={`size-10 items-center justify-center rounded-pill ${fill}`}>
            <Icon icon={icon} />
          </View>
          <RowText {...words} />
        </View>
      ))}
    </View>
  );
}
