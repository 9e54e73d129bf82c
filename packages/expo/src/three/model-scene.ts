import type { VertexTarget } from '@sculpt/core/editing/vertex-target';
import { type Bounds, unite } from '@sculpt/core/math/bounds';
import { matrixOf, multiply } from '@sculpt/core/math/transform';
import type { VertexRanges } from '@sculpt/core/mesh/mesh';
import { meshObjects } from '@sculpt/core/project/access';
import { evaluatedSurface, liveCopies } from '@sculpt/core/project/evaluate';
import { poseAt } from '@sculpt/core/project/pose';
import type { MeshObject, Project } from '@sculpt/core/project/project';
import { Scene } from 'three';

import type { Written } from './surface-geometry';
import { nothingWritten, type Piece, type Supplies, SurfaceNode } from './surface-node';

/** All that decides what the meshes look like, besides the project and the look. */
export interface Presentation {
  readonly frame: number;
  readonly wireframe: boolean;
  readonly outlinedId: string | null;
  /** The object under the brush, which shows its source mesh in place of its modifiers' result. */
  readonly brushedId: string | null;
  readonly showsMask: boolean;
}

/** A drawn object's piece. */
export interface Shown extends Piece {
  readonly object: MeshObject;
  /** In world space. */
  readonly bounds: Bounds;
}

interface Entry {
  readonly node: SurfaceNode;
  /** What it was last drawn from. */
  inputs: readonly unknown[];
  shown: Shown;
}

const WRITTEN_AS = { positions: 'shape', sculptMask: 'mask', colors: 'paint', layerMask: 'paint' } as const;

/** The project's visible meshes, as three.js objects. */
export class ModelScene {
  readonly scene = new Scene();
  bounds = unite([]);
  private readonly supplies: Supplies;
  private readonly entries = new Map<string, Entry>();
  private readonly written = new Map<string, Written>();
  private inputs: readonly unknown[] = [];
  private imagesVersion = 0;

  constructor(supplies: Supplies) {
    this.supplies = supplies;
    this.scene.matrixWorldAutoUpdate = false;
  }

  get shown(): Shown[] {
    return [...this.entries.values()].map(({ shown }) => shown);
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

  /** Brings the scene up to date. While only strokes have happened, it touches only what they did. */
  update(project: Project, presentation: Presentation): void {
    const inputs = [project, this.imagesVersion, ...Object.values(presentation)];
    if (!areSame(inputs, this.inputs)) this.updateAll(project, presentation);
    this.inputs = inputs;
    for (const id of this.written.keys()) {
      const object = this.entries.get(id)?.shown.object;
      if (object)
        this.bounds = unite([this.bounds, this.updateObject(project, object, presentation).shown.bounds]);
    }
    this.written.clear();
  }

  clear(): void {
    this.keepOnly(new Set());
    this.written.clear();
    this.inputs = [];
  }

  private updateAll(project: Project, presentation: Presentation): void {
    const objects = meshObjects(project).filter(({ visible }) => visible);
    const entries = new Set(objects.map((object) => this.updateObject(project, object, presentation)));
    this.keepOnly(entries);
    this.supplies.textures.keepOnly(project.images);
  }

  private keepOnly(entries: ReadonlySet<Entry>): void {
    for (const [id, entry] of this.entries) {
      if (entries.has(entry)) continue;
      entry.node.dispose();
      entry.node.group.removeFromParent();
      this.entries.delete(id);
    }
    this.bounds = unite([...entries].map(({ shown }) => shown.bounds));
    this.supplies.materials.keepOnly(new Set([...entries].flatMap(({ node }) => node.materials)));
  }

  private updateObject(project: Project, object: MeshObject, presentation: Presentation): Entry {
    const { id, keyframes } = object;
    const { frame, wireframe } = presentation;
    const isBrushed = id === presentation.brushedId;
    const isOutlined = id === presentation.outlinedId;
    const showsMask = isBrushed && presentation.showsMask;
    const paintInputs = [project.materials, project.images, this.imagesVersion];
    const inputs = [
      object,
      keyframes.length > 0 && frame,
      wireframe,
      isBrushed,
      isOutlined,
      showsMask,
      ...paintInputs,
    ];
    const written = this.written.get(id);
    const known = this.entries.get(id);
    if (known && !written && areSame(inputs, known.inputs)) return known;

    const pose = matrixOf(poseAt(object, frame));
    const surface = isBrushed ? object.surface : evaluatedSurface(object);
    const matrices = isBrushed ? liveCopies(object).map((copy) => multiply(pose, copy)) : [pose];
    const piece = { surface, matrices, isOutlined, showsMask };
    const node = known?.node ?? new SurfaceNode(this.supplies);
    node.show(project, piece, wireframe, written ?? nothingWritten());
    if (!known) this.scene.add(node.group);
    const entry = { node, inputs, shown: { ...piece, object, bounds: node.bounds } };
    this.entries.set(id, entry);
    this.written.delete(id);
    return entry;
  }
}

function areSame(a: readonly unknown[], b: readonly unknown[]): boolean {
  return a.length === b.length && a.every((value, index) => value === b[index]);
}
