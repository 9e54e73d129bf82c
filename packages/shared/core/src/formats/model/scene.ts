import { Refusal } from '../../errors/refusal';
import { finish, type Job } from '../../jobs/job';
import { createSurface } from '../../layers/surface';
import { matrixOf, transformPoint, type Transform } from '../../math/transform';
import { triangleCount, vertexCount } from '../../mesh/mesh';
import type { LooseMesh } from '../../mesh/weld/loose-mesh';
import { NotFinite } from '../../mesh/weld/points';
import { weld, type Welded } from '../../mesh/weld/weld';
import type { Modifier } from '../../modeling/modifiers/modifier';
import { createMeshObject } from '../../project/create';
import { checkLimit } from '../../project/limits';
import type { ImageAsset, Material } from '../../project/material';
import type { NewId, SceneObject } from '../../project/project';
import type { LeftOut } from './left-out';
import { quoted, unreadable } from './refusals';

const MOST_SLOTS = 65_536;
const SMALL_MESH_CORNERS = 4096;

export interface MeshPlacement {
  readonly name: string;
  readonly transform: Transform;
  readonly materialIds: readonly string[];
  readonly visible?: boolean;
  readonly modifiers?: readonly Modifier[];
}

/** What a reader has made of a file so far. */
export class ImportedScene {
  readonly objects: SceneObject[] = [];
  readonly materials: Material[] = [];
  readonly images: ImageAsset[] = [];
  readonly leftOut = new Set<LeftOut>();
  /** For whatever the file does not name. */
  readonly name: string;
  readonly newId: NewId;
  private readonly placed = new WeakSet<Welded>();
  private vertices = 0;
  private triangles = 0;

  constructor(name: string, newId: NewId) {
    this.name = name;
    this.newId = newId;
  }

  /** The same mesh may be placed many times. Each object gets its own copy of what strokes write to. */
  place(
    welded: Welded,
    { name, transform, materialIds, visible = true, modifiers = [] }: MeshPlacement,
  ): void {
    checkLimit('vertices', (this.vertices += vertexCount(welded.mesh)));
    checkLimit('triangles', (this.triangles += triangleCount(welded.mesh)));
    if (materialIds.length > MOST_SLOTS)
      throw new Refusal('too-large', 'This is too large.', 'A mesh can have up to 65,536 materials.');
    const isCopy = this.placed.has(welded);
    this.placed.add(welded);
    const mesh = isCopy ? { ...welded.mesh, positions: welded.mesh.positions.slice() } : welded.mesh;
    const colors = isCopy ? welded.baseColors?.slice() : welded.baseColors;
    const surface = createSurface(mesh, materialIds, this.newId(), colors);
    const position = transformPoint(matrixOf(transform), welded.origin);
    const object = createMeshObject(this.newId(), name, surface);
    this.add({ ...object, visible, modifiers, transform: { ...transform, position } });
  }

  add(object: SceneObject): void {
    checkLimit('objects', this.objects.length + 1);
    const { position, rotation, scale } = object.transform;
    if (![...position, ...rotation, ...scale].every((value) => Number.isFinite(Math.fround(value))))
      throw notFinite(object.name);
    this.objects.push(object);
  }
}

export function* weldObject(name: string, loose: LooseMesh): Job<Welded | null> {
  try {
    // Pausing costs a small mesh more than welding it does, and scenes have thousands.
    return loose.corners.length < SMALL_MESH_CORNERS ? finish(weld(loose)) : yield* weld(loose);
  } catch (error) {
    throw error instanceof NotFinite ? notFinite(name) : error;
  }
}

export function notFinite(name: string): Refusal {
  return unreadable(`${quoted(name)} has a position that is not a finite number.`);
}
