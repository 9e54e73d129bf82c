import { type EncodedImage, textureSize, type TextureSource } from './texture-size';

export async function loadTextureSource(encoded: EncodedImage): Promise<TextureSource> {
  const { width, height } = textureSize(encoded);
  const image = await createImageBitmap(new Blob([encoded.bytes as BlobPart], { type: encoded.mimeType }), {
    premultiplyAlpha: 'none',
    colorSpaceConversion: 'none',
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: 'high',
  });
  return { image, release: () => image.close() };
}
