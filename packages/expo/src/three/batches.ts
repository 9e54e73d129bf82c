import { IDENTITY_TRANSFORM, matrixOf } from '@sculpt/core/math/transform';
import { batchSurfaces } from '@sculpt/core/project/batch';
import type { Project } from '@sculpt/core/project/project';
import { Group, type Material } from 'three';

import { areSame } from './are-same';
import { nothingWritten, type Piece, type Supplies, SurfaceNode } from './surface-node';

/** A change to one object rebuilds only the batch that its id falls in. */
const BATCH_COUNT = 48;

/** Draws many small objects as a few large ones: each draw call costs Hermes about a tenth of a millisecond. */
export class Batches {
  readonly group = new Group();
  private readonly supplies: Supplies;
  private readonly drawn = new Map<number, { node: SurfaceNode; members: readonly Piece[] }>();

  constructor(supplies: Supplies) {
    this.supplies = supplies;
  }

  get materials(): Material[] {
    return [...this.drawn.values()].flatMap(({ node }) => node.materials);
  }

  /** A piece that has changed in any way must be a new object. */
  show(project: Project, batches: ReadonlyMap<number, readonly Piece[]>, wireframe: boolean): void {
    this.drop((number, members) => !areSame(members, batches.get(number) ?? []));
    for (const [number, members] of batches) {
      if (this.drawn.has(number)) continue;
      const placed = members.map(({ surface, matrices }) => ({ surface, matrix: matrices[0] }));
      const { surface, origin } = batchSurfaces(project, placed, this.supplies.readImage);
      const matrices = [matrixOf({ ...IDENTITY_TRANSFORM, position: origin })];
      const node = new SurfaceNode(this.supplies);
      node.show(
        project,
        { surface, matrices, isOutlined: false, showsMask: false },
        wireframe,
        nothingWritten(),
      );
      this.group.add(node.group);
      this.drawn.set(number, { node, members });
    }
  }

  drop(isStale: (number: number, members: readonly Piece[]) => boolean = () => true): void {
    for (const [number, { node, members }] of this.drawn) {
      if (!isStale(number, members)) continue;
      node.dispose();
      this.drawn.delete(number);
    }
  }
}

export function batchNumberOf(objectId: string): number {
  let hash = 0;
  for (let index = Math.max(0, objectId.length - 6); index < objectId.length; index++)
    hash = (hash * 31 + objectId.charCodeAt(index)) % 65_521;
  return hash % BATCH_COUNT;
}
