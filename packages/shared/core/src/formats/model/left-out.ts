/** What an import can leave out, in the order in which it is told. */
const WORDS = {
  animation: 'animation',
  bones: 'bones',
  morphs: 'morph targets',
  pointsAndLines: 'points and lines',
  curves: 'curves',
  materialFile: 'colors and textures in the separate MTL file',
  textureFormat: 'textures that are not readable PNG or JPEG',
  otherMaps: 'texture maps other than base color',
  transparency: 'partial transparency',
  lights: 'lights',
  otherScenes: 'other scenes',
  brokenReferences: 'UVs or normals that the file names but lacks',
} as const;

export type LeftOut = keyof typeof WORDS;

/** One line for the user, or null when everything came in. */
export function describeLeftOut(leftOut: ReadonlySet<LeftOut>): string | null {
  const parts = Object.entries(WORDS).flatMap(([kind, words]) =>
    leftOut.has(kind as LeftOut) ? [words] : [],
  );
  return parts.length > 0 ? `Left out: ${parts.join('; ')}.` : null;
}
