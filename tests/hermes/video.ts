import { writeMp4 } from '@sculpt/core/formats/mp4/write-mp4';
import { runJob } from '@sculpt/core/jobs/run-job';

import { turntableFrame } from '../core/support/video-frames';
import { assertEqual, check } from './support/check';

check('writes a whole MP4 with no streams or WebCodecs', async () => {
  const file = new Uint8Array(100_000);
  let size = 0;
  const renderFrame = (index: number) => turntableFrame(64, 36, index);
  await runJob(
    writeMp4({ width: 64, height: 36, fps: 24, frameCount: 30, renderFrame }, (bytes, position) => {
      file.set(bytes, position);
      size = Math.max(size, position + bytes.length);
    }),
  );
  const boxes: string[] = [];
  let at = 0;
  while (at < size && boxes.length < 4) {
    boxes.push(String.fromCharCode(...file.subarray(at + 4, at + 8)));
    at += new DataView(file.buffer).getUint32(at);
  }
  assertEqual([boxes, at], [['ftyp', 'mdat', 'moov'], size]);
});
