import type { Backdrop } from '../layers/composite';
import type { Surface } from '../layers/surface';
import { byteOfLinear, LINEAR_OF_BYTE, type Rgba } from '../math/color';
import { faceCount, vertexCount, type Mesh } from '../mesh/mesh';
import { findById, getById } from './access';
import type { ImagePixels, ImageReader, Texture } from './material';
import type { Project } from './project';
import { texelAt } from './texture-sampling';

/** What one material slot adds to the backdrop. `pixels` is null until the texture's image is decoded. */
export interface SlotLook {
  readonly color: Rgba;
  readonly texture: Texture | null;
  readonly pixels: ImagePixels | null;
}

const known = new WeakMap<Mesh['corners'], { inputs: unknown[]; backdrop: Backdrop }>();

export function slotLooks(project: Project, surface: Surface, readImage: ImageReader): SlotLook[] {
  return surface.materialIds.map((id) => {
    const { baseColor, texture } = getById(project.materials, id);
    const image = texture && surface.mesh.uvs ? findById(project.images, texture.imageId) : undefined;
    return { color: baseColor, texture: image ? texture : null, pixels: image ? readImage(image) : null };
  });
}

/** What lies under Base at each vertex. It is the same object for as long as it stays the same. */
export function backdropOf(project: Project, surface: Surface, readImage: ImageReader): Backdrop {
  const { mesh } = surface;
  const looks = slotLooks(project, surface, readImage);
  const inputs = [
    mesh.uvs,
    mesh.tints,
    mesh.slots,
    ...looks.flatMap((look) => [...look.color, look.texture, look.pixels]),
  ];
  const last = known.get(mesh.corners);
  if (last?.inputs.length === inputs.length && last.inputs.every((input, i) => input === inputs[i]))
    return last.backdrop;
  const varies =
    mesh.tints !== null || looks.some(({ color, texture }) => texture || `${color}` !== `${looks[0].color}`);
  const backdrop = { colors: varies ? vertexColors(mesh, looks) : Uint8Array.from(looks[0].color), varies };
  known.set(mesh.corners, { inputs, backdrop });
  return backdrop;
}

/** Writes material colour x texture x tint at `out[at]`, multiplied as light, as glTF does. */
export function writeBackdrop(
  out: Uint8Array,
  at: number,
  { color, texture, pixels }: SlotLook,
  u: number,
  v: number,
  tints: ArrayLike<number> | null,
  tintAt: number,
): void {
  const texel = texture && pixels ? texelAt(texture, pixels, u, v) : -1;
  for (let channel = 0; channel < 3; channel++) {
    let byte = color[channel];
    if (pixels && texel >= 0) byte = multiplyLight(byte, pixels.rgba[texel + channel]);
    out[at + channel] = tints ? multiplyLight(byte, tints[tintAt + channel]) : byte;
  }
  out[at + 3] = 255;
}

function multiplyLight(a: number, b: number): number {
  return a === 255 ? b : b === 255 ? a : byteOfLinear(LINEAR_OF_BYTE[a] * LINEAR_OF_BYTE[b]);
}

/** A vertex on a border takes the colour of its first face. */
function vertexColors(mesh: Mesh, looks: readonly SlotLook[]): Uint8Array {
  const { faceStarts, corners, uvs, tints, slots } = mesh;
  const colors = new Uint8Array(vertexCount(mesh) * 4);
  for (let face = 0, faces = faceCount(mesh), corner = 0; face < faces; face++) {
    const look = looks[slots ? slots[face] : 0];
    for (const end = faceStarts[face + 1]; corner < end; corner++) {
      const at = corners[corner] * 4;
      if (colors[at + 3] !== 0) continue;
      writeBackdrop(
        colors,
        at,
        look,
        uvs ? uvs[corner * 2] : 0,
        uvs ? uvs[corner * 2 + 1] : 0,
        tints,
        corner * 4,
      );
    }
  }
  return colors;
}
