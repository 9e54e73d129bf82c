import { inChunks, stage, type Job } from '../../jobs/job';
import { IDENTITY_TRANSFORM } from '../../math/transform';
import { CHUNK, pickRows, renumberByUse, type Indexed, type LooseMesh } from '../../mesh/weld/loose-mesh';
import type { Modifier } from '../../modeling/modifiers/modifier';
import { checkLimit } from '../../project/limits';
import { createMaterial } from '../../project/material';
import { NOT_A_MODEL } from '../model/file-type';
import { unreadable } from '../model/refusals';
import { weldObject, type ImportedScene } from '../model/scene';
import { asTints } from './colors';
import type { Run } from './outline';
import { parseObj, type ParsedObj } from './parse-obj';
import { forFaces, splitObjects } from './split-objects';

export function* readObj(bytes: Uint8Array, scene: ImportedScene): Job<void> {
  const obj = yield* stage(0, 0.6, parseObj(bytes));
  const { outline } = obj;
  const faces = obj.faceStarts.length - 1;
  if (obj.points.length === 0 && outline.hasUnknownLines) throw unreadable(NOT_A_MODEL);
  if (obj.points.length > 0 && faces === 0) scene.leftOut.add('pointsAndLines');
  outline.leftOut.forEach((kind) => scene.leftOut.add(kind));

  const parts = yield* stage(0.6, 0.62, splitObjects(obj));
  checkLimit('objects', parts.length);
  const scratch = new Uint32Array(Math.max(obj.points.length / 3, (obj.uvs?.values.length ?? 0) / 2));
  const materialId = materialMaker(scene, obj.colors !== null);
  let done = 0.62;
  for (const part of parts) {
    const name = part.name || scene.name;
    const materials = [...new Set(part.runs.map(({ material }) => material))];
    const share = (0.38 * faceCountOf(part.runs)) / faces;
    const loose = yield* stage(done, done + share / 3, gather(obj, part.runs, materials, scratch));
    const welded = yield* stage(done + share / 3, done + share, weldObject(name, loose));
    yield (done += share);
    if (!welded) continue;
    const levels = part.subdivisionLevels;
    const modifiers: Modifier[] =
      levels === null ? [] : [{ id: scene.newId(), type: 'subsurf', enabled: true, levels }];
    const materialIds = materials.map((material) => materialId(material, name));
    scene.place(welded, { name, transform: IDENTITY_TRANSFORM, materialIds, modifiers });
  }
}

/** Objects share the materials that the file names. Faces with none get one that is their object's own. */
function materialMaker(
  scene: ImportedScene,
  isTinted: boolean,
): (name: string, objectName: string) => string {
  const ids = new Map<string, string>();
  return (name, objectName) => {
    const known = ids.get(name);
    if (known) return known;
    const material = createMaterial(scene.newId(), name || objectName);
    scene.materials.push(isTinted ? { ...material, baseColor: [255, 255, 255, 255] } : material);
    if (name) ids.set(name, material.id);
    return material.id;
  };
}

function faceCountOf(runs: readonly Run[]): number {
  return runs.reduce((total, { firstFace, endFace }) => total + endFace - firstFace, 0);
}

/** Cuts one object out of the file's lists. */
function* gather(
  obj: ParsedObj,
  runs: readonly Run[],
  materials: readonly string[],
  scratch: Uint32Array,
): Job<LooseMesh> {
  const faces = faceCountOf(runs);
  const faceStarts = new Uint32Array(faces + 1);
  const slots = materials.length > 1 ? new Uint16Array(faces) : null;
  const slotOf = new Map(materials.map((name, slot) => [name, slot]));
  const smoothingGroups = runs.some(({ smoothing }) => smoothing !== null) ? new Uint32Array(faces) : null;
  let filled = 0;
  yield* forFaces(runs, (start, end, { material, smoothing }) => {
    const source = obj.faceStarts;
    const shift = faceStarts[filled] - source[start];
    for (let face = start + 1, to = filled + 1; face <= end; face++) faceStarts[to++] = source[face] + shift;
    slots?.fill(slotOf.get(material) ?? 0, filled, filled + end - start);
    smoothingGroups?.fill(smoothing ?? 0, filled, filled + end - start);
    filled += end - start;
  });

  function* cut(perCorner: Uint32Array): Job<Uint32Array> {
    const own = new Uint32Array(faceStarts[faces]);
    let size = 0;
    yield* forFaces(runs, (start, end) => {
      const stretch = perCorner.subarray(obj.faceStarts[start], obj.faceStarts[end]);
      own.set(stretch, size);
      size += stretch.length;
    });
    return own;
  }
  function* cutRows({ values, rows }: Indexed): Job<Indexed | null> {
    const own = yield* cut(rows);
    return (yield* hasAny(own)) ? { values, rows: own } : null;
  }

  const corners = yield* cut(obj.corners);
  const used = yield* renumberByUse(corners, scratch);
  let uvs = obj.uvs && (yield* cutRows(obj.uvs));
  if (uvs && uvs.rows.length * 2 < uvs.values.length)
    uvs = { ...uvs, values: yield* pickRows(uvs.values, 2, yield* renumberByUse(uvs.rows, scratch)) };
  const paint = obj.colors && (yield* pickRows(obj.colors, 4, used));
  return {
    points: yield* pickRows(obj.points, 3, used),
    faceStarts,
    corners,
    uvs,
    normals: obj.normals && (yield* cutRows(obj.normals)),
    smoothingGroups,
    slots,
    paint,
    tints: paint && (yield* asTints(paint)),
  };
}

function* hasAny(rows: Uint32Array): Job<boolean> {
  let found = false;
  yield* inChunks(rows.length, 8 * CHUNK, (start, end) => {
    for (let i = start; i < end && !found; i++) found = rows[i] !== 0;
  });
  return found;
}
