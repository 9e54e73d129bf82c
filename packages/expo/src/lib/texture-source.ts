import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { type EncodedImage, textureSize, type TextureSource } from './texture-size';

let folder: Directory | null = null;
let count = 0;

/** expo-gl decodes an image only from a file. */
export async function loadTextureSource(image: EncodedImage): Promise<TextureSource> {
  const isPng = image.mimeType === 'image/png';
  let file = new File(emptiedFolder(), `${++count}.${isPng ? 'png' : 'jpg'}`);
  file.write(image.bytes);
  let size = textureSize(image);
  if (size.width !== image.width || size.height !== image.height) {
    const original = file;
    const reduced = await ImageManipulator.manipulate(original.uri).resize(size).renderAsync();
    const saved = await reduced.saveAsync({ format: isPng ? SaveFormat.PNG : SaveFormat.JPEG });
    original.delete();
    file = new File(saved.uri);
    size = { width: saved.width, height: saved.height };
  }
  return {
    image: { localUri: file.uri, ...size },
    release: () => {
      if (file.exists) file.delete();
    },
  };
}

/** The first use clears what an earlier run left behind. */
function emptiedFolder(): Directory {
  if (!folder) {
    folder = new Directory(Paths.cache, 'textures');
    if (folder.exists) folder.delete();
  }
  folder.create({ idempotent: true });
  return folder;
}
