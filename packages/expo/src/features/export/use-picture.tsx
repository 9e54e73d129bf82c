import { type ReactElement, useState } from 'react';

import type { Option } from '../../components/option';
import { Segmented } from '../../components/Segmented';
import { useLayout } from '../../components/use-layout';
import { useProject } from '../../store/open-project';
import type { Size } from '../../three/camera';
import { choose, type PictureShape, pictureSize, useExportChoices } from './choices';
import type { Viewpoint } from './pictures';

const SHAPES: Option<PictureShape>[] = [
  { value: 'wide', label: 'Wide' },
  { value: 'square', label: 'Square' },
  { value: 'tall', label: 'Tall' },
];

const VIEWPOINTS: Option<Viewpoint>[] = [
  { value: 'view', label: 'Current view' },
  { value: 'camera', label: 'Active camera' },
];

const RESOLUTIONS = { imageResolution: [720, 1080, 2160], videoResolution: [480, 720, 1080] };

/** The size of an image or a video, and the controls that choose it. */
export function usePictureSize(choice: keyof typeof RESOLUTIONS): [Size, ReactElement] {
  const { landscape } = useLayout();
  const choices = useExportChoices();
  const shape = choices.shape ?? (landscape ? 'wide' : 'tall');
  const controls = (
    <>
      <Segmented
        label="Resolution"
        options={RESOLUTIONS[choice].map((value) => ({ value, label: `${value}p` }))}
        value={choices[choice]}
        onChange={(resolution) => choose({ [choice]: resolution })}
      />
      <Segmented label="Shape" options={SHAPES} value={shape} onChange={(next) => choose({ shape: next })} />
    </>
  );
  return [pictureSize(choices[choice], shape), controls];
}

/** Where a picture is taken from, and the control that chooses it. Without an active camera there is no choice. */
export function useViewpoint(initial: Viewpoint): [Viewpoint, ReactElement | null] {
  const hasCamera = useProject(({ activeCameraId }) => activeCameraId !== null);
  const [viewpoint, setViewpoint] = useState(initial);
  return hasCamera
    ? [
        viewpoint,
        <Segmented
          key="viewpoint"
          label="Seen from"
          options={VIEWPOINTS}
          value={viewpoint}
          onChange={setViewpoint}
        />,
      ]
    : ['view', null];
}
