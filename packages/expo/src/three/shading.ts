import {
  CustomBlending,
  GLSL3,
  OneFactor,
  OneMinusSrcAlphaFactor,
  RawShaderMaterial,
  type ShaderMaterialParameters,
  SrcAlphaFactor,
  ZeroFactor,
} from 'three';

const COMMON = /* glsl */ `
precision highp float;
vec3 toLight(vec3 color) {
  return mix(color / 12.92, pow((color + 0.055) / 1.055, vec3(2.4)), step(0.04045, color));
}
vec3 toSrgb(vec3 light) {
  light = clamp(light, 0.0, 1.0);
  return mix(light * 12.92, 1.055 * pow(light, vec3(1.0 / 2.4)) - 0.055, step(0.0031308, light));
}
`;

const VERTEX_INPUTS = /* glsl */ `
uniform mat4 modelViewMatrix;
uniform mat4 projectionMatrix;
in vec3 position;
`;

/** For a flat thing that draws itself from `place`, its own x and y. */
export const PLANE_VERTEX_SHADER = /* glsl */ `
out vec2 place;
void main() {
  place = position.xy;
  gl_Position = projectionMatrix * (modelViewMatrix * vec4(position, 1.0));
}
`;

/** Blends over the picture and leaves its alpha, which marks the selected object or a capture's coverage. */
export const GLAZE: ShaderMaterialParameters = {
  depthWrite: false,
  blending: CustomBlending,
  blendSrc: SrcAlphaFactor,
  blendDst: OneMinusSrcAlphaFactor,
  blendSrcAlpha: ZeroFactor,
  blendDstAlpha: OneFactor,
};

/** Both shaders get `toLight` and `toSrgb`. The fragment shader writes sRGB values to `pixel`. */
export function shaderMaterial(
  vertex: string,
  fragment: string,
  parameters: ShaderMaterialParameters,
): RawShaderMaterial {
  return new RawShaderMaterial({
    glslVersion: GLSL3,
    vertexShader: COMMON + VERTEX_INPUTS + vertex,
    fragmentShader: `${COMMON}out vec4 pixel;\n${fragment}`,
    ...parameters,
  });
}
