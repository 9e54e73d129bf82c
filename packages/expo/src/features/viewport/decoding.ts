import { textureSize } from '../../lib/texture-size';
import { keepImagePixels, readImage } from '../../store/image-pixels';
import { useOpenProject } from '../../store/open-project';
import type { Stage } from '../../three/stage';
import type { Textures } from '../../three/textures';

/** Vertices are far sparser than this, and core samples an image only at vertices. */
const LONGEST_SIDE = 512;

/** Reads back one drawn texture whose pixels core lacks, unless an edit is under way: reading blocks the thread. */
export function decodeNextImage(stage: Stage, textures: Textures, onDecoded: () => void): void {
  const { editor } = useOpenProject.getState();
  if (!editor || editor.hasDraft) return;
  for (const image of editor.project.images) {
    const texture = image.role === 'texture' && !readImage(image) ? textures.drawn(image) : null;
    if (!texture) continue;
    const size = textureSize(image, LONGEST_SIDE);
    keepImagePixels(image, { ...size, rgba: stage.readImage(texture, size) });
    return onDecoded();
  }
}
