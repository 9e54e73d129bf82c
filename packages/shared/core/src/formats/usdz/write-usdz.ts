import { inChunks, stage, type Job } from '../../jobs/job';
import { isMirroring } from '../../math/transform';
import { pickRows } from '../../mesh/weld/loose-mesh';
import type { Texture } from '../../project/material';
import { placeUv } from '../../project/texture-sampling';
import { forEach, forEachPart, gatherParts, measure, placedPositions, standUp } from '../export/scene';
import type { ExportSource, Part } from '../export/scene';
import { SectionMaker, type ImageFile, type Section } from '../export/sections';
import { NUMBER_ROOM, putWhole, wordOf } from '../export/digits';
import { TextWriter } from '../export/text-writer';
import { indexTriangles, splitMesh, splitNormals, vectorsAt, type SplitMesh } from '../export/vertices';
import type { ByteSink } from '../project/bytes';
import { ZipWriter } from '../project/zip/zip-writer';
import { materialText } from './material';

/** The longest side, in metres: a model's own units mean nothing in a room, and this fits on a table. */
const AR_SIZE = 0.3;

const ALIGNMENT = 64;
const COMMA = wordOf(',');
const TUPLE = ['(', ',', '),'] as const;
const OPENING = `#usda 1.0
(
defaultPrim = "Model"
metersPerUnit = 1
upAxis = "Y"
)
def Xform "Model" (
kind = "component"
)
{
`;

interface ShadedMesh extends SplitMesh {
  readonly normals: Float32Array;
  readonly isMirrored: boolean;
  readonly scratch: Uint32Array;
}

/** The visible objects for AR. Paint is baked, since AR viewers do not show vertex colours. */
export function writeUsdz(source: ExportSource, sink: ByteSink): Job<void> {
  return new UsdzWriter(source).write(sink);
}

class UsdzWriter {
  private readonly source: ExportSource;
  private readonly sections: SectionMaker;
  private readonly layer: Uint8Array[] = [];
  private readonly text = new TextWriter((piece) => void this.layer.push(piece));
  private readonly imageNames = new Map<Uint8Array, string>();
  private meshCount = 0;

  constructor(source: ExportSource) {
    this.source = source;
    this.sections = new SectionMaker(source, { hasVertexColors: false });
  }

  *write(sink: ByteSink): Job<void> {
    const gathered = yield* stage(0, 0.03, gatherParts(this.source));
    const parts = yield* stage(0.03, 0.05, standUp(gathered, AR_SIZE));
    this.text.add(OPENING);
    yield* stage(
      0.05,
      0.95,
      forEachPart(parts, (part) => this.addPart(part)),
    );
    this.text.add('}\n');
    yield* this.text.flush();

    const zip = new ZipWriter(sink);
    yield* zip.addAligned('model.usda', this.layer, ALIGNMENT);
    for (const [bytes, name] of this.imageNames) yield* zip.addAligned(name, [bytes], ALIGNMENT);
    yield* zip.close();
  }

  private *addPart(part: Part): Job<void> {
    const sections = yield* stage(0, 0.55, this.sections.sectionsOf(part.surface));
    const positions = yield* stage(0.55, 0.55, placedPositions(part));
    const isMirrored = isMirroring(part.matrix);
    const split = yield* stage(0.55, 0.6, splitMesh({ ...part.surface.mesh, positions, tints: null }));
    const normals = yield* stage(0.6, 0.65, splitNormals(split, isMirrored));
    const shaded = { ...split, normals, isMirrored, scratch: new Uint32Array(split.count) };
    yield* stage(
      0.65,
      1,
      forEach(sections, (section) => this.addMesh(part.object.name, section, shaded)),
    );
  }

  private *addMesh(objectName: string, section: Section, shaded: ShadedMesh): Job<void> {
    const { text } = this;
    const { mesh, isMirrored } = shaded;
    const { material, image, triangles, bakedUvs } = section;
    // A prim's name is an identifier, and its number keeps it unique.
    const name = `${objectName.replace(/\W+/g, '_').replace(/^(?=\d)/, '_')}_${++this.meshCount}`;
    const { indices, corners } = yield* stage(0, 0.1, indexTriangles(shaded, triangles, shaded.scratch));
    const points = yield* stage(0.1, 0.1, vectorsAt(mesh.positions, mesh.corners, corners));
    const normals = yield* stage(0.1, 0.1, vectorsAt(shaded.normals, shaded.drawnCorners, corners));
    const { min, max } = yield* stage(0.1, 0.1, measure(points));
    text.add(
      `def Xform "${name}"\n{\n${materialText(`/Model/${name}`, material, image && this.nameImage(image))}`,
    );
    text.add(`def Mesh "Shape" (
prepend apiSchemas = ["MaterialBindingAPI"]
)
{
rel material:binding = </Model/${name}/Look>
uniform token subdivisionScheme = "none"
uniform bool doubleSided = 1
float3[] extent = [(${min}), (${max})]
int[] faceVertexCounts = [`);
    yield* stage(0.1, 0.15, addThrees(text, indices.length / 3));
    text.endRows(']\nint[] faceVertexIndices = [');
    yield* stage(0.15, 0.35, addTriangles(text, indices, isMirrored));
    text.endRows(']\npoint3f[] points = [');
    yield* stage(0.35, 0.45, text.addTuples(points, 3, 6, TUPLE));
    text.endRows(']\nnormal3f[] normals = [');
    yield* stage(0.45, 0.55, text.addTuples(normals, 3, 3, TUPLE));
    text.endRows('] (\ninterpolation = "vertex"\n)\n');
    const uvs =
      material.texture && (bakedUvs?.values ?? (mesh.uvs && (yield* pickRows(mesh.uvs, 2, corners))));
    if (material.texture && uvs) {
      text.add('texCoord2f[] primvars:st = [');
      yield* stage(0.55, 0.6, placeUvs(uvs, bakedUvs ? null : material.texture));
      yield* stage(0.6, 0.8, text.addTuples(uvs, 2, 5, TUPLE));
      text.endRows(`] (\ninterpolation = "${bakedUvs ? 'faceVarying' : 'vertex'}"\n)\n`);
    }
    if (bakedUvs) {
      text.add('int[] primvars:st:indices = [');
      yield* stage(0.8, 1, addTriangles(text, bakedUvs.rows, isMirrored));
      text.endRows(']\n');
    }
    text.add('}\n}\n');
  }

  private nameImage({ mimeType, bytes }: ImageFile): string {
    const { imageNames } = this;
    const name =
      imageNames.get(bytes) ?? `textures/${imageNames.size + 1}.${mimeType === 'image/png' ? 'png' : 'jpg'}`;
    imageNames.set(bytes, name);
    return name;
  }
}

/** Applies the texture's transform, which not every viewer would, and counts rows from the image's bottom. */
function placeUvs(uvs: Float32Array, texture: Texture | null): Job<void> {
  return inChunks(uvs.length, 65_536, (start, end) => {
    for (let i = start; i < end; i += 2) {
      if (texture) uvs.set(placeUv(texture, uvs[i], uvs[i + 1]), i);
      uvs[i + 1] = 1 - uvs[i + 1];
    }
  });
}

function addThrees(text: TextWriter, count: number): Job<void> {
  return inChunks(count, 16_384, (start, end) => text.add('3,'.repeat(end - start)));
}

function addTriangles(text: TextWriter, indices: Uint32Array, isMirrored: boolean): Job<void> {
  return text.addRows(
    indices.length / 3,
    (start, end) => (end - start) * NUMBER_ROOM,
    (view, at, start, end) => {
      for (let first = start * 3; first < end * 3; first += 3) {
        for (let side = 0; side < 3; side++) {
          at = putWhole(view, at, indices[first + (isMirrored ? 2 - side : side)]);
          view.setUint8(at++, COMMA);
        }
      }
      return at;
    },
  );
}
