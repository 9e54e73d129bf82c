import type { Vec3 } from '@sculpt/core/math/vector';
import { DoubleSide, Mesh, PlaneGeometry, Vector2 } from 'three';

import { GLAZE, shaderMaterial } from './shading';

const VERTEX_SHADER = /* glsl */ `
out vec2 place;
void main() {
  place = position.xz;
  gl_Position = projectionMatrix * (modelViewMatrix * vec4(position, 1.0));
  // It reaches past the model's near and far planes, and needs no depth.
  gl_Position.z = gl_Position.w - 0.002 * length(modelViewMatrix[0].xyz);
}
`;

const FRAGMENT_SHADER = /* glsl */ `
uniform float cellsAcross;
uniform vec2 firstCell;
uniform vec2 origin;
in vec2 place;

float lines(vec2 cell) {
  vec2 width = fwidth(cell);
  vec2 ink = clamp(1.1 - abs(fract(cell + 0.5) - 0.5) / width, 0.0, 1.0);
  return max(ink.x, ink.y) * (1.0 - smoothstep(0.04, 0.22, max(width.x, width.y)));
}

void main() {
  vec2 cell = place * cellsAcross + firstCell;
  vec2 axes = clamp(1.3 - abs(place - origin) / fwidth(place), 0.0, 1.0);
  float ink = max(0.09 * lines(cell), 0.17 * lines(cell / 5.0));
  vec4 color = mix(vec4(1.0, 1.0, 1.0, ink), vec4(0.95, 0.62, 0.60, 0.55), axes.y);
  color = mix(color, vec4(0.60, 0.74, 0.98, 0.55), axes.x);
  pixel = vec4(color.rgb, color.a * (1.0 - smoothstep(0.15, 1.0, length(place))));
}
`;

/** The plane y = 0, fading away around the model. It is drawn first, so that it never crosses the model. */
export class Grid {
  readonly mesh: Mesh;
  private readonly uniforms = {
    cellsAcross: { value: 1 },
    firstCell: { value: new Vector2() },
    origin: { value: new Vector2() },
  };

  constructor() {
    const material = shaderMaterial(VERTEX_SHADER, FRAGMENT_SHADER, {
      ...GLAZE,
      depthTest: false,
      side: DoubleSide,
      uniforms: this.uniforms,
    });
    this.mesh = new Mesh(new PlaneGeometry(2, 2).rotateX(-Math.PI / 2), material);
    this.mesh.renderOrder = -1;
    this.mesh.frustumCulled = false;
  }

  /** Lays it out under `center`, with cells that suit a model of this radius. */
  surround([x, , z]: Vec3, radius: number): void {
    const reach = radius * 5;
    const major = 10 ** Math.round(Math.log10(radius * 1.5));
    const cell = major / 5;
    this.mesh.position.set(x, 0, z);
    this.mesh.scale.setScalar(reach);
    this.mesh.updateMatrixWorld();
    this.uniforms.cellsAcross.value = reach / cell;
    this.uniforms.firstCell.value.set((x % major) / cell, (z % major) / cell);
    this.uniforms.origin.value.set(-x / reach, -z / reach);
  }
}
