import type { VertexTarget } from '@sculpt/core/editing/vertex-target';
import type { Surface } from '@sculpt/core/layers/surface';
import { type Bounds, boundsOf, transformBounds, unite } from '@sculpt/core/math/bounds';
import { matrixOf, multiply } from '@sculpt/core/math/transform';
import type { VertexRanges } from '@sculpt/core/mesh/mesh';
import { findById, meshObjects } from '@sculpt/core/project/access';
import { canBatch } from '@sculpt/core/project/batch';
import { evaluatedSurface, liveCopies } from '@sculpt/core/project/evaluate';
import { poseAt } from '@sculpt/core/project/pose';
import type { MeshObject, Project } from '@sculpt/core/project/project';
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
    if (typeof this.entries.get(objectId)?.drawer === 'number') this.inputs = [];
  }

  /** A texture, or its pixels, have arrived. */
  noteImages(): void {
    this.imagesVersion++;
  }

  /** Brings the scene up to date. While only strokes have happened, it touches only what they did. */
  update(project: Project, presentation: Presentation): void {
    const inputs = [project, this.imagesVersion, ...Object.values(presentation)];
    if (!areSame(inputs, this.inputs)) this.updateAll(project, presentation);
    else {
      for (const id of this.written.keys()) {
        const object = this.entries.get(id)?.object;
        if (!object) continue;
        const entry = this.entryFor(project, object, presentation);
        this.entries.set(id, entry);
        this.bounds = unite([this.bounds, entry.bounds]);
      }
    }
    this.inputs = inputs;
    this.written.clear();
  }

  clear(): void {
    this.replaceEntries(new Map());
    this.batches.drop();
    this.written.clear();
    this.inputs = [];
  }

  private updateAll(project: Project, presentation: Presentation): void {
    const objects = meshObjects(project).filter(({ visible }) => visible);
    const entries = new Map<string, Entry>();
    const batches = new Map<number, Entry[]>();
    const materials = new Set<unknown>();
    this.isCrowded = objects.length > CROWD;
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
    this.bounds = unite(this.shown.map(({ bounds }) => bounds));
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
    const standsStill = !isSelected && object.keyframes.length === 0;
    if (this.isCrowded && standsStill && canBatch(project, surface, this.supplies.readImage)) {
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
