import { gatherPositions } from '@sculpt/core/mesh/mesh';
import {
  BufferAttribute,
  BufferGeometry,
  Float32BufferAttribute,
  Group,
  InstancedBufferAttribute,
  InstancedBufferGeometry,
  LineSegments,
  type Material,
  Mesh,
  type Object3D,
  Points,
  Sphere,
} from 'three';

import type { Ink } from './cage-materials';

/** More edges than this are too close together for wide lines, and too many to copy on every move. */
const MOST_RIBBONS = 3000;
const RIBBON_CORNERS = [0, -1, 0, 1, -1, 0, 1, 1, 0, 0, -1, 0, 1, 1, 0, 0, 1, 0];

/** Faces, edges and dots over one array of positions. Each is drawn over those that were added before it. */
export class Marks {
  readonly group = new Group();
  private readonly position: BufferAttribute;
  private readonly geometries: BufferGeometry[] = [];
  private readonly ribbonEnds: { attribute: BufferAttribute; vertices: Uint32Array }[] = [];

  /** Marks of a lower `order` are drawn first. */
  constructor(position: BufferAttribute, order: number) {
    this.position = position;
    this.group.renderOrder = order;
  }

  addFaces(triangles: Uint32Array, material: Material): Object3D {
    return this.add(new Mesh(this.indexed(triangles), material));
  }

  /** Wide edges may lie on an `underlay`. It is a pass of its own, so that close edges do not stripe one another. */
  addEdges(pairs: Uint32Array, ink: Ink, showsHidden: boolean, underlay?: Ink): void {
    const isWide = pairs.length / 2 <= MOST_RIBBONS;
    const geometry = isWide ? this.ribbons(pairs) : this.indexed(pairs);
    if (isWide && underlay) this.add(new Mesh(geometry, underlay.material('ribbon', false)));
    for (const isHidden of showsHidden ? [true, false] : [false]) {
      const material = ink.material(isWide ? 'ribbon' : 'fill', isHidden);
      this.add(isWide ? new Mesh(geometry, material) : new LineSegments(geometry, material));
    }
  }

  /** Null stands for every vertex. */
  addDots(vertices: Uint32Array | null, ink: Ink, showsHidden: boolean): void {
    const geometry = this.indexed(vertices);
    for (const isHidden of showsHidden ? [true, false] : [false])
      this.add(new Points(geometry, ink.material('dot', isHidden)));
  }

  /** Call it when the positions have changed. */
  follow(): void {
    for (const { attribute, vertices } of this.ribbonEnds) {
      attribute.array = gatherPositions(this.position.array as Float32Array, vertices);
      attribute.needsUpdate = true;
    }
  }

  /** Disposing of a geometry frees its attributes, so the positions are first taken out if other marks still use them. */
  dispose({ keepsPositions }: { keepsPositions: boolean }): void {
    for (const geometry of this.geometries) {
      if (keepsPositions && geometry.getAttribute('position') === this.position)
        geometry.deleteAttribute('position');
      geometry.dispose();
    }
    this.group.removeFromParent();
  }

  private add(object: Object3D): Object3D {
    object.frustumCulled = false;
    object.renderOrder = this.group.children.length;
    this.group.add(object);
    return object;
  }

  private indexed(vertices: Uint32Array | null): BufferGeometry {
    const geometry = new BufferGeometry().setAttribute('position', this.position);
    return this.keep(geometry.setIndex(vertices && new BufferAttribute(vertices, 1)));
  }

  private ribbons(pairs: Uint32Array): BufferGeometry {
    const geometry = new InstancedBufferGeometry();
    geometry.setAttribute('position', new Float32BufferAttribute(RIBBON_CORNERS, 3));
    geometry.instanceCount = pairs.length / 2;
    ['start', 'end'].forEach((name, side) => {
      const vertices = pairs.filter((_, index) => index % 2 === side);
      const attribute = new InstancedBufferAttribute(
        gatherPositions(this.position.array as Float32Array, vertices),
        3,
      );
      geometry.setAttribute(name, attribute);
      this.ribbonEnds.push({ attribute, vertices });
    });
    return this.keep(geometry);
  }

  /** three would otherwise walk all of the positions for a sphere to sort by. */
  private keep(geometry: BufferGeometry): BufferGeometry {
    geometry.boundingSphere = new Sphere();
    this.geometries.push(geometry);
    return geometry;
  }
}
