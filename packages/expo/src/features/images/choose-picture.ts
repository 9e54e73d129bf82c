import type { Picture } from '@sculpt/core/editing/image-edits';
import { Refusal } from '@sculpt/core/errors/refusal';
import { imageSizeOf } from '@sculpt/core/formats/image-size';
import { Linking } from 'react-native';

import { encodePicture, pickPicture } from '../../lib/pictures';
import { confirm, showFailure } from '../../store/dialogs';

/** Null when there is no picture, and the user knows why. */
export async function choosePicture(): Promise<Picture | null> {
  try {
    const picked = await pickPicture();
    if (picked === 'denied') await explainDenial();
    if (typeof picked === 'string') return null;
    const bytes = await encodePicture(picked).catch(() => null);
    const size = bytes && imageSizeOf(bytes);
    if (!size) throw new Refusal('unreadable', "Couldn't read this picture.", 'Try a PNG or JPEG image.');
    return { ...size, bytes };
  } catch (error) {
    showFailure(error);
    return null;
  }
}

async function explainDenial(): Promise<void> {
  const wantsSettings = await confirm({
    title: 'Photo access is off',
    message: 'To use a picture as a texture or a reference, allow access to your photos in Settings.',
    action: 'Open Settings',
  });
  if (wantsSettings) await Linking.openSettings();
}
