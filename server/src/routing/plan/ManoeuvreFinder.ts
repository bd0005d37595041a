import { WAY_KINDS } from "@/core/api/plans";
import { RADIANS_PER_DEGREE } from "@/core/geo";
import type { TravelMode } from "@/core/travelModes";
import { CLOSED } from "../network/linkCosts";
import {
  BEARING_SPAN_M,
  edgeOf,
  kindOf,
  reverseOf,
  turnAngle,
  type Network,
} from "../network/network";
import { NO_NAME } from "../packed/names";
import { intList } from "../packed/NumberList";
import { bearingAlong, eastScaleAt, offsetAlong } from "../packed/points";
import type { RegionData } from "../regionData";
import { isSameWay, TURN_DEGREES, type Manoeuvre } from "./manoeuvre";
import { lengthOn, NO_DISTANCE_M, type TracedStage, type Track } from "./track";

/** A kink at the kerb or a curve through the junction is a turn too, from 50 degrees on. */
const PLAIN_TURN_TANGENT = Math.tan(50 * RADIANS_PER_DEGREE);
const LONGEST_CURVE_SPAN_M = 22;
const CURVE_SPANS_M = [4, BEARING_SPAN_M, LONGEST_CURVE_SPAN_M];
/** Another way that leads ahead misleads unless it turns off this much more than the right one. */
const CLEARLY_ASIDE_DEGREES = 25;
/** A stretch this short is a jog across a junction, and not worth an instruction of its own. */
const JOG_M = 12;

const IS_ROAD = WAY_KINDS.map((kind) => !["path", "track", "cycleway", "steps"].includes(kind));

/** The other ways at the junction in hand. */
const others = intList();

/** Finds what a traveller has to be told along one stage. */
export class ManoeuvreFinder {
  private readonly network: Network;
  private readonly linkCost: Int32Array;
  private readonly mode: TravelMode;
  private readonly links: number[];
  private readonly starts: number[];
  private readonly eastScale: number;

  constructor(
    region: RegionData,
    private readonly track: Track,
    private readonly traced: TracedStage,
  ) {
    this.network = region.network;
    this.mode = traced.stage.mode;
    this.linkCost = region.modes[this.mode].linkCost;
    this.links = traced.stage.course.links;
    this.starts = traced.starts;
    this.eastScale = eastScaleAt(track.points, this.starts[this.starts.length >> 1]);
  }

  findAll(): Manoeuvre[] {
    const { track, traced, links, starts } = this;
    let first = 0;
    let last = links.length - 1;
    while (first <= last && lengthOn(track, traced, first) < NO_DISTANCE_M) first++;
    if (first > last) return [];
    while (lengthOn(track, traced, last) < NO_DISTANCE_M) last--;

    const bearing = bearingAlong(track, starts[0], starts[first + 1], BEARING_SPAN_M);
    const manoeuvres = [this.onto(first, "depart", bearing)];
    manoeuvres[0].point = starts[0];
    for (let index = first + 1; index <= last; index++) {
      const next = this.atJunction(manoeuvres[manoeuvres.length - 1], index);
      if (next) manoeuvres.push(next);
    }
    return withoutNeedless(manoeuvres, track, starts[links.length]);
  }

  /** Returns a new manoeuvre if the junction needs one. On a roundabout, counts the exits. */
  private atJunction(current: Manoeuvre, index: number): Manoeuvre | undefined {
    const { network, track, traced } = this;
    const before = this.links[index - 1];
    const link = this.links[index];
    const way = { name: network.name[edgeOf(link)], kind: kindOf(network, link) };
    this.listOtherWays(before, link);

    const wasCircling = this.isCircling(before);
    const isCircling = this.isCircling(link);
    if (wasCircling && current.action === "roundabout") {
      if (!isCircling || this.passesExit()) current.exit++;
      if (!isCircling) [current.name, current.kind] = [way.name, way.kind];
      return undefined;
    }
    if (isCircling && !wasCircling) return this.onto(index, "roundabout", 0);
    if (link === reverseOf(before)) return this.onto(index, "turn", 180);
    const isNewWay = !isSameWay(current, way);
    const hasChoice = others.length > 0 && way.kind !== "ferry";
    if (!isNewWay && !hasChoice) return undefined;

    const shorterM = Math.min(lengthOn(track, traced, index - 1), lengthOn(track, traced, index));
    // A link of no length has no direction.
    const isMeasurable = shorterM >= NO_DISTANCE_M;
    const angle = isMeasurable ? this.angleOnto(index) : 0;
    if (Math.abs(angle) >= TURN_DEGREES) return this.onto(index, "turn", angle);
    if (hasChoice && isMeasurable) {
      const rival = this.rivalAngle(before, link, angle);
      if (rival !== undefined) return this.onto(index, "fork", angle - rival);
      const kink = this.plainTurnOnto(index, NO_DISTANCE_M);
      if (kink) return this.onto(index, "turn", kink);
    }
    const curve = hasChoice ? this.curveOnto(index, Math.min(shorterM, BEARING_SPAN_M)) : 0;
    if (!isNewWay && !curve) return undefined;
    const mention = this.onto(index, "turn", angle);
    mention.isChoice = false;
    mention.curve = curve;
    return mention;
  }

  private onto(index: number, action: Manoeuvre["action"], angle: number): Manoeuvre {
    const link = this.links[index];
    const name = this.network.name[edgeOf(link)];
    const kind = kindOf(this.network, link);
    return {
      action,
      angle,
      exit: 0,
      point: this.starts[index],
      name,
      kind,
      isChoice: true,
      curve: 0,
    };
  }

  private isCircling(link: number): boolean {
    return this.mode !== "walk" && kindOf(this.network, link) === "roundabout";
  }

  private isRoad(link: number): boolean {
    return IS_ROAD[this.network.kind[edgeOf(link)]];
  }

  private isBarred(link: number): boolean {
    return this.mode === "drive" && this.linkCost[link] === CLOSED;
  }

  /** A way that one may not take misleads as much as any. Only a driver overlooks the paths. */
  private listOtherWays(before: number, link: number): void {
    const { first, members } = this.network.exits;
    const junction = this.network.startJunction[link];
    others.length = 0;
    for (let at = first[junction]; at < first[junction + 1]; at++) {
      const other = members[at];
      if (other === link || other === reverseOf(before)) continue;
      if (this.isRoad(other) || !this.isBarred(other)) others.push(other);
    }
  }

  private passesExit(): boolean {
    for (let at = 0; at < others.length; at++) {
      const other = others.values[at];
      if (this.linkCost[other] !== CLOSED && kindOf(this.network, other) !== "path") return true;
    }
    return false;
  }

  /** The angle of a way that could be taken for the right one. */
  private rivalAngle(before: number, link: number, angle: number): number | undefined {
    const { name, startBearing } = this.network;
    const ownName = name[edgeOf(link)];
    const isOnRoad = this.isRoad(link);
    for (let at = 0; at < others.length; at++) {
      const other = others.values[at];
      const isAlike = this.isRoad(other) === isOnRoad;
      if ((isOnRoad && !isAlike) || this.isBarred(other)) continue;
      const rival = turnAngle(startBearing[reverseOf(before)], startBearing[other]);
      const aside = Math.abs(rival) - Math.abs(angle);
      if (aside >= CLEARLY_ASIDE_DEGREES) continue;
      // A street's name tells it from a side street, unless that one is what leads straight on.
      const isTwin = isAlike && (ownName === NO_NAME || ownName === name[edgeOf(other)]);
      if (isTwin || aside < 0) return rival;
    }
    return undefined;
  }

  /** Between a link and the one before. The first and last are followed only in part. */
  private angleOnto(index: number): number {
    const { network, track, links, starts } = this;
    const back =
      index > 1
        ? network.startBearing[reverseOf(links[index - 1])]
        : bearingAlong(track, starts[index], starts[index - 1], BEARING_SPAN_M);
    const onward =
      index < links.length - 1
        ? network.startBearing[links[index]]
        : bearingAlong(track, starts[index], starts[index + 1], BEARING_SPAN_M);
    // As exact as the stored bearings, so that two ways drawn on top of each other tie.
    return turnAngle(Math.fround(back), Math.fround(onward));
  }

  /** The first plain turn over a longer span than has been measured, or 0. */
  private curveOnto(index: number, measuredM: number): number {
    let curve = 0;
    for (let at = 0; at < CURVE_SPANS_M.length && !curve; at++) {
      if (CURVE_SPANS_M[at] > measuredM) curve = this.plainTurnOnto(index, CURVE_SPANS_M[at]);
    }
    return curve;
  }

  /** The angle between the places `spanM` before and after a junction, or 0 if that is no plain turn. */
  private plainTurnOnto(index: number, spanM: number): number {
    const { track, starts, eastScale } = this;
    const back = offsetAlong(track, starts[index], starts[0], spanM);
    const onward = offsetAlong(track, starts[index], starts[starts.length - 1], spanM);
    const ahead = -back.north * onward.north - back.east * onward.east * eastScale * eastScale;
    const right = (back.east * onward.north - back.north * onward.east) * eastScale;
    const isPlain = Math.abs(right) > ahead * PLAIN_TURN_TANGENT;
    return isPlain ? Math.atan2(right, ahead) / RADIANS_PER_DEGREE : 0;
  }
}

/**
 * Leaves out a few metres straight ahead, such as a crossing, and a curve that is only the turn at
 * the junction next to it. Told twice, one would turn twice.
 */
function withoutNeedless(manoeuvres: Manoeuvre[], track: Track, lastPoint: number): Manoeuvre[] {
  const kept: Manoeuvre[] = [];
  for (let index = 0; index < manoeuvres.length; index++) {
    const manoeuvre = manoeuvres[index];
    const { isChoice, curve, kind, point } = manoeuvre;
    const isOwnTurn =
      curve !== 0 &&
      !explainCurve(kept.slice(-3), manoeuvre, track) &&
      !explainCurve(manoeuvres.slice(index + 1, index + 4), manoeuvre, track);
    if (isOwnTurn) [manoeuvre.angle, manoeuvre.isChoice] = [curve, true];
    const endPoint = index + 1 < manoeuvres.length ? manoeuvres[index + 1].point : lastPoint;
    const isJog = track.alongM[endPoint] - track.alongM[point] < JOG_M && kind !== "steps";
    if (isChoice || isOwnTurn || !(isJog || isSameWay(kept[kept.length - 1], manoeuvre)))
      kept.push(manoeuvre);
  }
  return kept;
}

function explainCurve(
  neighbours: Manoeuvre[],
  { curve, point }: Manoeuvre,
  { alongM }: Track,
): boolean {
  return neighbours.some(
    (other) =>
      other.isChoice &&
      other.action !== "depart" &&
      other.angle * curve > 0 &&
      Math.abs(alongM[other.point] - alongM[point]) <= LONGEST_CURVE_SPAN_M,
  );
}
