import type { FileOutput } from '@sculpt/core/storage/folder';

/** Gathers a file in the browser's blob store, which keeps it off the page's own heap. */
export class BlobWriter implements FileOutput {
  private parts: Blob[] = [];
  private size = 0;

  async write(bytes: Uint8Array, position = this.size): Promise<void> {
    const part = new Blob([bytes as Uint8Array<ArrayBuffer>]);
    if (position === this.size) {
      this.parts.push(part);
    } else {
      const whole = this.toBlob();
      this.parts = [whole.slice(0, position), part, whole.slice(position + bytes.length)];
    }
    this.size = Math.max(this.size, position + bytes.length);
  }

  toBlob(type?: string): Blob {
    return new Blob(this.parts, { type });
  }
}
