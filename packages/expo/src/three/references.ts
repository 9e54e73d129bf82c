import { type Bounds, transformBounds, unite } from '@sculpt/core/math/bounds';
import { matrixOf, multiply, IDENTITY_TRANSFORM } from '@sculpt/core/math/transform';
import { findById } from '@sculpt/core/project/access';
import type { Project } from '@sculpt/core/project/project';
import { DoubleSide, Group, Mesh, PlaneGeometry, type RawShaderMaterial } from 'three';

import { GLAZE, PLANE_VERTEX_SHADER, shaderMaterial } from './shading';
import type { Textures } from './textures';

const FRAGMENT_SHADER = /* glsl */ `
uniform sampler2D image;
uniform float opacity;
in vec2 place;
void main() {
  vec4 texel = texture(image, vec2(0.5 + place.x, 0.5 - place.y));
  pixel = vec4(toSrgb(texel.rgb), texel.a * opacity);
}
`;

const SQUARE: Bounds = { min: [-0.5, -0.5, 0], max: [0.5, 0.5, 0] };

/** The project's reference images. */
export class ReferencePlanes {
  readonly group = new Group();
  bounds = unite([]);
  private readonly geometry = new PlaneGeometry(1, 1);
  private readonly planes: Mesh<PlaneGeometry, RawShaderMaterial>[] = [];

  show({ references, images }: Project, textures: Textures): void {
    this.group.clear();
    const boxes = references.flatMap(({ visible, imageId, transform, opacity }) => {
      const image = visible ? findById(images, imageId) : undefined;
      if (!image) return [];
      const shape = matrixOf({ ...IDENTITY_TRANSFORM, scale: [image.width / image.height, 1, 1] });
      const matrix = multiply(matrixOf(transform), shape);
      const texture = textures.get(image);
      if (texture) {
        const plane = this.nextPlane();
        plane.material.uniforms.image.value = texture;
        plane.material.uniforms.opacity.value = opacity / 100;
        plane.matrixWorld.fromArray(matrix);
      }
      return transformBounds(matrix, SQUARE);
    });
    this.bounds = unite(boxes);
  }

  private nextPlane(): Mesh<PlaneGeometry, RawShaderMaterial> {
    const plane = (this.planes[this.group.children.length] ??= new Mesh(
      this.geometry,
      shaderMaterial(PLANE_VERTEX_SHADER, FRAGMENT_SHADER, {
        ...GLAZE,
        transparent: true,
        forceSinglePass: true,
        side: DoubleSide,
        uniforms: { image: { value: null }, opacity: { value: 1 } },
      }),
    ));
    this.group.add(plane);
    return plane;
  }
}
