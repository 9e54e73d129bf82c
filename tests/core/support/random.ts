/** Numbers from 0 up to 1, the same for the same seed. */
export function seededRandom(seed: number) {
  let state = (Math.imul(seed, 0x9e3779b1) ^ 0x2545f491) >>> 0 || 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
}

export function fillRandomBytes(bytes: Uint8Array, random: () => number) {
  for (let i = 0; i < bytes.length; i++) bytes[i] = random() * 256;
  return bytes;
}
