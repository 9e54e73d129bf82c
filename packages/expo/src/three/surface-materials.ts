import { LINEAR_OF_BYTE } from '@sculpt/core/math/color';
import type { Vec3 } from '@sculpt/core/math/vector';
import type { Material, Texture } from '@sculpt/core/project/material';
import { placeUv } from '@sculpt/core/project/texture-sampling';
import { DoubleSide, Matrix3, type RawShaderMaterial, type Texture as GpuTexture } from 'three';

import type { Look } from './look';
import { GLAZE, shaderMaterial } from './shading';
import {
  LOOK_NUMBERS,
  SURFACE_FRAGMENT_SHADER,
  SURFACE_VERTEX_SHADER,
  WIRE_FRAGMENT_SHADER,
  WIRE_VERTEX_SHADER,
} from './surface-shader';

/** What a mesh and its place in the Editor ask of the shader. */
export interface Traits {
  readonly SMOOTH: boolean;
  readonly VARIED: boolean;
  readonly TINTED: boolean;
  readonly MASKED: boolean;
  readonly isSelected: boolean;
  readonly anchor: Vec3;
}

const WIRE = 'wire';

/** Surfaces that look alike share one material, for as long as any of them is drawn. */
export class SurfaceMaterials {
  private readonly shared = { look: { value: 0 }, showsGuides: { value: true } };
  private readonly made = new Map<string, RawShaderMaterial>();
  private unused: RawShaderMaterial[] = [];

  /** Guides are the wireframe, the sculpt mask and the selection's outline. */
  show(look: Look, showsGuides: boolean, isUnderLines = false): void {
    this.shared.look.value = LOOK_NUMBERS[look];
    this.shared.showsGuides.value = showsGuides;
    for (const material of this.made.values()) {
      if (material.name === WIRE) material.visible = showsGuides;
      // Faces step back for the lines that lie on them, and only then: it lets the far side speckle the silhouette.
      else material.polygonOffset = isUnderLines;
    }
  }

  surface(material: Material, image: GpuTexture | null, traits: Traits): RawShaderMaterial {
    const { baseColor, roughness, metallic, alphaCutoff, texture } = material;
    const key = JSON.stringify([baseColor, roughness, metallic, alphaCutoff, texture, image?.id, traits]);
    return this.once(key, () => {
      const { isSelected, anchor, ...defines } = traits;
      const [red, green, blue, alpha] = baseColor;
      return shaderMaterial(SURFACE_VERTEX_SHADER, SURFACE_FRAGMENT_SHADER, {
        defines: { ...defines, TEXTURED: image !== null, CUT_OUT: alphaCutoff !== null },
        side: DoubleSide,
        polygonOffsetFactor: 1,
        polygonOffsetUnits: 2,
        uniforms: {
          ...this.shared,
          isSelected: { value: isSelected },
          anchor: { value: anchor },
          baseColor: {
            value: [LINEAR_OF_BYTE[red], LINEAR_OF_BYTE[green], LINEAR_OF_BYTE[blue], alpha / 255],
          },
          roughness: { value: Math.max(roughness, 0.02) },
          metallic: { value: metallic },
          alphaCutoff: { value: alphaCutoff ?? 0 },
          image: { value: image },
          uvTransform: { value: texture ? uvTransformOf(texture) : new Matrix3() },
        },
      });
    });
  }

  wire(anchor: Vec3): RawShaderMaterial {
    return this.once(`${anchor}`, () =>
      shaderMaterial(WIRE_VERTEX_SHADER, WIRE_FRAGMENT_SHADER, {
        ...GLAZE,
        name: WIRE,
        transparent: true,
        uniforms: { anchor: { value: anchor } },
      }),
    );
  }

  keepOnly(used: ReadonlySet<unknown>): void {
    // Freed one change late: their successors have then been drawn, and hold on to the compiled programs.
    this.freeUnused();
    for (const [key, material] of this.made) {
      if (used.has(material)) continue;
      this.unused.push(material);
      this.made.delete(key);
    }
  }

  dispose(): void {
    this.keepOnly(new Set());
    this.freeUnused();
  }

  private freeUnused(): void {
    for (const material of this.unused) material.dispose();
    this.unused = [];
  }

  private once(key: string, make: () => RawShaderMaterial): RawShaderMaterial {
    const material = this.made.get(key) ?? make();
    this.made.set(key, material);
    return material;
  }
}

function uvTransformOf(texture: Texture): Matrix3 {
  const [x, y] = placeUv(texture, 0, 0);
  const [ux, uy] = placeUv(texture, 1, 0);
  const [vx, vy] = placeUv(texture, 0, 1);
  return new Matrix3(ux - x, vx - x, x, uy - y, vy - y, y, 0, 0, 1);
}
