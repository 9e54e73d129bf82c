import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const hasFfmpeg = spawnSync('ffmpeg', ['-version']).status === 0;

function run(tool: string, file: Uint8Array, before: string, after = ''): Buffer {
  const folder = mkdtempSync(join(tmpdir(), 'mp4-'));
  try {
    const path = join(folder, 'video.mp4');
    writeFileSync(path, file);
    const args = ['-v', 'warning', ...before.split(' '), '-i', path, ...after.split(' ').filter(Boolean)];
    const { status, stdout, stderr } = spawnSync(tool, args, { maxBuffer: 2 ** 29 });
    if (status !== 0 || stderr.length > 0) throw new Error(`${tool}: ${stderr}`);
    return stdout;
  } finally {
    rmSync(folder, { recursive: true });
  }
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
