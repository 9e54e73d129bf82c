import { inChunks, stage, type Job } from '../../jobs/job';
import type { Surface } from '../../layers/surface';
import type { Axis } from '../../math/vector';
import { toleranceOf } from './mirror-plane';

const CHUNK = 8192;
/** Cells are this many tolerances wide, so that most searches look in only one. */
const CELL_TOLERANCES = 32;
/** Rounding may leave mirrored strokes a step apart. */
const PAINT_TOLERANCE = 2;

export type Asymmetry = 'shape' | 'paint';

/** What differs between the two sides of the plane across `axis`, or null when each is the other's reflection. */
export function* findAsymmetry(surface: Surface, axis: Axis): Job<Asymmetry | null> {
  const { positions } = surface.mesh;
  const count = positions.length / 3;
  const grid = new VertexGrid(positions);
  const fill = inChunks(count, 8 * CHUNK, (start, end) => grid.insert(start, end));
  yield* stage(0, 0.15, fill);
  const point = [0, 0, 0];
  let asymmetry: Asymmetry | null = null;
  const search = inChunks(count, CHUNK, (start, end) => {
    for (let vertex = start; vertex < end && asymmetry !== 'shape'; vertex++) {
      for (let i = 0; i < 3; i++) point[i] = positions[vertex * 3 + i];
      point[axis] *= -1;
      const twins = grid.near(point[0], point[1], point[2]);
      if (twins.length === 0) asymmetry = 'shape';
      else if (!asymmetry && !twins.some((twin) => isPaintedAlike(surface, vertex, twin)))
        asymmetry = 'paint';
    }
  });
  yield* stage(0.15, 1, search);
  return asymmetry;
}

function isPaintedAlike({ layers, sculptMask }: Surface, a: number, b: number): boolean {
  for (let i = 0; i < layers.length; i++) {
    const { colors, mask } = layers[i];
    if (mask && differ(mask.values, a, b)) return false;
    const isClear = colors[a * 4 + 3] === 0 || colors[b * 4 + 3] === 0;
    for (let channel = isClear ? 3 : 0; channel < 4; channel++) {
      if (differ(colors, a * 4 + channel, b * 4 + channel)) return false;
    }
  }
  return !differ(sculptMask, a, b);
}

function differ(values: Uint8Array, a: number, b: number): boolean {
  const gap = values[a] - values[b];
  return gap > PAINT_TOLERANCE || gap < -PAINT_TOLERANCE;
}

/** A hash grid whose buckets are chains of vertex numbers plus one. */
class VertexGrid {
  private readonly positions: Float32Array;
  private readonly tolerance: number;
  private readonly perUnit: number;
  private readonly heads: Uint32Array;
  private readonly links: Uint32Array;
  private readonly hashMask: number;

  constructor(positions: Float32Array) {
    this.positions = positions;
    this.tolerance = toleranceOf(positions);
    this.perUnit = 1 / (this.tolerance * CELL_TOLERANCES || 1);
    this.links = new Uint32Array(positions.length / 3);
    this.heads = new Uint32Array(2 ** Math.ceil(Math.log2(this.links.length + 1)));
    this.hashMask = this.heads.length - 1;
  }

  insert(start: number, end: number): void {
    const { positions, perUnit, heads, links } = this;
    for (let vertex = start, at = start * 3; vertex < end; vertex++, at += 3) {
      const bucket = this.bucketOf(
        positions[at] * perUnit,
        positions[at + 1] * perUnit,
        positions[at + 2] * perUnit,
      );
      links[vertex] = heads[bucket];
      heads[bucket] = vertex + 1;
    }
  }

  near(x: number, y: number, z: number): number[] {
    const { positions, tolerance, perUnit, heads, links } = this;
    const found: number[] = [];
    for (let i = ((x - tolerance) * perUnit) | 0; i <= (((x + tolerance) * perUnit) | 0); i++) {
      for (let j = ((y - tolerance) * perUnit) | 0; j <= (((y + tolerance) * perUnit) | 0); j++) {
        for (let k = ((z - tolerance) * perUnit) | 0; k <= (((z + tolerance) * perUnit) | 0); k++) {
          for (let vertex = heads[this.bucketOf(i, j, k)] - 1; vertex >= 0; vertex = links[vertex] - 1) {
            const dx = positions[vertex * 3] - x;
            const dy = positions[vertex * 3 + 1] - y;
            const dz = positions[vertex * 3 + 2] - z;
            if (dx * dx + dy * dy + dz * dz <= tolerance * tolerance) found.push(vertex);
          }
        }
      }
    }
    return found;
  }

  private bucketOf(i: number, j: number, k: number): number {
    return (((i | 0) * 73_856_093) ^ ((j | 0) * 19_349_663) ^ ((k | 0) * 83_492_791)) & this.hashMask;
  }
}
