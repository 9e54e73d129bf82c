import { PREVIEW_SIDE, previewPixels } from '@sculpt/core/draw/layer-preview';
import { pngAddress } from '@sculpt/core/formats/data-address';
import { encodePng } from '@sculpt/core/formats/png';
import { finish } from '@sculpt/core/jobs/job';
import { revisionOf } from '@sculpt/core/mesh/revision';
import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenProject } from '../../store/open-project';

interface LayerPreviewProps {
  /** From `previewVertices`. */
  seen: Int32Array;
  values: Uint8Array;
  kind: 'colors' | 'mask';
  /** Ringed, as what the brushes paint. */
  active: boolean;
}

/** A thumbnail of a layer's paint or of its mask. */
export function LayerPreview({ active, ...picture }: LayerPreviewProps): ReactElement {
  // The store speaks at each stroke's end, which is when a picture written in place is worth redrawing.
  const revision = useOpenProject(() => revisionOf(picture.values));
  return (
    <View
      className={`size-9 overflow-hidden rounded-lg border-2 ${active ? 'border-outline' : 'border-hairline'} ${
        picture.kind === 'mask' ? 'bg-stage' : 'bg-surface'
      }`}
    >
      <Picture {...picture} revision={revision} />
    </View>
  );
}

const Picture = memo(function Picture({
  seen,
  values,
  kind,
}: Omit<LayerPreviewProps, 'active'> & { revision: number }): ReactElement {
  const pixels = { width: PREVIEW_SIDE, height: PREVIEW_SIDE, rgba: previewPixels(seen, values, kind) };
  return (
    <Image
      accessibilityLabel=""
      source={{ uri: pngAddress(finish(encodePng(pixels))) }}
      cachePolicy="none"
      style={{ flex: 1 }}
    />
  );
});
