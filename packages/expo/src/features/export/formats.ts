import Box from 'lucide-react-native/icons/box';
import Film from 'lucide-react-native/icons/film';
import Grid from 'lucide-react-native/icons/grid-3x3';
import Image from 'lucide-react-native/icons/image';
import Layers from 'lucide-react-native/icons/layers';
import Package from 'lucide-react-native/icons/package';
import Printer from 'lucide-react-native/icons/printer';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import type { ComponentType } from 'react';

import type { IconShape } from '../../components/Icon';
import { shareOpenProject } from '../saving/share-file';
import { exportModel } from './models';
import { Mp4Options } from './Mp4Options';
import type { OptionsProps } from './OptionsSheet';
import { PngOptions } from './PngOptions';
import { StlOptions } from './StlOptions';

/** A format with no options is exported at once. */
export type ExportFormat = {
  readonly label: string;
  readonly purpose: string;
  readonly icon: IconShape;
  readonly isPro?: boolean;
} & ({ readonly Options: ComponentType<OptionsProps> } | { start(): Promise<boolean> });

export const EXPORT_FORMATS: readonly ExportFormat[] = [
  {
    label: 'Project',
    purpose: 'Everything, to edit on another device',
    icon: Layers,
    start: shareOpenProject,
  },
  {
    label: 'OBJ',
    purpose: 'Polygons and paint, for other 3D tools',
    icon: Box,
    start: () => exportModel('OBJ'),
  },
  { label: 'STL', purpose: 'For 3D printing, at a size you pick', icon: Printer, Options: StlOptions },
  {
    label: 'SDS',
    purpose: 'The cage before Subdivision Surface',
    icon: Grid,
    start: () => exportModel('SDS'),
  },
  { label: 'PNG', purpose: 'A picture of the scene', icon: Image, Options: PngOptions },
  { label: 'MP4', purpose: 'An animation or turntable video', icon: Film, isPro: true, Options: Mp4Options },
  {
    label: 'GLB',
    purpose: 'With materials and animation',
    icon: Package,
    isPro: true,
    start: () => exportModel('GLB'),
  },
  {
    label: 'USDZ',
    purpose: 'For viewing in AR, 30 cm long',
    icon: Rotate3d,
    isPro: true,
    start: () => exportModel('USDZ'),
  },
];
