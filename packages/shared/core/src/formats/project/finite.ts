const EXPONENT = 0x7f800000;

/** Reads the bits of 32-bit floats, which is several times faster than testing each as a number. */
export function allFinite({ buffer, byteOffset, byteLength }: ArrayBufferView): boolean {
  const count = byteLength >> 2;
  const words = new Int32Array(buffer, byteOffset, count);
  for (let i = 0; i < count; i++) if ((words[i] & EXPONENT) === EXPONENT) return false;
  return true;
}

export const finiteOrZero = (value: number): number => (Number.isFinite(value) ? value : 0);
