import { inChunks, stage, type Job } from '../jobs/job';
import { wordsOf } from '../math/bytes';
import { faceCount, vertexCount, type Mesh } from '../mesh/mesh';

const CHUNK = 16_384;
/** A corner is compared with this many of its vertex's latest copies, so that a huge fan stays linear. */
const COPIES_COMPARED = 16;

/** How a welded mesh comes apart for drawing, where a vertex's corners differ in UV, tint or normal. */
export interface Seams {
  /** The drawn vertex of each corner. Numbers from the mesh's vertex count on are copies. */
  readonly drawnCorners: Uint32Array;
  /** The vertex that each copy repeats, in ascending order. */
  readonly copySources: Uint32Array;
  /** A fan is the corners around a vertex between its hard edges. Per corner, its fan's number plus one, or 0. */
  readonly cornerFans: Uint32Array | null;
  /** The vertex of each fan, in ascending order. */
  readonly fanVertices: Uint32Array;
}

const SEAM = 1;
const CREASE = 2;

/** Hard edges are taken from the argument, since a mesh that is shaded flat need not split at them. */
export function* findSeams(mesh: Mesh, hardEdges: Uint8Array | null): Job<Seams> {
  const splitter = new Splitter(mesh, hardEdges);
  const faces = faceCount(mesh);
  yield* stage(0, 0.4, inChunks(faces, CHUNK, splitter.mark));
  yield* stage(0.4, 0.6, inChunks(faces, CHUNK, splitter.link));
  yield* stage(0.6, 1, inChunks(vertexCount(mesh), CHUNK, splitter.split));
  return splitter.result();
}

class Splitter {
  private readonly mesh: Mesh;
  private readonly hardEdges: Uint8Array | null;
  /** Each corner's UV and tint as whole numbers, which compare quickly. */
  private readonly uvWords: Int32Array | null;
  private readonly tintWords: Int32Array | null;
  private readonly marks: Uint8Array;
  /** Per vertex, one of its corners plus one; after `link`, the head of a list that runs through `nextCorners`. */
  private readonly heads: Uint32Array;
  private readonly nextCorners: Uint32Array;
  private readonly cornerFaces: Uint32Array;
  /** Per neighbouring vertex, the last corner (plus one) that had a smooth edge to it. */
  private readonly edgeOwners: Uint32Array;
  private readonly parents: Uint32Array;
  private readonly drawnCorners: Uint32Array;
  private readonly cornerFans: Uint32Array | null;
  private readonly copySources: number[] = [];
  private readonly fanVertices: number[] = [];

  constructor(mesh: Mesh, hardEdges: Uint8Array | null) {
    const corners = mesh.corners.length;
    const vertices = vertexCount(mesh);
    this.mesh = mesh;
    this.hardEdges = hardEdges;
    this.uvWords = mesh.uvs && wordsOf(mesh.uvs);
    this.tintWords = mesh.tints && wordsOf(mesh.tints);
    this.marks = new Uint8Array(vertices);
    this.heads = new Uint32Array(vertices);
    this.nextCorners = new Uint32Array(corners);
    this.cornerFaces = new Uint32Array(hardEdges ? corners : 0);
    this.parents = new Uint32Array(hardEdges ? corners : 0);
    this.edgeOwners = new Uint32Array(hardEdges ? vertices : 0);
    this.drawnCorners = mesh.corners.slice();
    this.cornerFans = hardEdges && new Uint32Array(corners);
  }

  readonly mark = (startFace: number, endFace: number): void => {
    const { marks, heads, hardEdges, uvWords, tintWords } = this;
    const { faceStarts, corners } = this.mesh;
    for (let face = startFace, corner = faceStarts[face]; face < endFace; face++) {
      for (const start = corner, end = faceStarts[face + 1]; corner < end; corner++) {
        const vertex = corners[corner];
        const first = heads[vertex] - 1;
        if (first < 0) heads[vertex] = corner + 1;
        else if (
          (uvWords &&
            (uvWords[corner * 2] !== uvWords[first * 2] ||
              uvWords[corner * 2 + 1] !== uvWords[first * 2 + 1])) ||
          (tintWords && tintWords[corner] !== tintWords[first])
        )
          marks[vertex] |= SEAM;
        if (!hardEdges || hardEdges[corner] === 0) continue;
        marks[vertex] |= CREASE;
        marks[corners[corner + 1 < end ? corner + 1 : start]] |= CREASE;
      }
    }
  };

  readonly link = (startFace: number, endFace: number): void => {
    const { marks, heads, nextCorners, cornerFaces } = this;
    const { faceStarts, corners } = this.mesh;
    for (let face = startFace, corner = faceStarts[face]; face < endFace; face++) {
      for (const end = faceStarts[face + 1]; corner < end; corner++) {
        const vertex = corners[corner];
        const mark = marks[vertex];
        if (mark === 0) continue;
        if (mark & CREASE) cornerFaces[corner] = face;
        if (heads[vertex] === corner + 1) continue;
        nextCorners[corner] = heads[vertex];
        heads[vertex] = corner + 1;
      }
    }
  };

  readonly split = (start: number, end: number): void => {
    const { marks, heads, nextCorners, drawnCorners, copySources } = this;
    const vertices = marks.length;
    const kinds: number[] = [];
    for (let vertex = start; vertex < end; vertex++) {
      if (marks[vertex] === 0) continue;
      if (marks[vertex] & CREASE) this.numberFans(vertex);
      let count = 0;
      for (let corner = heads[vertex] - 1; corner >= 0; corner = nextCorners[corner] - 1) {
        const oldest = count > COPIES_COMPARED ? count - COPIES_COMPARED : 0;
        let kind = count - 1;
        while (kind >= oldest && !this.drawsAlike(corner, kinds[kind])) kind--;
        if (kind >= oldest) drawnCorners[corner] = drawnCorners[kinds[kind]];
        else {
          if (count > 0) drawnCorners[corner] = vertices + copySources.push(vertex) - 1;
          kinds[count++] = corner;
        }
      }
    }
  };

  result(): Seams {
    return {
      drawnCorners: this.drawnCorners,
      copySources: new Uint32Array(this.copySources),
      cornerFans: this.fanVertices.length > 0 ? this.cornerFans : null,
      fanVertices: new Uint32Array(this.fanVertices),
    };
  }

  private drawsAlike(a: number, b: number): boolean {
    const { uvWords, tintWords, cornerFans } = this;
    return (
      (!cornerFans || cornerFans[a] === cornerFans[b]) &&
      (!uvWords || (uvWords[a * 2] === uvWords[b * 2] && uvWords[a * 2 + 1] === uvWords[b * 2 + 1])) &&
      (!tintWords || tintWords[a] === tintWords[b])
    );
  }

  /** Joins the vertex's corners across its smooth edges, and numbers the groups. */
  private numberFans(vertex: number): void {
    const { hardEdges, cornerFans, nextCorners, cornerFaces, parents } = this;
    if (!hardEdges || !cornerFans) return;
    const { faceStarts, corners } = this.mesh;
    const head = this.heads[vertex] - 1;
    for (let corner = head; corner >= 0; corner = nextCorners[corner] - 1) {
      const start = faceStarts[cornerFaces[corner]];
      const last = faceStarts[cornerFaces[corner] + 1] - 1;
      const before = corner > start ? corner - 1 : last;
      parents[corner] = corner;
      if (hardEdges[corner] === 0) this.join(corner, corners[corner < last ? corner + 1 : start]);
      if (hardEdges[before] === 0) this.join(corner, corners[before]);
    }
    for (let corner = head; corner >= 0; corner = nextCorners[corner] - 1) {
      const root = this.rootOf(corner);
      if (cornerFans[root] === 0) cornerFans[root] = this.fanVertices.push(vertex);
      cornerFans[corner] = cornerFans[root];
    }
  }

  private join(corner: number, neighbour: number): void {
    const { corners } = this.mesh;
    const other = this.edgeOwners[neighbour] - 1;
    if (other >= 0 && corners[other] === corners[corner])
      this.parents[this.rootOf(corner)] = this.rootOf(other);
    else this.edgeOwners[neighbour] = corner + 1;
  }

  private rootOf(corner: number): number {
    const { parents } = this;
    while (parents[corner] !== corner) {
      parents[corner] = parents[parents[corner]];
      corner = parents[corner];
    }
    return corner;
  }
}
