import { EncodedPacket, EncodedVideoPacketSource, Mp4OutputFormat, NullTarget, Output } from 'mediabunny';
import type { EncodedFrame } from './h264/encoder';
import { chooseLevel, type VideoFormat } from './h264/format';
import { codecName, decoderConfiguration } from './h264/headers';

export interface FilePiece {
  bytes: Uint8Array;
  position: number;
}

/** mediabunny's StreamTarget needs web streams, which Hermes lacks, so this overrides the method behind it. */
class CollectingTarget extends NullTarget {
  private runs: { parts: Uint8Array[]; start: number; end: number }[] = [];

  _write(data: Uint8Array, position: number): void {
    let run = this.runs[this.runs.length - 1];
    if (run?.end !== position) this.runs.push((run = { parts: [], start: position, end: position }));
    run.parts.push(data.slice()); // The muxer reuses its buffers.
    run.end += data.length;
  }

  take(): FilePiece[] {
    return this.runs.splice(0).map(({ parts, start, end }) => {
      const bytes = new Uint8Array(end - start);
      let at = 0;
      for (const part of parts) {
        bytes.set(part, at);
        at += part.length;
      }
      return { bytes, position: start };
    });
  }
}

/** Wraps H.264 frames in an MP4 file. Each call returns the pieces of the file that became ready. */
export class Mp4Muxer {
  private readonly target = new CollectingTarget();
  private readonly track = new EncodedVideoPacketSource('avc');
  private readonly output = new Output({
    format: new Mp4OutputFormat({ fastStart: false }),
    target: this.target,
  });
  private readonly frameSizes: number[] = [];
  private readonly description: Uint8Array;

  constructor(private readonly format: VideoFormat) {
    this.description = decoderConfiguration(format, this.level());
    this.output.addVideoTrack(this.track, { frameRate: format.fps });
  }

  async add({ bytes, isKey }: EncodedFrame): Promise<FilePiece[]> {
    const { width, height, fps } = this.format;
    const index = this.frameSizes.length;
    const packet = new EncodedPacket(bytes, isKey ? 'key' : 'delta', index / fps, 1 / fps);
    if (index === 0) {
      await this.output.start();
      await this.track.add(packet, {
        decoderConfig: {
          codec: codecName(this.level()),
          codedWidth: width,
          codedHeight: height,
          description: this.description,
          colorSpace: { primaries: 'bt709', transfer: 'bt709', matrix: 'bt709', fullRange: false },
        },
      });
    } else {
      await this.track.add(packet);
    }
    this.frameSizes.push(bytes.length);
    return this.target.take();
  }

  async finish(): Promise<FilePiece[]> {
    // The level depends on the bit rate, known only now. The muxer reads the description as it writes the index.
    this.description.set(decoderConfiguration(this.format, this.level()));
    await this.output.finalize();
    return this.target.take();
  }

  private level(): number {
    return chooseLevel(this.format, this.frameSizes);
  }
}
