import { notAllowed } from '../../errors/refusal';
import { inChunks, stage, type Job } from '../../jobs/job';
import type { Surface } from '../../layers/surface';
import { boundsOf, longestSide, unite, type Bounds } from '../../math/bounds';
import { IDENTITY_MATRIX, IDENTITY_TRANSFORM, matrixOf, multiply } from '../../math/transform';
import { transformPositions, type Matrix } from '../../math/transform';
import { add, scale, vectorAt, type Vec3 } from '../../math/vector';
import { meshObjects } from '../../project/access';
import { evaluate } from '../../project/evaluate';
import type { ImageAsset, ImagePixels, ImageReader } from '../../project/material';
import { poseAt } from '../../project/pose';
import type { MeshObject, Project } from '../../project/project';

const CHUNK = 3 * 32_768;

/** A project at one frame, and the way to its images. */
export interface ExportSource {
  readonly project: Project;
  readonly frame: number;
  /** The editor's reader. Its small copies serve wherever a texture is needed only at vertices. */
  readonly readImage: ImageReader;
  /** An image at its full size, for baking. */
  decodeImage(image: ImageAsset): Promise<ImagePixels>;
}

/** A visible object after its modifiers. `matrix` takes it into the file's space. */
export interface Part {
  readonly object: MeshObject;
  readonly surface: Surface;
  readonly matrix: Matrix;
}

/** Refuses a scene that shows nothing. */
export function visibleMeshes(project: Project): MeshObject[] {
  const all = meshObjects(project);
  const visible = all.filter((object) => object.visible);
  if (visible.length > 0) return visible;
  throw notAllowed(
    'There is nothing to export.',
    all.length > 0 ? 'Every object is hidden. Show one in the Outliner.' : 'Add a shape in Object mode.',
  );
}

export function gatherParts(
  { project, frame }: Pick<ExportSource, 'project' | 'frame'>,
  surfaceOf: (object: MeshObject) => Job<Surface> = evaluate,
): Job<Part[]> {
  return forEach(visibleMeshes(project), function* (object) {
    return { object, surface: yield* surfaceOf(object), matrix: matrixOf(poseAt(object, frame)) };
  });
}

/** Runs a job for each item, as one job. */
export function* forEach<Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Job<Result>,
  weightOf: (item: Item) => number = () => 1,
): Job<Result[]> {
  const total = items.reduce((sum, item) => sum + weightOf(item), 0);
  const results: Result[] = [];
  let done = 0;
  for (const item of items) {
    results.push(yield* stage(done / total, (done += weightOf(item)) / total, work(item)));
    yield done / total;
  }
  return results;
}

export function forEachPart<Result>(
  parts: readonly Part[],
  work: (part: Part) => Job<Result>,
): Job<Result[]> {
  return forEach(parts, work, ({ surface }) => surface.mesh.corners.length);
}

export function* placedPositions({ surface, matrix }: Part): Job<Float32Array> {
  const { positions } = surface.mesh;
  if (matrix.every((value, i) => value === IDENTITY_MATRIX[i])) return positions;
  const placed = new Float32Array(positions.length);
  yield* inChunks(positions.length, CHUNK, (start, end) =>
    placed.set(transformPositions(matrix, positions.subarray(start, end)), start),
  );
  return placed;
}

/** Leaves the part's move to be added in double precision, which a model far from the origin needs. */
export function* aroundOrigin(part: Part): Job<{ positions: Float32Array; origin: Vec3; bounds: Bounds }> {
  const origin = vectorAt(part.matrix, 4);
  const positions = yield* placedPositions({ ...part, matrix: [...part.matrix.slice(0, 12), 0, 0, 0, 1] });
  const { min, max } = yield* measure(positions);
  return { positions, origin, bounds: { min: add(min, origin), max: add(max, origin) } };
}

export function* measure(positions: Float32Array): Job<Bounds> {
  const boxes: Bounds[] = [];
  yield* inChunks(positions.length, CHUNK, (start, end) =>
    boxes.push(boundsOf(positions.subarray(start, end))),
  );
  return unite(boxes);
}

export function* boundsOfParts(parts: readonly Part[]): Job<Bounds> {
  return unite(
    yield* forEachPart(parts, function* (part) {
      return (yield* aroundOrigin(part)).bounds;
    }),
  );
}

/** Scales the scene to a size, stands it on the ground over the origin, and then applies `axes`. */
export function* standUp(parts: readonly Part[], size: number, axes = IDENTITY_MATRIX): Job<Part[]> {
  const bounds = yield* boundsOfParts(parts);
  const factor = size / longestSide(bounds);
  if (!(factor > 0 && factor < Infinity))
    throw notAllowed('This model has no size.', 'Give it a scale above 0 in Properties.');
  const [x, , z] = scale(add(bounds.min, bounds.max), 0.5);
  const position = scale([x, bounds.min[1], z], -factor);
  const fit = multiply(axes, matrixOf({ ...IDENTITY_TRANSFORM, position, scale: [factor, factor, factor] }));
  return parts.map((part) => ({ ...part, matrix: multiply(fit, part.matrix) }));
}
