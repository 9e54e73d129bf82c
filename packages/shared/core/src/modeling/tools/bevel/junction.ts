import { dot, scale, type Vec3 } from '../../../math/vector';
import { mitre, type Connectivity, type Fan } from '../../connectivity';

/** The sine of an angle so near to straight that sliding along one of its edges hardly leaves the other. */
const NEARLY_STRAIGHT = 0.3;
const LEAST_REACH = 0.02;

/** One of the points that a bevel splits a vertex into: inside a face, or on an edge that is not bevelled. */
export interface Stop {
  /** A corner, at the old vertex, of a face that it lies on. */
  readonly corner: number;
  /** Its move from the old vertex, per unit of amount. */
  readonly step: Vec3;
}

/** The faces after one bevelled edge, up to the next. */
export interface Sector {
  /** The corner whose edge is the bevelled one. */
  readonly corner: number;
  readonly stops: Stop[];
}

/** A vertex where bevelled edges end. All of its lists run counter-clockwise. */
export interface Junction {
  readonly fan: Fan;
  /** The one or two stops that replace each corner of the fan. Neighbours share the stop on their common edge. */
  readonly stops: readonly (readonly Stop[])[];
  readonly sectors: readonly Sector[];
}

export function junctionOf(links: Connectivity, fan: Fan, isBevelled: (corner: number) => boolean): Junction {
  const { corners, isClosed } = fan;
  const count = corners.length;
  const wedges = corners.map((corner) => {
    const inward = links.inward(corner);
    const [ahead, behind] = [links.ahead(corner), links.behind(corner)];
    const sine = dot(inward, behind);
    const isWide =
      sine < 0 || (sine < NEARLY_STRAIGHT && dot(ahead, behind) < 0) || (isClosed && count === 2);
    const [opens, closes] = [isBevelled(corner), isBevelled(links.previous(corner))];
    // Sliding along its plain edge at this speed keeps pace with its bevelled one.
    const speed = opens !== closes && !isWide ? 1 / Math.max(sine, LEAST_REACH) : 0;
    return { corner, inward, ahead, behind, isWide, opens, closes, speed };
  });

  const slide = (corner: number, direction: Vec3, a: number, b: number): Stop => ({
    corner,
    step: scale(direction, a && b ? (a + b) / 2 : a || b || 1),
  });
  const slides = wedges.map(({ corner, ahead, speed }, index) => {
    const before = index > 0 || isClosed ? wedges[(index + count - 1) % count].speed : 0;
    return slide(corner, ahead, speed, before);
  });
  const last = wedges[count - 1];
  slides.push(isClosed ? slides[0] : slide(last.corner, last.behind, last.speed, 0));

  const stops = wedges.map(({ corner, inward, isWide, opens, closes }, index): Stop[] => {
    const [first, second] = [slides[index], slides[index + 1]];
    if (!closes) return !opens ? [first, second] : isWide ? [{ corner, step: inward }, second] : [second];
    const closingInward = links.inward(links.previous(corner));
    if (opens) return [{ corner, step: mitre(inward, closingInward) }];
    return isWide ? [first, { corner, step: closingInward }] : [first];
  });

  const sectors: Sector[] = [];
  const start = wedges.findIndex(({ opens }) => opens);
  for (let turn = 0; turn < count; turn++) {
    const index = (start + turn) % count;
    if (wedges[index].opens) sectors.push({ corner: corners[index], stops: [] });
    const passed = sectors[sectors.length - 1].stops;
    for (const stop of stops[index]) if (stop !== passed[passed.length - 1]) passed.push(stop);
  }
  return { fan, stops, sectors };
}
