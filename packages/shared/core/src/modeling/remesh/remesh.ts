import { stage, type Job } from '../../jobs/job';
import { remapMesh } from '../../layers/remap';
import { transformPositions } from '../../math/transform';
import { triangleCount, uniformFaceStarts, type Mesh } from '../../mesh/mesh';
import type { Rebuild } from '../../mesh/rebuild';
import { triangleVertices, triangulating } from '../../mesh/triangulate';
import { findAsymmetry } from '../modifiers/asymmetry';
import type { MeshSize } from '../modifiers/size';
import type { Solid } from '../solid';
import { findAnchors, settleOnAnchors } from './anchors';
import { findCrossings, placeVertices } from './crossings';
import { fillHoles } from './fill-holes';
import { gridAround, tooThin, vertexYield, type Grid } from './grid';
import { reflect, weaveNet } from './net';
import { countCrossings, findOccupancy } from './occupancy';
import { relax } from './relax';
import { weighAnchors } from './weights';

/** Throws when a mesh of this size may not be made. */
export type SizeCheck = (size: MeshSize) => void;

/** A closed mesh of quads has about as many vertices as faces. */
function sizeOfQuads(count: number): MeshSize {
  return { vertices: () => count, edges: () => count * 2, faces: count, corners: count * 4 };
}

/** Covers all that a mesh encloses with even quads, `resolution` of them along its longest side. */
export function* remesh(mesh: Mesh, resolution: number, checkSize: SizeCheck): Job<Solid> {
  checkSize(sizeOfQuads(Math.round((yield* stage(0, 0.03, vertexYield(mesh))) * resolution ** 2)));
  const bare = { mesh, layers: [], sculptMask: new Uint8Array(0), materialIds: [] };
  const isSymmetric = (yield* stage(0.03, 0.1, findAsymmetry(bare, 0))) !== 'shape';
  const grid = gridAround(mesh, resolution, isSymmetric);
  const filling = yield* stage(0.1, 0.14, fillHoles(mesh));
  const filled = filling && (yield* stage(0.14, 0.18, remapMesh(mesh, filling)));
  const closed = filled?.mesh ?? mesh;
  const rebuild = yield* stage(0.18, 0.88, coverWithQuads(closed, grid, checkSize));
  const made = yield* stage(0.88, 1, remapMesh(closed, rebuild));
  return { mesh: made.mesh, blends: filled ? [filled.blend, made.blend] : [made.blend] };
}

function* coverWithQuads(mesh: Mesh, grid: Grid, checkSize: SizeCheck): Job<Rebuild> {
  yield* stage(0, 0.02, triangulating(mesh));
  const source = {
    positions: transformPositions(grid.fromMesh, mesh.positions),
    faceStarts: uniformFaceStarts(triangleCount(mesh), 3),
    corners: triangleVertices(mesh),
  };
  const occupancy = yield* stage(0.02, 0.08, findOccupancy(source, grid));
  const quads = yield* stage(0.08, 0.1, countCrossings(occupancy));
  if (quads === 0) throw tooThin();
  checkSize(sizeOfQuads(quads));
  const net = yield* stage(0.1, 0.2, weaveNet(occupancy, quads));
  const crossings = yield* stage(0.2, 0.32, findCrossings(source, occupancy, net));
  const placed = yield* stage(0.32, 0.37, placeVertices(net, crossings, grid.nodes[1]));
  const relaxed = yield* stage(0.37, 0.62, relax(net, placed, (grid.nodes[0] - 1) / 2));
  const anchors = yield* stage(0.62, 0.8, findAnchors(source, net, crossings, relaxed));
  yield* stage(0.8, 0.84, settleOnAnchors(source, anchors, relaxed));
  const { corners } = net;
  const weights = yield* stage(0.84, 1, weighAnchors(mesh, { source, positions: relaxed, corners, anchors }));
  const positions = transformPositions(grid.toMesh, relaxed);
  reflect(net, positions, 0);
  return {
    ...weights,
    positions,
    corners,
    faceStarts: uniformFaceStarts(quads, 4),
    edgeSources: new Int32Array(0),
  };
}
