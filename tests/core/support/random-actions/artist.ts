import type { Edit, ProjectEditor } from '@sculpt/core/editing/editor';
import { readyToShow, type SlowEdit } from '@sculpt/core/editing/slow-edit';
import { JobCancelled, runJob } from '@sculpt/core/jobs/run-job';
import { boundsOf, transformBounds } from '@sculpt/core/math/bounds';
import type { Rgb } from '@sculpt/core/math/color';
import { rotationOfDegrees } from '@sculpt/core/math/rotation';
import { matrixOf, transformPoint, type Transform } from '@sculpt/core/math/transform';
import { add, length, lerp, normalize, scale, subtract, vectorAt } from '@sculpt/core/math/vector';
import type { Vec2, Vec3 } from '@sculpt/core/math/vector';
import { toScreen } from '@sculpt/core/math/view';
import { faceCount, faceVertices } from '@sculpt/core/mesh/mesh';
import { sizeOf, stackSizes } from '@sculpt/core/modeling/modifiers/size';
import { meshObjects } from '@sculpt/core/project/access';
import { poseAt } from '@sculpt/core/project/pose';
import type { MeshObject, Project } from '@sculpt/core/project/project';
import { seededRandom } from '../random';
import { viewFrom } from '../strokes';

/** An action, and how often it is chosen beside the others. */
export type Actions = Record<string, readonly [weight: number, act: (artist: Artist) => unknown]>;

/** The action has nothing to work on, or would make the run slow. */
export class Skipped extends Error {}

/** Random choices, and the ways in which the app hands them to the editor. */
export class Artist {
  readonly random: () => number;
  /** The choices made for the current action, to describe a failure. */
  notes: unknown[] = [];
  private selectedId: string | null = null;

  constructor(
    seed: number,
    public editor: ProjectEditor,
    private readonly mostFaces: number,
  ) {
    this.random = seededRandom(seed);
  }

  get project() {
    return this.editor.project;
  }

  chance = (share = 0.5) => this.random() < share;
  between = (low: number, high: number) => low + (high - low) * this.random();
  whole = (low: number, high: number) => Math.floor(this.between(low, high + 1));
  /** Often one of the ends, as a slider gives. */
  fraction = () => this.pick([0, 1, 1, this.random(), this.random(), this.random()]);
  color = (): Rgb => [this.whole(0, 255), this.whole(0, 255), this.whole(0, 255)];
  frame = () => this.pick([0, 0, 10, this.whole(0, 120)]);
  name = () => this.pick(['Arm', 'Base', ' ', 'Łódź 🐙', 'a/b "c"\n#d', 'Layer 1']);

  pick<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new Skipped();
    return items[this.whole(0, items.length - 1)];
  }

  noted<Value>(value: Value) {
    this.notes.push(value);
    return value;
  }

  /** Some parts are 0, as after a drag along one axis. */
  vector(reach: number): Vec3 {
    const part = () => (this.chance(0.3) ? 0 : this.between(-reach, reach));
    return [part(), part(), part()];
  }

  factors(): Vec3 {
    const factor = () => this.pick([1, 1, 1, -1, this.between(0.3, 2), this.between(0.3, 2)]);
    return [factor(), factor(), factor()];
  }

  transform(): Transform {
    return { position: this.vector(1), rotation: rotationOfDegrees(this.vector(180)), scale: this.factors() };
  }

  /** Mostly the mesh that was last worked on, so that edits pile up. */
  mesh(): MeshObject {
    const meshes = meshObjects(this.project);
    const object =
      (this.chance(0.85) && meshes.find(({ id }) => id === this.selectedId)) || this.pick(meshes);
    this.selectedId = object.id;
    return object;
  }

  layer({ id, surface } = this.mesh()) {
    return { objectId: id, layerId: this.pick([...surface.layers, ...surface.layers.slice(1)]).id };
  }

  /** A view of the whole object, and screen points that lie on it. */
  look(object: MeshObject) {
    const { mesh } = object.surface;
    const frame = this.frame();
    const toWorld = matrixOf(poseAt(object, frame));
    const { min, max } = transformBounds(toWorld, boundsOf(mesh.positions));
    const [target, size] = [lerp(min, max, 0.5), length(subtract(max, min)) || 1];
    const eye = add(target, scale(normalize(add(this.vector(1), [0, 0, 0.01])), size * this.between(0.7, 2)));
    const view = viewFrom(eye, { target, isOrthographic: this.chance(0.2) });
    const spot = (): Vec2 => {
      const [a, b, c] = faceVertices(mesh, this.whole(0, faceCount(mesh) - 1)).map((vertex) =>
        vectorAt(mesh.positions, vertex),
      );
      return toScreen(view, transformPoint(toWorld, lerp(a, lerp(b, c, 0.5), this.random())));
    };
    return { objectId: object.id, mesh, frame, toWorld, view, size, spot };
  }

  /** Skips the action if the project would be too large to check after every step. */
  affordable(project: Project) {
    if (facesIn(project) > Math.max(this.mostFaces, facesIn(this.project))) throw new Skipped();
    return project;
  }

  apply(edit: Edit) {
    this.editor.apply('Edit', (project, newId) => this.affordable(edit(project, newId)));
  }

  /** As a slider does: several values, and then a lift or a cancel. */
  drag(edit: () => Edit) {
    const preview = this.editor.preview('Drag');
    try {
      for (let left = this.whole(1, 3); left > 0; left--) {
        const next = edit();
        preview.show((project, newId) => this.affordable(next(project, newId)));
      }
      if (this.chance(0.8)) preview.commit();
    } finally {
      preview.cancel();
    }
  }

  /** Sometimes it is first started and cancelled, which must leave nothing half made. */
  async applySlowly(objectId: string, edit: SlowEdit) {
    if (this.chance(0.2)) {
      const signal = { aborted: false };
      const clock = { now: () => 0, pause: async () => void (signal.aborted ||= this.chance(0.05)) };
      await runJob(readyToShow(edit(this.project), objectId), { clock, signal, sliceMs: 0 }).catch(
        (error) => {
          if (!(error instanceof JobCancelled)) throw error;
        },
      );
    }
    const edited = this.affordable(await runJob(edit(this.project)));
    await runJob(readyToShow(edited, objectId));
    this.apply(() => edited);
  }
}

/** As if every modifier were on. */
function facesIn(project: Project) {
  const sizes = meshObjects(project).flatMap(({ surface, modifiers }) =>
    stackSizes(
      sizeOf(surface.mesh),
      modifiers.map((modifier) => ({ ...modifier, enabled: true })),
    ),
  );
  return sizes.reduce((total, { faces }) => total + faces, 0);
}
