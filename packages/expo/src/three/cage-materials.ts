import {
  Color,
  DoubleSide,
  GreaterDepth,
  type IUniform,
  LessEqualDepth,
  type RawShaderMaterial,
} from 'three';

import { colors } from '../lib/theme';
import { GLAZE, shaderMaterial } from './shading';

/** Sizes are in screen points. A mark comes towards the eye by a little more than its size, so that its faces do not cut into it. */
const PLACING = /* glsl */ `
uniform vec3 anchor;
uniform vec2 screen;
uniform float size;
vec4 toClip(vec3 point) {
  vec4 seen = modelViewMatrix * vec4(point - anchor, 1.0);
  float pull = 2.0 * (size + 4.0 * sign(size)) / (projectionMatrix[1][1] * screen.y);
  seen.xyz += projectionMatrix[2][3] == 0.0 ? vec3(0.0, 0.0, pull) : -seen.xyz * pull;
  return projectionMatrix * seen;
}
`;

const PLAIN_VERTEX = /* glsl */ `
uniform float pixelRatio;
void main() {
  gl_Position = toClip(position);
  gl_PointSize = size * pixelRatio;
}
`;

/** Phones draw lines one pixel wide, so a wider one is a quad per edge: x picks its end, and y its side. */
const RIBBON_VERTEX = /* glsl */ `
in vec3 start;
in vec3 end;
void main() {
  vec4 a = toClip(start);
  vec4 b = toClip(end);
  vec2 pastNear = vec2(a.z + a.w, b.z + b.w);
  vec4 onNear = mix(a, b, pastNear.x / (pastNear.x - pastNear.y));
  if (pastNear.x < 0.0 && pastNear.y > 0.0) a = onNear;
  if (pastNear.y < 0.0 && pastNear.x > 0.0) b = onNear;
  vec2 along = normalize((b.xy / b.w - a.xy / a.w) * screen + 1e-6);
  gl_Position = position.x == 0.0 ? a : b;
  gl_Position.xy += vec2(-along.y, along.x) * position.y * size / screen * gl_Position.w;
}
`;

const INK = /* glsl */ `
uniform vec3 color;
uniform vec3 rimColor;
uniform float opacity;
`;

const FLAT_FRAGMENT = 'void main() { pixel = vec4(color, opacity); }';

const DOT_FRAGMENT = /* glsl */ `
void main() {
  float reach = length(gl_PointCoord * 2.0 - 1.0);
  pixel = vec4(mix(color, rimColor, smoothstep(0.55, 0.75, reach)), opacity * (1.0 - smoothstep(0.85, 1.0, reach)));
}
`;

const SHADERS = {
  fill: [PLAIN_VERTEX, FLAT_FRAGMENT],
  ribbon: [RIBBON_VERTEX, FLAT_FRAGMENT],
  dot: [PLAIN_VERTEX, DOT_FRAGMENT],
} as const;

export type MarkShape = keyof typeof SHADERS;

/** What all of a cage's materials read. */
export interface CageUniforms {
  readonly anchor: IUniform<readonly number[]>;
  readonly screen: IUniform<readonly number[]>;
  readonly pixelRatio: IUniform<number>;
}

/** How much of a mark shows where the cage's own faces hide it. */
const HIDDEN_OPACITY = { plain: 0.16, selected: 0.3 };

/** One kind of mark, in the materials for where it is in sight and where it is hidden. */
export class Ink {
  readonly size = { value: 1 };
  private readonly opacity = { value: 1 };
  private readonly materials = new Map<string, RawShaderMaterial>();
  private readonly shared: CageUniforms;
  private readonly isSelected: boolean;

  constructor(shared: CageUniforms, isSelected: boolean) {
    this.shared = shared;
    this.isSelected = isSelected;
  }

  material(shape: MarkShape, isHidden: boolean): RawShaderMaterial {
    const key = `${shape} ${isHidden}`;
    let material = this.materials.get(key);
    if (!material) {
      const [vertex, fragment] = SHADERS[shape];
      material = shaderMaterial(PLACING + vertex, INK + fragment, {
        ...GLAZE,
        side: DoubleSide,
        depthFunc: isHidden ? GreaterDepth : LessEqualDepth,
        uniforms: {
          ...this.shared,
          size: this.size,
          opacity: isHidden
            ? { value: HIDDEN_OPACITY[this.isSelected ? 'selected' : 'plain'] }
            : this.opacity,
          color: { value: new Color(this.isSelected ? colors.accent : colors.outline) },
          rimColor: {
            value: new Color(shape === 'dot' && !this.isSelected ? colors.surface : colors.outline),
          },
        },
      });
      this.materials.set(key, material);
    }
    return material;
  }

  /** A mark that has faded out is not drawn at all. */
  fade(opacity: number): void {
    this.opacity.value = opacity;
    this.materials.forEach((material) => (material.visible = opacity > 0));
  }

  dispose(): void {
    this.materials.forEach((material) => material.dispose());
  }
}

/** Draws only depth. It blends to nothing, since the stage has a colour mask of its own. */
export function occluderMaterial(shared: CageUniforms): RawShaderMaterial {
  return shaderMaterial(PLACING + PLAIN_VERTEX, 'void main() { pixel = vec4(0.0); }', {
    ...GLAZE,
    depthWrite: true,
    side: DoubleSide,
    polygonOffset: true,
    polygonOffsetFactor: 1.5,
    polygonOffsetUnits: 2,
    uniforms: { ...shared, size: { value: 0 } },
  });
}
