import { bboxAround, type LatLng } from "@/core/geo";
import type { TravelMode } from "@/core/travelModes";
import type { IsClear, Obstacles } from "../obstacles/Obstacles";
import { pointAfter, SegmentRuler, toUnits } from "../packed/points";
import { SegmentIndex } from "../packed/stretches";
import type { RegionData } from "../regionData";
import { CLOSED, shareOfTime } from "./linkCosts";
import { edgeOf, heightAfter, isBackward, startPoint, type Contact } from "./network";

export const MAX_GAP_M = 500;
/** Most stops lie beside a way, so the search starts small. */
const SEARCH_RADII_M = [40, 140, MAX_GAP_M];
/** Segments this nearly as close as the closest may touch the same position. */
const TIE_M = 0.2;

/** A position on one link. */
export interface Foothold {
  link: number;
  /** How much of the link lies behind it: in metres, and as a share of the link's time. */
  behindM: number;
  share: number;
  /** The points of the link on either side of it. */
  pointBehind: number;
  pointAhead: number;
}

/** Where a stop meets the ways. At a junction, that is on every way that meets there. */
export interface Join {
  position: LatLng;
  /** NaN without terrain. */
  heightM: number;
  gapM: number;
  /** The stop's own side of a river, or the like, has no way within reach. */
  crossesObstacle: boolean;
  footholds: Foothold[];
}

interface NearContact extends Contact {
  gapM: number;
}

export class JoinFinder {
  private readonly index: SegmentIndex;

  constructor(
    private readonly data: Pick<RegionData, "network" | "stretches" | "modes">,
    private readonly obstacles: Obstacles | undefined,
  ) {
    this.index = new SegmentIndex(data.network, data.stretches);
  }

  /** Where a stop meets the nearest way that the mode can use, if there is one within reach. */
  nearest(stop: LatLng, mode: TravelMode): Join | undefined {
    let isClear: IsClear | undefined;
    for (const radiusM of SEARCH_RADII_M) {
      isClear = this.obstacles?.around(stop, radiusM);
      const contacts = this.nearestContacts(stop, mode, radiusM, isClear);
      if (contacts.length > 0) return this.joinAt(contacts, mode, false);
    }
    const across = isClear ? this.nearestContacts(stop, mode, MAX_GAP_M) : [];
    return across.length > 0 ? this.joinAt(across, mode, true) : undefined;
  }

  /** At the junction that these links all leave. */
  atStartOf(links: number[], mode: TravelMode): Join {
    const contacts = links.map((link) => {
      const share = Number(isBackward(link));
      const point = startPoint(this.data.network, link) - share;
      return { edge: edgeOf(link), point, share, gapM: 0 };
    });
    return this.joinAt(contacts, mode, false);
  }

  /** The nearest first, and then any that tie with it. */
  private nearestContacts(
    stop: LatLng,
    mode: TravelMode,
    radiusM: number,
    isClear?: IsClear,
  ): NearContact[] {
    const { points } = this.data.network;
    const { isJoinable } = this.data.modes[mode];
    const ruler = new SegmentRuler(points, stop);
    let contacts: NearContact[] = [];
    let limitM = radiusM;
    this.index.forEachIn(bboxAround(stop, radiusM), (edge, point) => {
      if (!isJoinable[edge]) return;
      const gapM = ruler.distanceM(point);
      if (gapM > limitM) return;
      const { share } = ruler;
      if (isClear) {
        const { lat, lng } = pointAfter(points, point, share);
        if (!isClear(toUnits(lat), toUnits(lng))) return;
      }
      if (gapM + 2 * TIE_M < limitM) contacts = [];
      limitM = Math.min(limitM, gapM + TIE_M);
      contacts.push({ edge, point, share, gapM });
    });
    return contacts.sort((a, b) => a.gapM - b.gapM);
  }

  private joinAt(contacts: NearContact[], mode: TravelMode, crossesObstacle: boolean): Join {
    const { network } = this.data;
    const places = contacts.map(({ point, share }) => pointAfter(network.points, point, share));
    const [position] = places;
    const footholds: Foothold[] = [];
    places.forEach(({ lat, lng }, index) => {
      if (lat !== position.lat || lng !== position.lng) return;
      footholds.push(...this.footholdsAt(contacts[index], mode));
    });
    const heightM = heightAfter(network, contacts[0]);
    return { position, heightM, gapM: contacts[0].gapM, crossesObstacle, footholds };
  }

  private footholdsAt(contact: Contact, mode: TravelMode): Foothold[] {
    const { network, modes } = this.data;
    const { alongM, lengthM } = network;
    const { edge, point } = contact;
    const forwardM = alongM[point] + contact.share * (alongM[point + 1] - alongM[point]);
    return [2 * edge, 2 * edge + 1]
      .filter((link) => modes[mode].linkCost[link] !== CLOSED)
      .map((link) => ({
        link,
        behindM: isBackward(link) ? lengthM[edge] - forwardM : forwardM,
        share: shareOfTime(network, mode, link, contact),
        pointBehind: isBackward(link) ? point + 1 : point,
        pointAhead: isBackward(link) ? point : point + 1,
      }));
  }
}
