import type { Job } from '../../jobs/job';
import { NEW_SMOOTH_EDGE } from '../../mesh/rebuild';
import { turnsSharply, type Connectivity, type Fan } from '../connectivity';
import type { Seam } from '../seam';
import { convert, type Selection } from '../selection/selection';
import { visit, type ToolInput } from './plan';

/** Whether a corner's edge is a border that a Mirror modifier joins to its image. */
export function isOnSeam(links: Connectivity, seam: Seam, corner: number): boolean {
  return (
    links.isBorder(corner) && (seam[links.vertex(corner)] & seam[links.vertex(links.next(corner))]) !== 0
  );
}

/** The selected faces, as Extrude and Inset see them: patches with a rim, along which a band of quads is added. */
export class Region {
  readonly links: Connectivity;
  readonly faces: Selection;
  private readonly seam: Seam;

  constructor({ links, selection, seam }: ToolInput) {
    this.links = links;
    this.seam = seam;
    this.faces = convert(links.mesh, selection, 'face');
  }

  /** A Mirror's seam is no rim: the patch goes on in the mirror image. */
  isRim(corner: number): boolean {
    const twin = this.links.twin(corner);
    return twin < 0 ? !isOnSeam(this.links, this.seam, corner) : !this.faces.flags[this.links.face(twin)];
  }

  /** Each vertex once for every patch that meets there, so that patches which only touch come apart cleanly. */
  *findFans(): Job<Fan[]> {
    const { links } = this;
    const isSeen = new Uint8Array(links.mesh.corners.length);
    const fans: Fan[] = [];
    yield* visit(0, 1, this.faces.members, (face) => {
      for (const corner of links.cornersOf(face)) {
        if (isSeen[corner]) continue;
        const fan = links.fan(corner, this.faces.flags);
        for (const member of fan.corners) isSeen[member] = 1;
        fans.push(fan);
      }
    });
    return fans;
  }

  /** The corners whose edges leave and arrive at the two ends of an open fan. */
  endsOf({ corners }: Fan): readonly [number, number] {
    return [corners[0], this.links.previous(corners[corners.length - 1])];
  }

  /** The edge across the band at an open fan: `atTurns` where the rim turns, else like the edges that run into it. */
  spokeOf(fan: Fan, atTurns: number): number {
    const { links } = this;
    const [leaving, arriving] = this.endsOf(fan);
    const turns = turnsSharply(links.ahead(leaving), links.behind(links.next(arriving)));
    if (turns && this.isRim(leaving) && this.isRim(arriving)) return atTurns;
    return fan.corners.slice(1).find((corner) => links.isHard(corner)) ?? NEW_SMOOTH_EDGE;
  }
}
