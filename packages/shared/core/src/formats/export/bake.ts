import { inChunks, stage, type Job } from '../../jobs/job';
import type { Composite } from '../../layers/composite';
import { clamp } from '../../math/vector';
import type { Mesh } from '../../mesh/mesh';
import type { Indexed } from '../../mesh/weld/loose-mesh';
import type { ImagePixels } from '../../project/material';
import { layOutAtlas, marginOf, type Atlas, type Patches } from './atlas';
import type { CornerColor } from './corner-paint';
import { detailOf, plainPainter, texturedPainter } from './patch-painters';
import type { PatchPainter, Run, TexturedLook } from './patch-painters';

const CHUNK = 4096;
const PIXELS_PER_SLICE = 8192;
/** Vertex colours need two pixels a side. A light mesh gets more, which follow its triangles more closely. */
const PLAIN_BUDGET = 256 * 256;
/** A textured atlas may have this many pixels for each of its texture's, within a range. */
const TEXTURED = { waste: 4, least: 1024 * 1024, most: 4096 * 2048 };
/** A smaller texture is baked magnified, or resampling would blur it. */
const SMALL_TEXTURE = 512;

export interface Baked {
  readonly pixels: ImagePixels;
  /** The mesh's corners, three per triangle. */
  readonly triangles: Uint32Array;
  /** A row for each entry of `triangles`. */
  readonly uvs: Indexed;
}

/** Bakes colours that are known at the corners. */
export function bakeColors(mesh: Mesh, patches: Patches, colorAt: CornerColor): Job<Baked> {
  const wanted = new Float32Array(patches.length / 4).fill(plainSide(patches.length / 4));
  return bake(mesh, patches, plainPainter(colorAt), wanted, PLAIN_BUDGET);
}

/** Bakes paint over a texture, at about the texture's own detail. */
export function* bakeTextured(
  mesh: Mesh,
  patches: Patches,
  composite: Composite,
  look: TexturedLook,
): Job<Baked> {
  const painter = texturedPainter(mesh, composite, look);
  const { width, height } = look.pixels;
  const zoom = clamp(SMALL_TEXTURE / Math.max(width, height), 1, look.texture.pixelated ? 32 : 4);
  const wanted = new Float32Array(patches.length / 4);
  const values = new Float64Array(painter.width * 4);
  const least = plainSide(wanted.length);
  const measure = inChunks(wanted.length, CHUNK / 2, (start, end) => {
    for (let patch = start; patch < end; patch++) {
      readPatch(painter, patches, patch, values);
      wanted[patch] = clamp(detailOf(values, look.keepsAlpha) * zoom + 1, least, 1e6);
    }
  });
  yield* stage(0, 0.05, measure);
  const budget = clamp(width * height * TEXTURED.waste, TEXTURED.least, TEXTURED.most);
  return yield* stage(0.05, 1, bake(mesh, patches, painter, wanted, budget));
}

function plainSide(count: number): number {
  return count <= PLAIN_BUDGET / 64 ? 8 : count <= PLAIN_BUDGET / 16 ? 4 : 2;
}

function* bake(
  mesh: Mesh,
  patches: Patches,
  painter: PatchPainter,
  wanted: Float32Array,
  budget: number,
): Job<Baked> {
  const atlas = yield* stage(0, 0.1, layOutAtlas(mesh, patches, wanted, budget));
  const { width, height } = atlas;
  const canvas = new Canvas(atlas, patches, painter);
  while (canvas.patch < wanted.length) {
    canvas.paintSome();
    yield 0.1 + (0.8 * canvas.patch) / wanted.length;
  }
  const pixels = { width, height, rgba: new Uint8Array(canvas.words.buffer) };
  return { pixels, ...(yield* stage(0.9, 1, unwrap(atlas, patches))) };
}

/** A triangle is read as half of a parallelogram, so that its values run on past its long edge. */
function readPatch(painter: PatchPainter, patches: Patches, patch: number, values: Float64Array): void {
  const { width } = painter;
  const sides = patches[patch * 4 + 2] === patches[patch * 4 + 3] ? 3 : 4;
  for (let side = 0; side < sides; side++)
    painter.readValues(patches[patch * 4 + side], values, side * width);
  for (let i = 0; sides === 3 && i < width; i++)
    values[3 * width + i] = values[i] + values[2 * width + i] - values[width + i];
}

class Canvas {
  readonly words: Int32Array;
  /** The first patch that is not finished, and its next row. */
  patch = 0;
  private row = 0;
  private readonly atlas: Atlas;
  private readonly patches: Patches;
  private readonly painter: PatchPainter;
  private readonly cornerValues: Float64Array;
  private readonly run: Run;
  /** How the values change across a patch, below its diagonal and above it. */
  private readonly slopes: readonly [number[], number[]];
  /** By a square's side, how far across the patch each column or row lies, from 0 to 1. */
  private readonly places: number[][] = [];

  constructor(atlas: Atlas, patches: Patches, painter: PatchPainter) {
    this.atlas = atlas;
    this.patches = patches;
    this.painter = painter;
    this.cornerValues = new Float64Array(painter.width * 4);
    this.words = new Int32Array(atlas.width * atlas.height);
    const zeros = (): number[] => new Array<number>(painter.width).fill(0);
    this.slopes = [zeros(), zeros()];
    // Unused pixels show in the smallest mipmaps, so they get one of the model's colours.
    painter.readValues(patches[0], this.cornerValues, 0);
    const starts = [...this.cornerValues.subarray(0, painter.width)];
    this.run = {
      words: this.words,
      starts,
      slopes: zeros(),
      places: [0],
      at: 0,
      firstColumn: 0,
      endColumn: 1,
    };
    painter.paint(this.run);
    this.words.fill(this.words[0]);
  }

  paintSome(): void {
    const { words, patches, painter } = this;
    const { width, squares } = this.atlas;
    const { colorAt } = painter;
    let { patch, row } = this;
    for (let pixels = 0, count = patches.length / 4; pixels < PIXELS_PER_SLICE && patch < count;) {
      const side = squares[patch * 3 + 2];
      const at = (squares[patch * 3 + 1] + row) * width + squares[patch * 3];
      const first = patch * 4;
      if (side === 2 && colorAt && patches[first + 2] !== patches[first + 3]) {
        words[at] = colorAt(patches[first]);
        words[at + 1] = colorAt(patches[first + 1]);
        words[at + width + 1] = colorAt(patches[first + 2]);
        words[at + width] = colorAt(patches[first + 3]);
        row = side;
      } else {
        if (row === 0) this.startPatch(patch, side);
        this.paintRow(at, side, row++, patches[first + 2] === patches[first + 3]);
      }
      pixels += side;
      if (row < side) continue;
      row = 0;
      patch++;
    }
    this.patch = patch;
    this.row = row;
  }

  private startPatch(patch: number, side: number): void {
    const { painter, cornerValues: values, slopes } = this;
    readPatch(painter, this.patches, patch, values);
    for (let i = 0, { width } = painter; i < width; i++) {
      slopes[0][i] = values[2 * width + i] - values[3 * width + i];
      slopes[1][i] = values[width + i] - values[i];
    }
    const margin = marginOf(side);
    this.run.places = this.places[side] ??= Array.from({ length: side }, (_, pixel) =>
      clamp((pixel + 0.5 - margin) / (side - 2 * margin), 0, 1),
    );
  }

  /** A row is two runs, which meet at the diagonal. */
  private paintRow(at: number, side: number, row: number, isTriangle: boolean): void {
    const { words, run, painter, cornerValues: values } = this;
    const { width } = painter;
    const { starts } = run;
    const down = run.places[row];
    // Past a triangle's gutter, the last pixel repeats.
    const firstColumn = isTriangle ? Math.max(0, Math.floor(row - 2 * marginOf(side) - 1)) : 0;
    run.at = at;
    for (let half = 0; half < 2; half++) {
      const top = half * width;
      const bottom = (3 - half) * width;
      for (let i = 0; i < width; i++) starts[i] = values[i] + (values[bottom + i] - values[top + i]) * down;
      run.slopes = this.slopes[half];
      run.firstColumn = half === 0 ? firstColumn : row;
      run.endColumn = half === 0 ? row : side;
      painter.paint(run);
    }
    if (firstColumn > 0) words.fill(words[at + firstColumn], at, at + firstColumn);
  }
}

/** The patches as triangles, with their places in the atlas. */
function* unwrap({ width, height, squares }: Atlas, patches: Patches): Job<Omit<Baked, 'pixels'>> {
  const count = patches.length / 4;
  const triangles = new Uint32Array(count * 6);
  const rows = new Uint32Array(count * 6);
  const values = new Float32Array(count * 8);
  const filled = { entries: 0, rows: 0 };
  yield* inChunks(count, 2 * CHUNK, (start, end) => {
    let { entries: to, rows: row } = filled;
    for (let patch = start; patch < end; patch++) {
      const sides = patches[patch * 4 + 2] === patches[patch * 4 + 3] ? 3 : 4;
      const margin = marginOf(squares[patch * 3 + 2]);
      const span = squares[patch * 3 + 2] - 2 * margin;
      for (let side = 0; side < sides; side++) {
        values[(row + side) * 2] =
          (squares[patch * 3] + margin + (side === 1 || side === 2 ? span : 0)) / width;
        values[(row + side) * 2 + 1] = (squares[patch * 3 + 1] + margin + (side >= 2 ? span : 0)) / height;
      }
      for (let side = 2; side < sides; side++, to += 3) {
        triangles[to] = patches[patch * 4];
        triangles[to + 1] = patches[patch * 4 + side - 1];
        triangles[to + 2] = patches[patch * 4 + side];
        rows[to] = row;
        rows[to + 1] = row + side - 1;
        rows[to + 2] = row + side;
      }
      row += sides;
    }
    Object.assign(filled, { entries: to, rows: row });
  });
  return {
    triangles: triangles.subarray(0, filled.entries),
    uvs: { values: values.subarray(0, filled.rows * 2), rows: rows.subarray(0, filled.entries) },
  };
}
