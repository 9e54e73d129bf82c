import type { Vec3 } from '@sculpt/core/math/vector';
import { DoubleSide, Group, Mesh, PlaneGeometry, type RawShaderMaterial, Vector3 } from 'three';

import { GLAZE, PLANE_VERTEX_SHADER, shaderMaterial } from './shading';

/** In world space. */
export interface BrushRing {
  readonly center: Vec3;
  readonly normal: Vec3;
  readonly radius: number;
}

/** A light line in a dark one reads on any paint. */
const FRAGMENT_SHADER = /* glsl */ `
uniform float opacity;
uniform float pixelRatio;
in vec2 place;
void main() {
  float reach = length(place);
  float point = length(vec2(dFdx(reach), dFdy(reach))) * pixelRatio + 1e-6;
  float gap = min(abs(reach - 1.0) / point, max(reach / (length(fwidth(place)) * pixelRatio) - 0.4, 0.0));
  float light = 1.0 - smoothstep(0.5, 1.2, gap);
  float ink = mix(0.45 * (1.0 - smoothstep(1.4, 2.3, gap)), 1.0, light);
  pixel = vec4(mix(vec3(0.09), vec3(1.0), light), ink * opacity * (gl_FrontFacing ? 1.0 : 0.35));
}
`;

const OUT_OF_PLANE = new Vector3(0, 0, 1);

export class BrushRings {
  readonly group = new Group();
  readonly pixelRatio = { value: 1 };
  private readonly geometry = new PlaneGeometry(3, 3);
  private readonly own = this.material(1);
  private readonly twin = this.material(0.55);

  /** The first is the brush; the others are its mirrored twins. Says whether there is anything new to draw. */
  show(rings: readonly BrushRing[]): boolean {
    const { children } = this.group;
    if (rings.length === 0 && !children[0]?.visible) return false;
    while (children.length < rings.length)
      this.group.add(new Mesh(this.geometry, children.length === 0 ? this.own : this.twin));
    children.forEach((mesh, index) => {
      const ring = rings.at(index);
      mesh.visible = ring !== undefined;
      if (!ring) return;
      mesh.position.set(...ring.center);
      mesh.quaternion.setFromUnitVectors(OUT_OF_PLANE, new Vector3(...ring.normal).normalize());
      mesh.scale.setScalar(ring.radius);
    });
    return true;
  }

  private material(opacity: number): RawShaderMaterial {
    return shaderMaterial(PLANE_VERTEX_SHADER, FRAGMENT_SHADER, {
      ...GLAZE,
      depthTest: false,
      side: DoubleSide,
      uniforms: { opacity: { value: opacity }, pixelRatio: this.pixelRatio },
    });
  }
}
