import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { takeTemporaryFile } from './temporary-file';
import { textureSize } from './texture-size';

/** Every save holds the picture, and this is as much as a phone's screen shows. */
const LONGEST_SIDE = 2048;
const JPEG_QUALITY = 0.92;
const PHOTO_TYPES = /jpe?g|hei[cf]/i;

export interface PickedPicture {
  readonly uri: string;
  /** Photos have no transparency, and would be many times larger as PNG. */
  readonly isPhoto: boolean;
}

/** Android's and the browser's pickers hand over the chosen picture alone, and have no access to ask for. */
export async function pickPicture(): Promise<PickedPicture | 'cancelled' | 'denied'> {
  if (Platform.OS === 'ios' && !(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
  const asset = assets?.at(0);
  return asset ? { uri: asset.uri, isPhoto: PHOTO_TYPES.test(asset.mimeType ?? asset.uri) } : 'cancelled';
}

/** A PNG or JPEG file. Encoding it again turns it upright, and leaves out where and when it was taken. */
export async function encodePicture({ uri, isPhoto }: PickedPicture): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  const size = textureSize(image, LONGEST_SIDE);
  if (size.width !== image.width || size.height !== image.height)
    image = await context.resize(size).renderAsync();
  const saved = await image.saveAsync(
    isPhoto ? { format: SaveFormat.JPEG, compress: JPEG_QUALITY } : { format: SaveFormat.PNG },
  );
  return takeTemporaryFile(saved.uri);
}
