import { runJudge, temporaryFile } from '../../support/judges';

function run(tool: 'ffmpeg' | 'ffprobe', file: Uint8Array, before: string, after?: string): Buffer {
  const input = ['-i', temporaryFile('video.mp4', file)];
  const { bytes, errors } = runJudge(tool, [
    '-v',
    'warning',
    ...before.split(' '),
    ...input,
    ...(after?.split(' ') ?? []),
  ]);
  if (errors) throw new Error(`${tool}: ${errors}`);
  return bytes;
}

export function probe(file: Uint8Array) {
  const { streams, packets } = JSON.parse(
    run('ffprobe', file, '-show_streams -show_packets -of json').toString(),
  );
  return { stream: streams[0], packets: packets as { flags: string; size: string }[] };
}

const STRICT = '-threads 1 -xerror -err_detect +bitstream+buffer+explode+compliant+aggressive';

/** Every frame as planar Y'CbCr, exactly as decoded. Any warning throws. */
export function decodeSamples(file: Uint8Array): Buffer {
  return run('ffmpeg', file, STRICT, '-f rawvideo -');
}

/** Every frame as RGBA from the bottom up, in the colours that the file's own tags give. Any warning throws. */
export function decodeRgba(file: Uint8Array): Buffer {
  return run(
    'ffmpeg',
    file,
    STRICT,
    '-vf scale=flags=neighbor+accurate_rnd+full_chroma_int,format=rgba,vflip -f rawvideo -',
  );
}
