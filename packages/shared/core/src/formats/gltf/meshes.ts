import { stage, type Job } from '../../jobs/job';
import type { Matrix } from '../../math/transform';
import type { Welded } from '../../mesh/weld/weld';
import { quoted } from '../model/refusals';
import { weldObject, type ImportedScene } from '../model/scene';
import { assemble, type Piece } from './assemble';
import { morphed, skinned, transformed } from './deform';
import type { GltfFile } from './gltf-file';
import { MaterialReader } from './materials';
import { hasTriangles, PrimitiveReader } from './primitives';
import type { Primitive } from './schema';
import { reversed } from './triangles';

/** What is frozen into a mesh's points, because an object's transform cannot hold it. */
export interface Pose {
  readonly weights: readonly number[];
  readonly joints: readonly Matrix[] | null;
  /** Applied to every point that no joint holds. */
  readonly baked: Matrix | null;
  readonly isInsideOut: boolean;
}

export interface BuiltMesh {
  readonly welded: Welded;
  readonly materialIds: readonly string[];
}

/** Builds each mesh once for all the nodes that show it in the same pose. */
export class MeshBuilder {
  private readonly file: GltfFile;
  private readonly primitives: PrimitiveReader;
  private readonly materials: MaterialReader;
  private readonly built = new Map<string, BuiltMesh | null>();

  constructor(file: GltfFile, scene: ImportedScene) {
    this.file = file;
    this.primitives = new PrimitiveReader(file);
    this.materials = new MaterialReader(file, scene);
  }

  /** Null when the mesh has no faces. */
  *build(mesh: number, pose: Pose, name: string): Job<BuiltMesh | null> {
    const key = pose.joints ? null : `${mesh} ${pose.weights} ${pose.baked}`;
    const known = key ? this.built.get(key) : undefined;
    if (known !== undefined) return known;
    const primitives = this.file.item('meshes', mesh).primitives?.filter(hasTriangles) ?? [];
    const pieces: Piece[] = [];
    for (const [at, primitive] of primitives.entries()) {
      const share = 0.3 / primitives.length;
      const piece = yield* stage(at * share, (at + 1) * share, this.readPiece(primitive, pose, name));
      if (piece) pieces.push(piece);
    }
    const looks = [...new Set(pieces.map(({ look }) => look))];
    const loose = pieces.length > 0 ? yield* stage(0.3, 0.4, assemble(pieces, looks)) : null;
    const welded = loose && (yield* stage(0.4, 1, weldObject(name, loose)));
    const built = welded && { welded, materialIds: looks.map(({ material }) => material.id) };
    if (key) this.built.set(key, built);
    return built;
  }

  private *readPiece(primitive: Primitive, pose: Pose, name: string): Job<Piece | null> {
    const data = yield* this.primitives.read(primitive, `The mesh ${quoted(name)}`);
    const stored = yield* data.attribute('POSITION', 3);
    if (!stored || data.corners.length === 0) return null;
    let points = yield* morphed(stored, data, primitive, pose.weights);
    if (pose.joints) points = yield* skinned(points, data, pose.joints, pose.baked ?? undefined);
    else if (pose.baked) points = yield* transformed(points, pose.baked);
    const colors = yield* data.attribute('COLOR_0', 3);
    const look = yield* this.materials.lookOf(primitive.material, colors !== null);
    return {
      look,
      corners: pose.isInsideOut ? yield* reversed(data.corners) : data.corners,
      points,
      // They only tell which edges are hard, so they need not follow the pose.
      normals: yield* data.attribute('NORMAL', 3),
      uvs: (yield* data.attribute(`TEXCOORD_${look.uvSet}`, 2)) ?? (yield* data.attribute('TEXCOORD_0', 2)),
      colors,
    };
  }
}
