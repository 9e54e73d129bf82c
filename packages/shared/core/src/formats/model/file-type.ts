import { strFromU8 } from 'fflate';
import { unreadable } from './refusals';

const HEAD_BYTES = 256;

/** What people pick by mistake, by how the file begins. */
const OTHER_FILES: readonly (readonly [RegExp, string])[] = [
  [/^(\xff\xfe|\xfe\xff)/, 'It is saved as UTF-16 text. Save it as UTF-8 and import it again.'],
  [
    /^\s*<(!doctype html|html|head|body|script|meta|!--)/i,
    'It is a web page, not a model. Download the model again.',
  ],
  [/^version https:\/\/git-lfs/, 'It is a Git LFS pointer, not the model that it stands for.'],
  [/^(PK[\x03\x05]|Rar!|7z\xbc|\x1f\x8b)/, 'It is an archive. Unpack it and import the model inside.'],
  [/^(Kaydara FBX|; FBX)/, 'It is an FBX file. Export it as OBJ or GLB.'],
  [/^\s*solid\b/, 'It is an STL file. Export it as OBJ or GLB.'],
  [/^ply\s/, 'It is a PLY file. Export it as OBJ or GLB.'],
  [/^BLENDER/, 'It is a Blender file. Export it as OBJ or GLB.'],
  [/^(\x89PNG|\xff\xd8\xff)/, 'It is an image, not a model.'],
];

export const NOT_A_MODEL = 'It is not an OBJ, GLB or glTF file.';

const KNOWN_ENDING = /(\.sds)?\.(obj|glb|gltf|sculpt)(\.txt)?$/i;

/** Only a hint for choosing among several files. The content decides what a file is. */
export function isImportableName(fileName: string): boolean {
  return KNOWN_ENDING.test(fileName);
}

export function modelNameOf(fileName: string): string {
  return fileName.replace(KNOWN_ENDING, '').trim() || 'Model';
}

export function withoutByteOrderMark(bytes: Uint8Array): Uint8Array {
  return bytes[0] === 0xef && bytes[1] === 0xbb && bytes[2] === 0xbf ? bytes.subarray(3) : bytes;
}

/** OBJ has no signature, so it is any text that is nothing else. */
export function modelTypeOf(bytes: Uint8Array): 'glb' | 'gltf' | 'obj' {
  const head = strFromU8(withoutByteOrderMark(bytes).subarray(0, HEAD_BYTES), true);
  if (head.startsWith('glTF')) return 'glb';
  if (/^\s*\{/.test(head)) return 'gltf';
  const other = OTHER_FILES.find(([signature]) => signature.test(head));
  if (other) throw unreadable(other[1]);
  if (/^\s*[<[]|^\0|\0[^\0]/.test(head)) throw unreadable(NOT_A_MODEL);
  return 'obj';
}
