import { bboxAround, distanceM, type LatLng } from "@/core/geo";
import { BoxIndex, buildBoxIndex } from "../packed/BoxIndex";
import { intList } from "../packed/NumberList";
import { pointAfter, pointAt, SegmentRuler } from "../packed/points";
import { CLOSED } from "./linkCosts";
import type { ModeGraph } from "./modeGraph";
import { lengthBetween, type Network } from "./network";

export const MAX_GAP_M = 500;
/** Most stops lie beside a way, so the search starts small. */
const SEARCH_RADII_M = [40, 140, MAX_GAP_M];
const SEGMENTS_PER_STRETCH = 8;
/** Segments this nearly as close as the closest may touch the same position. */
const TIE_M = 0.2;

/** A position on one link. */
export interface Foothold {
  link: number;
  /** The share of the link that lies behind it. */
  share: number;
  /** The points of the link on either side of it. */
  pointBehind: number;
  pointAhead: number;
}

/** Where a stop meets the ways. At a junction, that is on every way that meets there. */
export interface Join {
  position: LatLng;
  gapM: number;
  footholds: Foothold[];
}

/** Edges cut into stretches of a few segments, so that a long, winding one has tight boxes. */
export interface Stretches {
  edge: Int32Array;
  firstPoint: Int32Array;
  boxes: Uint8Array;
}

function lastPointOf(network: Network, edge: number, firstPoint: number): number {
  return Math.min(firstPoint + SEGMENTS_PER_STRETCH, network.firstPoint[edge + 1] - 1);
}

export function cutIntoStretches(network: Network): Stretches {
  const [edges, firstPoints] = [intList(), intList()];
  for (let edge = 0; edge < network.lengthM.length; edge++) {
    const lastPoint = network.firstPoint[edge + 1] - 1;
    for (let point = network.firstPoint[edge]; point < lastPoint; point += SEGMENTS_PER_STRETCH) {
      edges.push(edge);
      firstPoints.push(point);
    }
  }
  const [edge, firstPoint] = [edges.toArray(), firstPoints.toArray()];
  const boxes = buildBoxIndex(network.points, edge.length, (stretch) => [
    firstPoint[stretch],
    lastPointOf(network, edge[stretch], firstPoint[stretch]) + 1,
  ]);
  return { edge, firstPoint, boxes };
}

interface Contact {
  edge: number;
  /** The contact lies `share` of the way from this point to the next. */
  point: number;
  share: number;
  gapM: number;
}

export class JoinFinder {
  private readonly index: BoxIndex;

  constructor(
    private readonly network: Network,
    private readonly stretches: Stretches,
  ) {
    this.index = new BoxIndex(stretches.boxes);
  }

  join(stop: LatLng, graph: ModeGraph): Join | undefined {
    for (const radiusM of SEARCH_RADII_M) {
      const contacts = this.nearestContacts(stop, graph, radiusM);
      if (contacts.length === 0) continue;
      const places = contacts.map(({ point, share }) =>
        pointAfter(this.network.points, point, share),
      );
      const [position] = places;
      const footholds: Foothold[] = [];
      places.forEach(({ lat, lng }, index) => {
        if (lat !== position.lat || lng !== position.lng) return;
        footholds.push(...this.footholdsAt(contacts[index], position, graph));
      });
      return { position, gapM: contacts[0].gapM, footholds };
    }
    return undefined;
  }

  /** The nearest first, and then any that tie with it. */
  private nearestContacts(stop: LatLng, { isJoinable }: ModeGraph, radiusM: number): Contact[] {
    const { network, stretches } = this;
    const ruler = new SegmentRuler(network.points, stop);
    let contacts: Contact[] = [];
    let limitM = radiusM;
    for (const stretch of this.index.itemsIn(bboxAround(stop, radiusM))) {
      const edge = stretches.edge[stretch];
      if (!isJoinable[edge]) continue;
      const lastPoint = lastPointOf(network, edge, stretches.firstPoint[stretch]);
      for (let point = stretches.firstPoint[stretch]; point < lastPoint; point++) {
        const gapM = ruler.distanceM(point);
        if (gapM > limitM) continue;
        if (gapM + 2 * TIE_M < limitM) contacts = [];
        limitM = Math.min(limitM, gapM + TIE_M);
        contacts.push({ edge, point, share: ruler.share, gapM });
      }
    }
    return contacts.sort((a, b) => a.gapM - b.gapM);
  }

  private footholdsAt({ edge, point }: Contact, position: LatLng, graph: ModeGraph): Foothold[] {
    const { points, firstPoint, lengthM } = this.network;
    const behindM =
      lengthBetween(points, firstPoint[edge], point) + distanceM(pointAt(points, point), position);
    const share = Math.min(1, behindM / lengthM[edge] || 0);
    return [
      { link: 2 * edge, share, pointBehind: point, pointAhead: point + 1 },
      { link: 2 * edge + 1, share: 1 - share, pointBehind: point + 1, pointAhead: point },
    ].filter(({ link }) => graph.linkCost[link] !== CLOSED);
  }
}
