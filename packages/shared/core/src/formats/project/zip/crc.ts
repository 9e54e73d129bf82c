const TABLES = Array.from({ length: 8 }, () => new Int32Array(256));
for (let byte = 0; byte < 256; byte++) {
  let crc = byte;
  for (const table of TABLES) {
    for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
    table[byte] = crc;
  }
}

/** Zip's CRC-32, eight bytes at a step. `before` is the result for the bytes that came first. */
export function crc32(bytes: Uint8Array, before = 0): number {
  const lead = Math.min(bytes.length, -bytes.byteOffset & 3);
  const words = ((bytes.length - lead) >>> 3) * 2;
  let crc = addBytes(~before, bytes, 0, lead);
  if (words > 0) crc = addWords(crc, new Int32Array(bytes.buffer, bytes.byteOffset + lead, words));
  return ~addBytes(crc, bytes, lead + words * 4, bytes.length) >>> 0;
}

function addBytes(crc: number, bytes: Uint8Array, start: number, end: number): number {
  const table = TABLES[0];
  for (let i = start; i < end; i++) crc = table[(crc ^ bytes[i]) & 255] ^ (crc >>> 8);
  return crc;
}

function addWords(crc: number, words: Int32Array): number {
  const [t0, t1, t2, t3, t4, t5, t6, t7] = TABLES;
  for (let i = 0, count = words.length; i < count; i += 2) {
    const low = crc ^ words[i];
    const high = words[i + 1];
    crc =
      t7[low & 255] ^
      t6[(low >>> 8) & 255] ^
      t5[(low >>> 16) & 255] ^
      t4[low >>> 24] ^
      t3[high & 255] ^
      t2[(high >>> 8) & 255] ^
      t1[(high >>> 16) & 255] ^
      t0[high >>> 24];
  }
  return crc;
}
