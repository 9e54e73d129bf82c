import { STL_SIZE } from '@sculpt/core/formats/stl/write-stl';
import { create } from 'zustand';

import type { Size } from '../../three/camera';

export type PictureShape = 'wide' | 'square' | 'tall';

/** They last until the app closes. */
export interface ExportChoices {
  stlSize: number;
  /** Pixels along the shorter side. */
  imageResolution: number;
  videoResolution: number;
  /** Null follows the screen. */
  shape: PictureShape | null;
  transparent: boolean;
}

export const useExportChoices = create<ExportChoices>(() => ({
  stlSize: STL_SIZE.initial,
  imageResolution: 1080,
  videoResolution: 720,
  shape: null,
  transparent: false,
}));

export const choose = (change: Partial<ExportChoices>): void => useExportChoices.setState(change);

/** 16:9 either way up, or square. The sides are even, as video needs. */
export function pictureSize(resolution: number, shape: PictureShape): Size {
  const longer = 2 * Math.round((resolution * 8) / 9);
  return { width: shape === 'wide' ? longer : resolution, height: shape === 'tall' ? longer : resolution };
}
