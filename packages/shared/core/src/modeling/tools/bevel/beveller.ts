import { add, dot, scale, type Vec3 } from '../../../math/vector';
import { NEW_HARD_EDGE, NEW_SMOOTH_EDGE } from '../../../mesh/rebuild';
import { angleBetween, turnsSharply, type Connectivity } from '../../connectivity';
import type { MeshBuilder, NewCorner } from '../builder';
import { AT_REST } from '../clearance';
import type { ToolSettings } from '../plan';
import { Offshoots } from '../offshoots';
import { arcPoint } from './arc';
import type { Junction, Stop } from './junction';
import { patchHole, type Knot } from './patch';

/** At a pole of more faces than this, trying each of them for every knot would take quadratic time. */
const FEW_FACES = 8;

/** Knots in a row, counter-clockwise around their old vertex, and the kind of the edges between them. */
interface Run {
  readonly knots: readonly Knot[];
  readonly edge: number;
}

/** Builds one bevel: first all of its junctions, then the strips between them and the faces around them. */
export class Beveller {
  private readonly links: Connectivity;
  private readonly builder: MeshBuilder;
  private readonly points: Offshoots;
  private readonly segments: number;
  /** By the corner that starts a bevelled edge, its profile at that end. */
  private readonly profiles = new Map<number, Run>();
  private readonly replacements = new Map<number, Run>();

  constructor(links: Connectivity, builder: MeshBuilder, { amount, count }: ToolSettings) {
    this.links = links;
    this.builder = builder;
    this.points = new Offshoots(links, builder, amount);
    this.segments = count;
  }

  addJunction(junction: Junction): void {
    const { links } = this;
    const { fan, sectors } = junction;
    const knots = new Map<Stop, Knot>();
    for (const { stops } of sectors)
      for (const stop of stops) knots.set(stop, this.addKnot([stop.corner], stop.step));
    const knotsOf = (stops: readonly Stop[]): Knot[] => stops.map((stop) => knots.get(stop) as Knot);
    const around = sectors.map(({ stops }) => knotsOf(stops));

    // With just two knots, one profile fills the gap: it ends the bevel, or is the mitre between two.
    const hasHole = knots.size > 2;
    const arcs: Knot[][] = [];
    sectors.forEach(({ corner }, index) => {
      const before = around[(index + sectors.length - 1) % sectors.length];
      if (index === 1 && !hasHole) arcs.push([...arcs[0]].reverse());
      else arcs.push(this.addProfile(corner, before[before.length - 1], around[index][0], hasHole));
    });

    const isCrisp = fan.corners.some((corner) => links.isHard(corner));
    const sectorEdge = isCrisp ? NEW_HARD_EDGE : NEW_SMOOTH_EDGE;
    const arcEdge = this.flowsOn(junction) ? NEW_SMOOTH_EDGE : sectorEdge;
    sectors.forEach(({ corner }, index) => this.profiles.set(corner, { knots: arcs[index], edge: arcEdge }));
    fan.corners.forEach((corner, index) => {
      const stops = junction.stops[index];
      const isEndFace = !hasHole && stops.length === 2;
      this.replacements.set(corner, {
        knots: isEndFace ? [...arcs[0]].reverse() : knotsOf(stops),
        edge: sectorEdge,
      });
    });
    if (!hasHole) return;
    patchHole(
      { arcs, sectors: around, arcEdge, sectorEdge },
      {
        normal: links.fanNormal(fan),
        addKnot: ({ home }, step) =>
          this.addKnot(fan.corners.length <= FEW_FACES ? fan.corners : [home], step),
        addFace: (outline, edges) => {
          const side = outline[0].home;
          const corners = outline.map((knot, index) => this.points.corner(knot, side, edges[index]));
          this.builder.addFace(links.face(side), corners, true);
        },
      },
    );
  }

  /** Each half of a strip has the material and the texture of the face beside it. */
  addStrip(corner: number): void {
    const { links, points, segments } = this;
    const twin = links.twin(corner);
    const start = this.profiles.get(corner) as Run;
    const end = this.profiles.get(twin) as Run;
    for (let segment = 0; segment < segments; segment++) {
      const isNear = segment < segments / 2;
      const atStart = isNear ? corner : links.next(twin);
      const atEnd = isNear ? links.next(corner) : twin;
      const outline = [
        points.corner(end.knots[segment], atEnd, segment === 0 ? corner : NEW_SMOOTH_EDGE),
        points.corner(start.knots[segments - segment], atStart, start.edge),
        points.corner(
          start.knots[segments - segment - 1],
          atStart,
          segment === segments - 1 ? twin : NEW_SMOOTH_EDGE,
        ),
        points.corner(end.knots[segment + 1], atEnd, end.edge),
      ];
      this.builder.addFace(links.face(atStart), outline, true);
    }
  }

  trimFace(face: number): void {
    const outline: NewCorner[] = [];
    for (const corner of this.links.cornersOf(face)) {
      const run = this.replacements.get(corner);
      if (!run) outline.push(this.builder.keep(corner));
      else
        for (let i = run.knots.length - 1; i >= 0; i--)
          outline.push(this.points.corner(run.knots[i], corner, i === 0 ? corner : run.edge));
    }
    this.builder.removeFace(face);
    this.builder.addFace(face, outline);
  }

  private addKnot(corners: readonly number[], step: Vec3): Knot {
    const { vertex, position, home, mix } = this.points.add(corners, step);
    return { vertex, position, home, mix, step };
  }

  /** Beside a hole, the profile stands back from the old vertex as far as its two ends do. */
  private addProfile(corner: number, from: Knot, to: Knot, standsBack: boolean): Knot[] {
    const { links, segments } = this;
    const other = links.next(links.twin(corner));
    const angle = angleBetween(links.normal(links.face(corner)), links.normal(links.face(other)));
    const ahead = links.ahead(corner);
    const peak = standsBack ? scale(ahead, dot(add(from.step, to.step), ahead) / 2) : AT_REST;
    const knots = [from];
    for (let segment = 1; segment < segments; segment++) {
      const share = segment / segments;
      const sides = share < 0.5 ? [other, corner] : [corner, other];
      knots.push(this.addKnot(sides, arcPoint(from.step, peak, to.step, angle, share)));
    }
    knots.push(to);
    return knots;
  }

  /** Whether shading runs on from a strip into what follows it here: a gentle bend, or a rounded corner. */
  private flowsOn({ sectors }: Junction): boolean {
    if (sectors.length !== 2) return sectors.length > 2 && this.segments > 1;
    return !turnsSharply(this.links.ahead(sectors[0].corner), this.links.ahead(sectors[1].corner));
  }
}
