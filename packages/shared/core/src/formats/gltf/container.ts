import { strFromU8 } from 'fflate';
import type { Job } from '../../jobs/job';
import { viewOf } from '../../math/bytes';
import { withoutByteOrderMark } from '../model/file-type';
import { needsSeparateFiles, quoted, unreadable } from '../model/refusals';
import { isDataUri, liftPayloads } from './embedded';
import { parseRoot, type Root } from './schema';

const JSON_CHUNK = 0x4e4f534a;
const BINARY_CHUNK = 0x004e4942;
const OLD_VERSION = 'It is glTF 1.0. Export it as glTF 2.0.';

/** Extensions that are read, or that change nothing but what is left out anyway. */
const HANDLED_EXTENSION =
  /^(KHR_draco_mesh_compression|KHR_mesh_quantization|(EXT|KHR)_meshopt_compression|EXT_mesh_gpu_instancing|KHR_(node_visibility|animation_pointer|techniques_webgl|xmp\w*)|CESIUM_RTC|[A-Z]+_(materials|texture|lights)_\w+)$/;

export interface Container {
  readonly root: Root;
  /** A GLB's binary chunk. */
  readonly binary: Uint8Array | null;
  readonly payloads: readonly Uint8Array[];
}

/** Reads the JSON, and refuses a file that is not whole in itself. No URI is ever followed. */
export function* openContainer(bytes: Uint8Array, type: 'glb' | 'gltf'): Job<Container> {
  const chunks = type === 'glb' ? splitChunks(bytes) : { json: bytes, binary: null, cutShort: null };
  const { json, payloads } = yield* liftPayloads(withoutByteOrderMark(chunks.json));
  const root = parseRoot(parseJson(strFromU8(json)));

  for (const item of [root.buffers, root.images].flatMap((list) => Object.values(list ?? {}))) {
    const uri = (item as { uri?: unknown } | null)?.uri;
    if (typeof uri === 'string' && uri !== '' && !isDataUri(uri)) throw needsSeparateFiles(uri);
  }
  if (chunks.cutShort) throw unreadable(chunks.cutShort);
  if (!root.asset && !root.meshes) throw unreadable('It is JSON, but not glTF.');
  const version = `${root.asset?.minVersion ?? root.asset?.version ?? 2}`;
  if (parseInt(version, 10) < 2) throw unreadable(OLD_VERSION);
  if (parseInt(version, 10) > 2) throw unreadable(`It is glTF ${quoted(version)}. Export it as glTF 2.0.`);
  const unknown = root.extensionsRequired?.find((name) => !HANDLED_EXTENSION.test(name));
  if (unknown !== undefined)
    throw unreadable(`It needs the glTF extension ${quoted(unknown)}, which this app lacks.`);
  return { root, binary: chunks.binary, payloads };
}

/** Goes by the chunks' own lengths, since exporters get the file's length and the padding wrong. */
function splitChunks(bytes: Uint8Array): {
  json: Uint8Array;
  binary: Uint8Array | null;
  cutShort: string | null;
} {
  const view = viewOf(bytes);
  if (bytes.length < 20) throw unreadable('The file is cut short.');
  if (view.getUint32(4, true) === 1) throw unreadable(OLD_VERSION);
  if (view.getUint32(4, true) !== 2 || view.getUint32(16, true) !== JSON_CHUNK)
    throw unreadable('Its GLB header is damaged.');
  const stated = view.getUint32(8, true);
  const cutShort =
    stated > bytes.length
      ? `The file is cut short: it has ${bytes.length} of its ${stated} bytes.`
      : 'One of its GLB chunks runs past the end of the file.';
  const jsonEnd = 20 + view.getUint32(12, true);
  if (jsonEnd > bytes.length) throw unreadable(cutShort);
  const json = bytes.subarray(20, jsonEnd);
  const header = [jsonEnd, (jsonEnd + 3) & ~3].find(
    (at) => at + 8 <= bytes.length && view.getUint32(at + 4, true) === BINARY_CHUNK,
  );
  if (header === undefined)
    return { json, binary: null, cutShort: stated > bytes.length + 3 ? cutShort : null };
  const end = header + 8 + view.getUint32(header, true);
  return {
    json,
    binary: bytes.subarray(header + 8, end),
    cutShort: end > bytes.length + 3 ? cutShort : null,
  };
}

function parseJson(text: string): unknown {
  let end = text.length;
  // Some exporters pad with zeros instead of spaces.
  while (text.charCodeAt(end - 1) <= 32) end--;
  try {
    return JSON.parse(text.slice(0, end));
  } catch {
    throw unreadable(text[end - 1] === '}' ? 'Its JSON is damaged.' : 'Its JSON is cut short or damaged.');
  }
}
