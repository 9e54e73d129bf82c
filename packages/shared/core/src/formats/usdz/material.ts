import { LINEAR_OF_BYTE } from '../../math/color';
import type { Material } from '../../project/material';

/** A UsdPreviewSurface material named Look, as a child of the prim at `parent`. */
export function materialText(parent: string, material: Material, imageName: string | null): string {
  const { baseColor, roughness, metallic, texture, alphaCutoff } = material;
  const light = baseColor.slice(0, 3).map((byte) => LINEAR_OF_BYTE[byte].toFixed(5));
  const output = (shader: string, name: string): string => `<${parent}/Look/${shader}.outputs:${name}>`;
  const surface = [
    `float inputs:roughness = ${roughness}`,
    `float inputs:metallic = ${metallic}`,
    'token outputs:surface',
  ];
  const shaders: string[] = [];
  if (texture && imageName) {
    surface.push(`color3f inputs:diffuseColor.connect = ${output('Image', 'rgb')}`);
    if (alphaCutoff !== null) {
      surface.push(`float inputs:opacity.connect = ${output('Image', 'a')}`);
      surface.push(`float inputs:opacityThreshold = ${alphaCutoff}`);
    }
    shaders.push(
      shaderText('Place', 'UsdPrimvarReader_float2', [
        'string inputs:varname = "st"',
        'float2 outputs:result',
      ]),
      shaderText('Image', 'UsdUVTexture', [
        `asset inputs:file = @${imageName}@`,
        'token inputs:sourceColorSpace = "sRGB"',
        `float4 inputs:scale = (${light}, ${baseColor[3] / 255})`,
        `float2 inputs:st.connect = ${output('Place', 'result')}`,
        `token inputs:wrapS = "${texture.wrapU}"`,
        `token inputs:wrapT = "${texture.wrapV}"`,
        'float3 outputs:rgb',
        'float outputs:a',
      ]),
    );
  } else surface.push(`color3f inputs:diffuseColor = (${light})`);
  return block('def Material "Look"', [
    `token outputs:surface.connect = ${output('Surface', 'surface')}`,
    shaderText('Surface', 'UsdPreviewSurface', surface),
    ...shaders,
  ]);
}

function shaderText(name: string, id: string, lines: readonly string[]): string {
  return block(`def Shader "${name}"`, [`uniform token info:id = "${id}"`, ...lines]);
}

function block(head: string, lines: readonly string[]): string {
  return `${head}\n{\n${lines.join('\n')}\n}\n`;
}
