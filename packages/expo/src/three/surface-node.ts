import type { Surface } from '@sculpt/core/layers/surface';
import { type Bounds, transformBounds, unite } from '@sculpt/core/math/bounds';
import { IDENTITY_TRANSFORM, type Matrix, matrixOf, multiply } from '@sculpt/core/math/transform';
import { slotLooks } from '@sculpt/core/project/backdrop';
import { findById, getById } from '@sculpt/core/project/access';
import { drawLayoutOf } from '@sculpt/core/project/drawing';
import type { ImageReader } from '@sculpt/core/project/material';
import { compositeOf } from '@sculpt/core/project/paint';
import type { Project } from '@sculpt/core/project/project';
import { Group, LineSegments, type Material, Mesh, type Object3D } from 'three';

import { SurfaceGeometry, type Written } from './surface-geometry';
import type { SurfaceMaterials } from './surface-materials';
import type { Textures } from './textures';

/** A surface, and how it shows. */
export interface Piece {
  readonly surface: Surface;
  /** It is drawn once under each of these, from its own space to the world's. */
  readonly matrices: readonly Matrix[];
  readonly isOutlined: boolean;
  readonly showsMask: boolean;
}

export interface Supplies {
  readonly materials: SurfaceMaterials;
  readonly textures: Textures;
  readonly readImage: ImageReader;
}

export const nothingWritten = (): Written => ({ shape: [], paint: [], mask: [] });

/** Draws one piece, and keeps whatever it can when that changes. */
export class SurfaceNode {
  readonly group = new Group();
  /** In world space. */
  bounds: Bounds = unite([]);
  materials: Material[] = [];
  private readonly supplies: Supplies;
  private geometry: SurfaceGeometry | null = null;

  constructor(supplies: Supplies) {
    this.supplies = supplies;
  }

  show(project: Project, piece: Piece, wireframe: boolean, written: Written): void {
    const { materials, textures, readImage } = this.supplies;
    const { surface, matrices, isOutlined, showsMask } = piece;
    const { mesh } = surface;
    const looks = slotLooks(project, surface, readImage);
    const layout = drawLayoutOf(project, surface);
    if (this.geometry?.layout !== layout) {
      this.geometry?.dispose();
      this.group.clear();
      this.geometry = new SurfaceGeometry(layout);
    }
    const { geometry } = this;
    const composite = compositeOf(project, surface, readImage);
    geometry.setShape(mesh, written.shape);
    geometry.setPaint(composite, written.paint);
    geometry.setMask(surface.sculptMask, written.mask, showsMask);

    const { anchor } = geometry;
    const traits = {
      SMOOTH: !layout.isFlat,
      VARIED: composite.gain !== null,
      TINTED: layout.tints !== null,
      MASKED: showsMask,
      isSelected: isOutlined,
      anchor,
    };
    const faceMaterials = layout.groups.map(({ slot }) => {
      const { texture } = looks[slot];
      const image = texture && findById(project.images, texture.imageId);
      const material = getById(project.materials, surface.materialIds[slot]);
      return materials.surface(material, texture && image ? textures.get(image, texture) : null, traits);
    });
    const wireMaterial = wireframe ? materials.wire(anchor) : null;
    this.materials = wireMaterial ? [...faceMaterials, wireMaterial] : faceMaterials;

    const fromAnchor = matrixOf({ ...IDENTITY_TRANSFORM, position: anchor });
    const parts = wireMaterial ? 2 : 1;
    if (this.group.children.length !== matrices.length * parts || this.group.userData.parts !== parts)
      this.group.clear();
    this.group.userData.parts = parts;
    matrices.forEach((matrix, copy) => {
      const placed = multiply(matrix, fromAnchor);
      const faces = this.childAt(copy * parts, () => new Mesh(geometry.faces, faceMaterials), placed);
      faces.material = faceMaterials.length === 1 ? faceMaterials[0] : faceMaterials;
      if (!wireMaterial) return;
      const lines = this.childAt(
        copy * parts + 1,
        () => new LineSegments(geometry.wire(mesh), wireMaterial),
        placed,
      );
      lines.material = wireMaterial;
    });
    this.bounds = unite(matrices.map((matrix) => transformBounds(matrix, geometry.bounds)));
  }

  dispose(): void {
    this.geometry?.dispose();
    this.group.removeFromParent();
  }

  private childAt(index: number, make: () => Object3D, matrix: Matrix): Mesh {
    if (index === this.group.children.length) this.group.add(make());
    const child = this.group.children[index];
    child.matrixWorld.fromArray(matrix);
    return child as Mesh;
  }
}
