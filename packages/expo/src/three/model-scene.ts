import type { VertexTarget } from '@sculpt/core/editing/vertex-target';
import type { Surface } from '@sculpt/core/layers/surface';
import { type Bounds, boundsOf, transformBounds, unite } from '@sculpt/core/math/bounds';
import { matrixOf, multiply } from '@sculpt/core/math/transform';
import type { VertexRanges } from '@sculpt/core/mesh/mesh';
import { findById, meshObjects } from '@sculpt/core/project/access';
import { canBatch } from '@sculpt/core/project/batch';
import { evaluatedSurface, liveCopies } from '@sculpt/core/project/evaluate';
import { poseAt } from '@sculpt/core/project/pose';
import type { MeshObject, Project, SceneObject } from '@sculpt/core/project/project';
import { Scene } from 'three';

import { areSame } from './are-same';
import { Batches, batchNumberOf } from './batches';
import type { Written } from './surface-geometry';
import { nothingWritten, type Piece, type Supplies, SurfaceNode } from './surface-node';

/** All that decides what the meshes look like, besides the project and the look. */
export interface Presentation {
  readonly frame: number;
  readonly wireframe: boolean;
  readonly selectedId: string | null;
  /** These three are for the selected object. Under a brush it shows its source, and not its modifiers' result. */
  readonly isOutlined: boolean;
  readonly showsSource: boolean;
  readonly showsMask: boolean;
}

/** A drawn object's piece. */
export interface Shown extends Piece {
  readonly object: MeshObject;
  /** In world space. */
  readonly bounds: Bounds;
}

interface Entry extends Shown {
  /** Its own node, or the number of the batch that draws it. */
  readonly drawer: SurfaceNode | number;
  /** What it was drawn from. */
  readonly inputs: readonly unknown[];
}

const WRITTEN_AS = { positions: 'shape', sculptMask: 'mask', colors: 'paint', layerMask: 'paint' } as const;
/** With more objects than this, the small ones that stand still are drawn in batches. */
const CROWD = 120;
const NOTHING_DRAWN = { objects: [] as readonly SceneObject[], frame: 0 };

/** The project's visible meshes, as three.js objects. */
export class ModelScene {
  readonly scene = new Scene();
  bounds = unite([]);
  private readonly supplies: Supplies;
  private readonly batches: Batches;
  private entries = new Map<string, Entry>();
  private readonly written = new Map<string, Written>();
  private inputs: readonly unknown[] = [];
  private imagesVersion = 0;
  private isCrowded = false;
  private selectedId: string | null = null;
  private drawn = NOTHING_DRAWN;

  constructor(supplies: Supplies) {
    this.supplies = supplies;
    this.batches = new Batches(supplies);
    this.scene.matrixWorldAutoUpdate = false;
    this.scene.add(this.batches.group);
  }

  get shown(): Shown[] {
    return [...this.entries.values()];
  }

  noteWrite({ objectId, array }: VertexTarget, ranges: VertexRanges): void {
    const written = this.written.get(objectId) ?? nothingWritten();
    this.written.set(objectId, written);
    const list = written[WRITTEN_AS[array]];
    for (const end of ranges) list.push(end);
  }

  /** A texture, or its pixels, have arrived. */
  noteImages(): void {
    this.imagesVersion++;
  }

  /** Brings the scene up to date. After a stroke, a drag or a step of playback, it touches only what changed. */
  update(project: Project, presentation: Presentation): void {
    const { frame, ...style } = presentation;
    const inputs = [project.materials, project.images, this.imagesVersion, ...Object.values(style)];
    const changed = areSame(inputs, this.inputs) ? this.changedInPlace(project.objects, frame) : null;
    if (!changed) this.updateAll(project, presentation);
    else if (changed.length > 0) {
      for (const object of changed) this.entries.set(object.id, this.entryFor(project, object, presentation));
      this.measure();
    }
    this.inputs = inputs;
    this.drawn = { objects: project.objects, frame };
    this.written.clear();
  }

  clear(): void {
    this.replaceEntries(new Map());
    this.batches.drop();
    this.written.clear();
    this.inputs = [];
    this.drawn = NOTHING_DRAWN;
  }

  /** The objects to draw again, if each has a node of its own and keeps it. Otherwise null. */
  private changedInPlace(objects: readonly SceneObject[], frame: number): MeshObject[] | null {
    const { drawn } = this;
    if (objects.length !== drawn.objects.length) return null;
    const changed = [...this.written.keys()].flatMap((id) => findById(objects, id) ?? []);
    if (objects !== drawn.objects || frame !== drawn.frame) {
      for (let place = 0, count = objects.length; place < count; place++) {
        const object = objects[place];
        if (object === drawn.objects[place] && (frame === drawn.frame || object.keyframes.length === 0))
          continue;
        if (object.id !== drawn.objects[place].id) return null;
        if (!this.written.has(object.id)) changed.push(object);
      }
    }
    const meshes = changed.filter((object) => object.kind === 'mesh');
    const keepsNode = (object: MeshObject): boolean =>
      object.visible && this.entries.get(object.id)?.drawer instanceof SurfaceNode && !this.mayBatch(object);
    return meshes.every(keepsNode) ? meshes : null;
  }

  private mayBatch({ id, keyframes }: MeshObject): boolean {
    return this.isCrowded && id !== this.selectedId && keyframes.length === 0;
  }

  private measure(): void {
    this.bounds = unite(this.shown.map(({ bounds }) => bounds));
  }

  private updateAll(project: Project, presentation: Presentation): void {
    const objects = meshObjects(project).filter(({ visible }) => visible);
    const entries = new Map<string, Entry>();
    const batches = new Map<number, Entry[]>();
    const materials = new Set<unknown>();
    this.isCrowded = objects.length > CROWD;
    this.selectedId = presentation.selectedId;
    for (const object of objects) {
      const entry = this.entryFor(project, object, presentation);
      const { drawer } = entry;
      entries.set(object.id, entry);
      if (typeof drawer !== 'number') drawer.materials.forEach((material) => materials.add(material));
      else if (!batches.get(drawer)?.push(entry)) batches.set(drawer, [entry]);
    }
    this.replaceEntries(entries);
    this.batches.show(project, batches, presentation.wireframe);
    this.supplies.materials.keepOnly(new Set([...materials, ...this.batches.materials]));
    this.supplies.textures.keepOnly(project.images);
  }

  private replaceEntries(entries: Map<string, Entry>): void {
    this.entries.forEach(({ drawer }, id) => {
      if (typeof drawer !== 'number' && entries.get(id)?.drawer !== drawer) drawer.dispose();
    });
    this.entries = entries;
    this.measure();
  }

  private entryFor(project: Project, object: MeshObject, presentation: Presentation): Entry {
    const written = this.written.get(object.id);
    const known = this.entries.get(object.id);
    if (
      known &&
      !written &&
      areSame(this.inputsOf(project, object, known.surface, presentation), known.inputs)
    )
      return known;

    const isSelected = object.id === presentation.selectedId;
    const showsSource = isSelected && presentation.showsSource;
    const pose = matrixOf(poseAt(object, presentation.frame));
    const surface = showsSource ? object.surface : evaluatedSurface(object);
    const piece = {
      surface,
      matrices: showsSource ? liveCopies(object).map((copy) => multiply(pose, copy)) : [pose],
      isOutlined: isSelected && presentation.isOutlined,
      showsMask: isSelected && presentation.showsMask,
    };
    const common = { ...piece, object, inputs: this.inputsOf(project, object, surface, presentation) };
    if (this.mayBatch(object) && canBatch(project, surface, this.supplies.readImage)) {
      const bounds = transformBounds(pose, boundsOf(surface.mesh.positions));
      return { ...common, drawer: batchNumberOf(object.id), bounds };
    }
    const node = known?.drawer instanceof SurfaceNode ? known.drawer : new SurfaceNode(this.supplies);
    node.show(project, piece, presentation.wireframe, written ?? nothingWritten());
    if (!node.group.parent) this.scene.add(node.group);
    return { ...common, drawer: node, bounds: node.bounds };
  }

  private inputsOf(
    project: Project,
    object: MeshObject,
    surface: Surface,
    presentation: Presentation,
  ): unknown[] {
    const { frame, wireframe, selectedId, isOutlined, showsSource, showsMask } = presentation;
    const inputs: unknown[] = [object, wireframe, this.isCrowded, object.keyframes.length > 0 && frame];
    if (object.id === selectedId) inputs.push(isOutlined, showsSource, showsMask);
    for (const id of surface.materialIds) {
      const material = findById(project.materials, id);
      inputs.push(material);
      if (material?.texture) inputs.push(project.images, this.imagesVersion);
    }
    return inputs;
  }
}
