import type { Vec2 } from '@sculpt/core/math/vector';
import { Color, DoubleSide, Mesh, PlaneGeometry } from 'three';

import { colors } from '../lib/theme';
import type { Size } from './camera';
import { GLAZE, shaderMaterial } from './shading';

const VERTEX_SHADER = /* glsl */ `
uniform vec4 corners;
uniform vec2 screen;
out vec2 point;
void main() {
  point = mix(corners.xy, corners.zw, position.xy + 0.5);
  gl_Position = vec4((point / screen * 2.0 - 1.0) * vec2(1.0, -1.0), 0.0, 1.0);
}
`;

const FRAGMENT_SHADER = /* glsl */ `
uniform vec4 corners;
uniform vec3 fill;
uniform vec3 rim;
in vec2 point;
void main() {
  vec2 inside = min(abs(point - corners.xy), abs(point - corners.zw));
  pixel = min(inside.x, inside.y) < 2.0 ? vec4(rim, 1.0) : vec4(fill, 0.3);
}
`;

/** The rectangle that a finger drags out, in screen points. */
export class SelectionBox {
  readonly mesh = new Mesh(
    new PlaneGeometry(1, 1),
    shaderMaterial(VERTEX_SHADER, FRAGMENT_SHADER, {
      ...GLAZE,
      depthTest: false,
      side: DoubleSide,
      uniforms: {
        corners: { value: [0, 0, 0, 0] },
        screen: { value: [1, 1] },
        fill: { value: new Color(colors.accent) },
        rim: { value: new Color(colors.outline) },
      },
    }),
  );

  constructor() {
    this.mesh.frustumCulled = false;
    this.hide();
  }

  show(from: Vec2, to: Vec2, { width, height }: Size): void {
    const { corners, screen } = this.mesh.material.uniforms;
    corners.value = [...from, ...to];
    screen.value = [width, height];
    this.mesh.visible = true;
  }

  hide(): void {
    this.mesh.visible = false;
  }
}
