export type Shade = (x: number, y: number) => readonly number[];

/** RGBA rows from the bottom up. `shade` counts y from the top. */
export function drawFrame(width: number, height: number, shade: Shade): Uint8Array {
  const pixels = new Int32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const colour = shade(x, y);
      pixels[(height - 1 - y) * width + x] = colour[0] | (colour[1] << 8) | (colour[2] << 16) | (255 << 24);
    }
  }
  return new Uint8Array(pixels.buffer);
}

const BACKDROP = [118, 118, 118];

/** A lit, ridged and painted ball that covers a share of a still backdrop and turns once in 120 frames. */
export function turntableFrame(width: number, height: number, index: number, share = 0.25): Uint8Array {
  const radius = Math.sqrt((share * width * height) / Math.PI);
  const turn = (index * Math.PI) / 60;
  const centre = width / 2 + 0.2 * radius * Math.sin(turn);
  return drawFrame(width, height, (column, row) => {
    const x = (column - centre) / radius;
    const y = (height / 2 - row) / radius;
    if (x * x + y * y >= 1) return BACKDROP;
    const z = Math.sqrt(1 - x * x - y * y);
    const around = Math.atan2(x, z) + turn;
    const ridges = 0.12 * Math.sin(14 * around) * Math.sin(17 * y);
    const light = 0.25 + 0.65 * Math.max(0, 0.5 * y - 0.4 * x + 0.75 * z + ridges);
    const paint = Math.min(1, Math.max(0, 12 * Math.sin(3 * around + 4 * y)));
    return [light * (230 - 150 * paint), light * (150 + 10 * paint), light * (110 + 120 * paint)];
  });
}
