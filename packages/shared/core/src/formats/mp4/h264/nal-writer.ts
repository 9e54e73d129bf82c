/** Writes the bits of one NAL unit at a time, escaping what would read as a start code. */
export class NalWriter {
  private readonly bytes: Uint8Array;
  private size = 0;
  private pending = 0;
  private pendingBits = 0;
  private zeroRun = 0;

  constructor(capacity: number) {
    this.bytes = new Uint8Array(capacity);
  }

  /** Every unit written here is a parameter set or a reference picture, so all get the top priority. */
  begin(unitType: number): void {
    this.size = 0;
    this.bits(0x60 | unitType, 8);
  }

  /** At most 24 bits at a time. */
  bits(value: number, length: number): void {
    const pending = (this.pending << length) | value;
    let count = this.pendingBits + length;
    while (count >= 8) {
      count -= 8;
      const byte = (pending >> count) & 255;
      if (byte <= 3 && this.zeroRun === 2) {
        this.bytes[this.size++] = 3;
        this.zeroRun = 0;
      }
      this.bytes[this.size++] = byte;
      this.zeroRun = byte === 0 ? this.zeroRun + 1 : 0;
    }
    this.pending = pending & 255;
    this.pendingBits = count;
  }

  flag(on: boolean): void {
    this.bits(on ? 1 : 0, 1);
  }

  /** Exp-Golomb, ue(v). */
  unsigned(value: number): void {
    const length = 32 - Math.clz32(value + 1);
    if (length > 1) this.bits(0, length - 1);
    this.bits(value + 1, length);
  }

  /** Exp-Golomb, se(v). */
  signed(value: number): void {
    this.unsigned(value > 0 ? 2 * value - 1 : -2 * value);
  }

  /** Ends the unit and returns it behind its big-endian length, as MP4 stores it. */
  finish(lengthBytes: 2 | 4): Uint8Array {
    this.flag(true);
    this.bits(0, -this.pendingBits & 7);
    const unit = new Uint8Array(lengthBytes + this.size);
    for (let i = 0; i < lengthBytes; i++) unit[i] = this.size >>> (8 * (lengthBytes - 1 - i));
    unit.set(this.bytes.subarray(0, this.size), lengthBytes);
    return unit;
  }
}
