import {
  BufferGeometry,
  Camera,
  Color,
  Float32BufferAttribute,
  type IUniform,
  Mesh,
  NoBlending,
  type RawShaderMaterial,
  type Texture,
  type WebGLRenderer,
} from 'three';

import { colors } from '../lib/theme';
import { shaderMaterial } from './shading';

const VERTEX_SHADER = /* glsl */ `
out vec2 place;
void main() {
  place = position.xy * 0.5 + 0.5;
  gl_Position = vec4(position.xy, 0.0, 1.0);
}
`;

const INPUTS = /* glsl */ `
uniform sampler2D picture;
uniform vec2 texel;
uniform bool flips;
in vec2 place;
vec4 at(vec2 offset) {
  return textureLod(picture, (flips ? vec2(place.x, 1.0 - place.y) : place) + offset * texel, 0.0);
}
`;

/** Android has no multisampling, so edges are softened here, by blurring along them. */
const SOFTENED = /* glsl */ `
vec4 softened() {
  const vec4 BRIGHTNESS = vec4(0.3, 0.55, 0.15, 0.0);
  vec4 middle = at(vec2(0.0));
  float falling = dot(at(vec2(0.5, 0.5)) - at(vec2(-0.5, -0.5)), BRIGHTNESS);
  float rising = dot(at(vec2(0.5, -0.5)) - at(vec2(-0.5, 0.5)), BRIGHTNESS);
  if (abs(falling) + abs(rising) < 0.05) return middle;
  vec2 along = normalize(vec2(rising - falling, rising + falling));
  return 0.2 * (middle + at(along * 0.6) + at(along * -0.6) + at(along * 1.5) + at(along * -1.5));
}
`;

const PRESENT = /* glsl */ `
${SOFTENED}
void main() {
  pixel = vec4(softened().rgb, 1.0);
}
`;

/** The selected object's pixels have no alpha. The outline is where they are near, but not here. */
const OUTLINE = /* glsl */ `
uniform float width;
uniform vec3 ink;
void main() {
  vec4 color = at(vec2(0.0));
  float nearby = 0.0;
  for (int side = 0; side < 8; side++) {
    float angle = (float(side) + 0.5) * 0.7854;
    nearby += 1.0 - at(width * vec2(cos(angle), sin(angle))).a;
  }
  pixel = vec4(mix(color.rgb, ink, min(nearby * 0.7, 1.0) * color.a), 1.0);
}
`;

/** At half the size, one smoothed sample is the mean of four. Empty pixels are black, so alpha divides out. */
const DEVELOP = /* glsl */ `
uniform bool softens;
${SOFTENED}
void main() {
  vec4 color = softens ? softened() : at(vec2(0.0));
  pixel = color.a > 0.0 ? vec4(color.rgb / color.a, color.a) : vec4(0.0);
}
`;

const COPY_IMAGE = /* glsl */ `
void main() {
  vec4 color = texture(picture, place);
  pixel = vec4(toSrgb(color.rgb), color.a);
}
`;

/** A shader that fills the renderer's target from a picture. */
class Pass<Settings extends object> {
  private readonly mesh: Mesh<BufferGeometry, RawShaderMaterial>;
  private readonly camera = new Camera();

  constructor(fragmentShader: string, defaults: Settings) {
    const values = { picture: null, texel: [0, 0], flips: false, ...defaults };
    const uniforms = Object.entries(values).map(([name, value]): [string, IUniform] => [name, { value }]);
    const triangle = new Float32BufferAttribute([-1, -1, 0, 3, -1, 0, -1, 3, 0], 3);
    this.mesh = new Mesh(
      new BufferGeometry().setAttribute('position', triangle),
      shaderMaterial(VERTEX_SHADER, INPUTS + fragmentShader, {
        depthTest: false,
        depthWrite: false,
        blending: NoBlending,
        uniforms: Object.fromEntries(uniforms),
      }),
    );
    this.mesh.frustumCulled = false;
  }

  run(renderer: WebGLRenderer, picture: Texture, settings: Partial<Settings> = {}): void {
    const values = { picture, texel: [1 / picture.width, 1 / picture.height], ...settings };
    for (const [name, value] of Object.entries(values)) this.mesh.material.uniforms[name].value = value;
    renderer.render(this.mesh, this.camera);
  }
}

export interface Passes {
  /** Puts a frame on the screen. */
  present: Pass<object>;
  outline: Pass<{ width: number; ink: Color }>;
  /** Turns a capture into straight-alpha pixels of its final size. */
  develop: Pass<{ softens: boolean; flips: boolean }>;
  copyImage: Pass<object>;
}

export function createPasses(): Passes {
  return {
    present: new Pass(PRESENT, {}),
    outline: new Pass(OUTLINE, { width: 0, ink: new Color(colors.accent) }),
    develop: new Pass<{ softens: boolean; flips: boolean }>(DEVELOP, { softens: false, flips: false }),
    copyImage: new Pass(COPY_IMAGE, {}),
  };
}
