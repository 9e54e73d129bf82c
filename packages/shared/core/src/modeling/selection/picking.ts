import { invert, multiply, transformDirection, transformPoint, type Matrix } from '../../math/transform';
import { clamp, distance, lerp, vectorAt, type Vec2, type Vec3 } from '../../math/vector';
import { rayThrough, toScreen, worldPerPoint, type View } from '../../math/view';
import { edgesOf } from '../../mesh/edges';
import { vertexCount, type MeshGeometry } from '../../mesh/mesh';
import { raycast } from '../../spatial/raycast';
import type { SurfacePoint } from '../../spatial/surface-point';
import { convert, facesWith, fromFlags, selectOnly, type ElementKind, type Selection } from './selection';

/** In screen points: half of a fingertip. */
const TAP_REACH = 22;
const MOST_SIGHT_TESTS = 64;

/** A mesh as it stands before a camera. */
export interface Sight {
  readonly mesh: MeshGeometry;
  readonly toWorld: Matrix;
  readonly view: View;
}

interface Candidate {
  readonly element: number;
  /** From the tap, in screen points. */
  readonly gap: number;
  /** A place on it near the tap, in the mesh's own space. */
  readonly point: Vec3;
}

/**
 * The element that a tap means: the nearest visible one within a finger's reach, else a hidden one right under the
 * finger, else the nearest one of the face that was tapped.
 */
export function pickElement(sight: Sight, kind: ElementKind, tap: Vec2): number | null {
  const { mesh } = sight;
  const hit = hitAt(sight, tap);
  if (kind === 'face' && hit) return hit.face;
  const screen = project(sight);
  const search = kind === 'vertex' ? verticesNear : edgesNear;
  const near = search(mesh, screen, tap, TAP_REACH);
  let chosen =
    near.slice(0, MOST_SIGHT_TESTS).find(({ point }) => isVisible(sight, point)) ??
    near.find(({ gap }) => gap < TAP_REACH / 2);
  if (!chosen && hit) {
    const { members } = convert(mesh, selectOnly(mesh, 'face', [hit.face]), kind);
    chosen = search(mesh, screen, tap, Infinity, members)[0];
  }
  if (!chosen || kind !== 'face') return chosen?.element ?? null;
  const faces = facesWith(mesh, selectOnly(mesh, 'edge', [chosen.element]), 'some').members;
  const besideEdge = hitAt(
    sight,
    justPast(tap, toScreen(sight.view, transformPoint(sight.toWorld, chosen.point))),
  );
  return besideEdge && faces.includes(besideEdge.face) ? besideEdge.face : faces[0];
}

/** Of several copies of a mesh, as under Mirror or Array, the one that a tap lands on; the first if it misses all. */
export function tappedCopy(copies: readonly Sight[], tap: Vec2): Sight {
  const depths = copies.map((copy) => hitAt(copy, tap)?.distance ?? Infinity);
  return copies[depths.indexOf(Math.min(...depths))];
}

/** Everything that lies wholly in the box between two screen points, on the far side too. */
export function pickInBox(sight: Sight, kind: ElementKind, from: Vec2, to: Vec2): Selection {
  const screen = project(sight);
  const [left, right] = [Math.min(from[0], to[0]), Math.max(from[0], to[0])];
  const [top, bottom] = [Math.min(from[1], to[1]), Math.max(from[1], to[1])];
  const count = vertexCount(sight.mesh);
  const flags = new Uint8Array(count);
  for (let vertex = 0; vertex < count; vertex++) {
    const x = screen[vertex * 3];
    const y = screen[vertex * 3 + 1];
    if (x >= left && x <= right && y >= top && y <= bottom) flags[vertex] = 1;
  }
  return convert(sight.mesh, fromFlags('vertex', flags), kind);
}

function justPast(from: Vec2, to: Vec2): Vec2 {
  const share = 1 + 2 / (Math.hypot(to[0] - from[0], to[1] - from[1]) || 1);
  return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
}

/** Its distance is in world units. */
function hitAt({ mesh, toWorld, view }: Sight, at: Vec2, farthest = Infinity): SurfacePoint | null {
  const toLocal = invert(toWorld);
  if (!toLocal) return null;
  const { origin, direction } = rayThrough(view, at);
  const ray = { origin: transformPoint(toLocal, origin), direction: transformDirection(toLocal, direction) };
  return raycast(mesh, ray, farthest);
}

function isVisible(sight: Sight, point: Vec3): boolean {
  const { view } = sight;
  const world = transformPoint(sight.toWorld, point);
  const at = toScreen(view, world);
  const depth = distance(rayThrough(view, at).origin, world);
  return hitAt(sight, at, depth - worldPerPoint(view, world)) === null;
}

/** Per vertex, its screen x and y and its clip w. Behind the camera, x is NaN, which is near nothing. */
function project({ mesh, toWorld, view }: Sight): Float32Array {
  const matrix = multiply(view.projection, multiply(view.worldToCamera, toWorld));
  const [xx, xy, , xw, yx, yy, , yw, zx, zy, , zw, tx, ty, , tw] = matrix;
  const { positions } = mesh;
  const [halfWidth, halfHeight] = [view.width / 2, view.height / 2];
  const size = positions.length;
  const screen = new Float32Array(size);
  for (let i = 0; i < size; i += 3) {
    const x = positions[i];
    const y = positions[i + 1];
    const z = positions[i + 2];
    const w = xw * x + yw * y + zw * z + tw;
    screen[i] = w > 0 ? (1 + (xx * x + yx * y + zx * z + tx) / w) * halfWidth : NaN;
    screen[i + 1] = (1 - (xy * x + yy * y + zy * z + ty) / w) * halfHeight;
    screen[i + 2] = w;
  }
  return screen;
}

const nearestFirst = (a: Candidate, b: Candidate): number => a.gap - b.gap;

function verticesNear(
  mesh: MeshGeometry,
  screen: Float32Array,
  [tapX, tapY]: Vec2,
  reach: number,
  among?: Uint32Array,
): Candidate[] {
  const found: Candidate[] = [];
  for (let i = 0, count = among ? among.length : vertexCount(mesh); i < count; i++) {
    const element = among ? among[i] : i;
    const x = screen[element * 3] - tapX;
    const y = screen[element * 3 + 1] - tapY;
    if (x * x + y * y <= reach * reach)
      found.push({ element, gap: Math.hypot(x, y), point: vectorAt(mesh.positions, element) });
  }
  return found.sort(nearestFirst);
}

function edgesNear(
  mesh: MeshGeometry,
  screen: Float32Array,
  [tapX, tapY]: Vec2,
  reach: number,
  among?: Uint32Array,
): Candidate[] {
  const { ends, count: edges } = edgesOf(mesh);
  const found: Candidate[] = [];
  for (let i = 0, count = among ? among.length : edges; i < count; i++) {
    const element = among ? among[i] : i;
    const from = ends[element * 2];
    const to = ends[element * 2 + 1];
    const x = screen[from * 3] - tapX;
    const alongX = screen[to * 3] - screen[from * 3];
    if ((x > reach && x + alongX > reach) || (x < -reach && x + alongX < -reach)) continue;
    const y = screen[from * 3 + 1] - tapY;
    const alongY = screen[to * 3 + 1] - screen[from * 3 + 1];
    if ((y > reach && y + alongY > reach) || (y < -reach && y + alongY < -reach)) continue;
    const onScreen = clamp(-(x * alongX + y * alongY) / (alongX * alongX + alongY * alongY || 1), 0, 1);
    const gap = Math.hypot(x + alongX * onScreen, y + alongY * onScreen);
    if (!(gap <= reach)) continue;
    const nearness = onScreen / screen[to * 3 + 2];
    // Away from its ends, since a hidden edge may well end at a visible vertex.
    const share = clamp(nearness / (nearness + (1 - onScreen) / screen[from * 3 + 2]), 0.1, 0.9);
    found.push({
      element,
      gap,
      point: lerp(vectorAt(mesh.positions, from), vectorAt(mesh.positions, to), share),
    });
  }
  return found.sort(nearestFirst);
}
