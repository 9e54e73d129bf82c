import { inChunks, stage, type Job } from '../../jobs/job';
import { longestSide } from '../../math/bounds';
import { isMirroring } from '../../math/transform';
import { clamp } from '../../math/vector';
import { vertexCount } from '../../mesh/mesh';
import { isColored } from '../../project/coloring';
import { evaluatePart } from '../../project/evaluate';
import { compositeOf } from '../../project/paint';
import { writeVertexColors } from '../export/corner-paint';
import { MOST_DECIMALS } from '../export/digits';
import { aroundOrigin, forEachPart, gatherParts } from '../export/scene';
import type { ExportSource, Part } from '../export/scene';
import { TextWriter } from '../export/text-writer';
import { splitMesh, splitNormals } from '../export/vertices';
import type { ByteSink } from '../project/bytes';
import { cageOf } from './cage';
import { uvListOf } from './uv-list';
import { writeFaces, writePoints, type FaceLists } from './write-records';

/** Of an object's size. That is about all that its positions hold. */
const SIGNIFICANT_DIGITS = 7;

/** The visible objects in world space, as polygons with UVs and sRGB vertex colours. */
export function* writeObj(source: ExportSource, sink: ByteSink): Job<void> {
  const parts = yield* stage(0, 0.1, gatherParts(source));
  yield* stage(
    0.1,
    1,
    new ObjWriter(source, sink).write(parts, () => 0),
  );
}

/** The same, but before Subdivision Surface, whose level goes in a comment. */
export function* writeSds(source: ExportSource, sink: ByteSink): Job<void> {
  const cages = gatherParts(source, (object) => evaluatePart(object, cageOf(object).modifiers));
  const parts = yield* stage(0, 0.1, cages);
  yield* stage(
    0.1,
    1,
    new ObjWriter(source, sink).write(parts, ({ object }) => cageOf(object).levels),
  );
}

/** A line break would end the name, and a backslash at its end would join the next line to it. */
function oneLine(name: string): string {
  const spaced = [...name].map((letter) =>
    letter < ' ' || '\x85\u2028\u2029'.includes(letter) ? ' ' : letter,
  );
  return spaced.join('').trim().replace(/\\$/, '\\_') || 'Object';
}

class ObjWriter {
  private readonly source: ExportSource;
  private readonly text: TextWriter;
  /** Some readers take colours only if every vertex has one. */
  private readonly hasColors: boolean;
  private readonly next = { point: 1, uv: 1, normal: 1 };

  constructor(source: ExportSource, sink: ByteSink) {
    this.source = source;
    this.text = new TextWriter(sink);
    this.hasColors = isColored(source.project);
  }

  *write(parts: readonly Part[], levelsOf: (part: Part) => number): Job<void> {
    yield* forEachPart(parts, (part) => this.writePart(part, levelsOf(part)));
    yield* this.text.flush();
  }

  private *writePart(part: Part, levels: number): Job<void> {
    const { text, next } = this;
    const { mesh } = part.surface;
    const isMirrored = isMirroring(part.matrix);
    const { positions, origin, bounds } = yield* stage(0, 0.05, aroundOrigin(part));
    const magnitude = Math.ceil(Math.log10(longestSide(bounds) || 1));
    const colors = this.hasColors ? yield* stage(0.05, 0.05, this.colorsOf(part)) : null;
    text.add(`o ${oneLine(part.object.name)}`);
    if (levels > 0) text.add(`\n# subdivision-surface levels=${levels}`);
    const decimals = clamp(SIGNIFICANT_DIGITS - magnitude, 1, MOST_DECIMALS);
    yield* stage(0.05, 0.4, writePoints(text, positions, origin, decimals, colors));
    text.add('\n');

    // A smoothing group says that all edges are smooth, or all hard. A mix needs normals.
    const isFlat = mesh.hardEdges !== null && !mesh.hardEdges.includes(0);
    const isMixed = !isFlat && mesh.hardEdges?.includes(1);
    const lists: FaceLists = { points: { first: next.point, count: vertexCount(mesh), rows: mesh.corners } };
    next.point += vertexCount(mesh);
    if (mesh.uvs) {
      const { values, rows } = yield* stage(0.4, 0.45, uvListOf(mesh, mesh.uvs));
      yield* stage(0.45, 0.55, text.addTuples(values, 2, 6, ['vt ', ' ', '\n']));
      lists.uvs = { first: next.uv, count: values.length / 2, rows };
      next.uv += values.length / 2;
    }
    if (isMixed) {
      const split = yield* stage(0.55, 0.6, splitMesh({ ...mesh, positions, uvs: null, tints: null }));
      const normals = yield* stage(0.6, 0.6, splitNormals(split, isMirrored));
      yield* stage(0.6, 0.65, text.addTuples(normals, 3, 4, ['vn ', ' ', '\n']));
      lists.normals = { first: next.normal, count: split.count, rows: split.drawnCorners };
      next.normal += split.count;
    }
    text.add(isFlat ? 's off' : 's 1');
    yield* stage(0.65, 1, writeFaces(text, mesh, lists, isMirrored));
    text.add('\n');
  }

  private *colorsOf({ surface }: Part): Job<Uint8ClampedArray> {
    const composite = compositeOf(this.source.project, surface, this.source.readImage);
    const colors = new Uint8ClampedArray(composite.offset.length);
    yield* inChunks(colors.length / 4, 32_768, (start, end) =>
      writeVertexColors(composite, colors, start, end),
    );
    return colors;
  }
}
