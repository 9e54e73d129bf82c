import type { Mesh } from '../../mesh/mesh';
import { Connectivity } from '../connectivity';
import { fromFlags, type Selection } from './selection';

/**
 * The selected edges, each continued both ways: straight across vertices where four faces meet, along a border, or
 * around a face of many sides such as a cylinder's cap.
 */
export function edgeLoops(mesh: Mesh, edges: Selection): Selection {
  const links = new Connectivity(mesh);
  const flags = edges.flags.slice();
  const follow = (start: number, step: (corner: number) => number): void => {
    for (let corner = step(start); corner >= 0 && !flags[links.edge(corner)]; corner = step(corner))
      flags[links.edge(corner)] = 1;
  };
  edges.members.forEach((edge) => {
    const corner = links.edges.sides[edge * 2];
    const twin = links.twin(corner);
    if (twin >= 0) {
      follow(corner, (at) => continuation(links, at));
      follow(twin, (at) => continuation(links, at));
    } else if (links.isBorder(corner)) {
      follow(corner, (at) => links.fan(links.next(at)).corners[0]);
    }
  });
  return fromFlags('edge', flags);
}

function continuation(links: Connectivity, corner: number): number {
  const { corners, isClosed } = links.fan(links.next(corner));
  if (!isClosed) return -1;
  if (corners.length === 4) return corners[3];
  if (corners.length === 2) return corners[0];
  if (corners.length > 4) return -1;
  const [left, right] = corners.map((at) => links.sides(links.face(at)));
  if (Math.max(left, right) <= 4 || left === right) return -1;
  return left > right ? corners[0] : corners[2];
}

/** The selected edges and those opposite them, from quad to quad, until a border or a face that is not a quad. */
export function edgeRings(links: Connectivity, edges: Selection): Selection {
  const flags = edges.flags.slice();
  const crossFrom = (start: number): void => {
    for (let corner = start; corner >= 0 && links.sides(links.face(corner)) === 4;) {
      const opposite = links.next(links.next(corner));
      if (flags[links.edge(opposite)]) return;
      flags[links.edge(opposite)] = 1;
      corner = links.twin(opposite);
    }
  };
  edges.members.forEach((edge) => {
    crossFrom(links.edges.sides[edge * 2]);
    crossFrom(links.edges.sides[edge * 2 + 1]);
  });
  return fromFlags('edge', flags);
}
