import type { LatLng } from "@/core/geo";
import { linkLengthsM } from "../network/course";
import { CLOSED } from "../network/linkCosts";
import {
  bearingBetween,
  edgeOf,
  kindOf,
  linksAfter,
  reverseOf,
  startBearing,
  startPoint,
  turnAngle,
  type EdgeKind,
} from "../network/network";
import { NO_NAME } from "../packed/names";
import { pointAt } from "../packed/points";
import type { RoutedConnection } from "./connection";

/** Something that a traveller has to do, and the stretch that follows it. */
export interface Manoeuvre {
  action: "depart" | "turn" | "fork" | "roundabout";
  /** The bearing of a departure. Otherwise the degrees turned, positive to the right. */
  angle: number;
  /** Which exit to take from a roundabout. */
  exit: number;
  position: LatLng;
  name: number;
  kind: EdgeKind;
  distanceM: number;
}

/** A change of direction this great is a turn, even where the street keeps its name. */
export const TURN_DEGREES = 45;
/** A stretch this short is a jog across a junction, and not worth an instruction of its own. */
const JOG_M = 12;
const UNTRAVELLED_M = 0.5;

export function manoeuvresOf(connection: RoutedConnection): Manoeuvre[] {
  const { region, course, mode, fromJoin } = connection;
  const { network } = region;
  const { linkCost } = region.modes[mode];
  const lengthsM = linkLengthsM(network, course);
  const isCircling = (link: number): boolean =>
    mode !== "walk" && kindOf(network, link) === "roundabout";

  function onto(link: number, action: Manoeuvre["action"], angle: number): Manoeuvre {
    const position = pointAt(network.points, startPoint(network, link));
    const [name, kind] = [network.name[edgeOf(link)], kindOf(network, link)];
    return { action, angle, exit: 0, position, name, kind, distanceM: 0 };
  }

  function departure(link: number): Manoeuvre {
    const { position } = fromJoin;
    const { link: firstLink, pointBehind, pointAhead } = course.from;
    const bearing =
      link === firstLink
        ? bearingBetween(pointAt(network.points, pointBehind), pointAt(network.points, pointAhead))
        : startBearing(network, link);
    return { ...onto(link, "depart", bearing), position };
  }

  /** Returns a new manoeuvre if the junction needs one. On a roundabout, counts the exits. */
  function atJunction(current: Manoeuvre, before: number, link: number): Manoeuvre | undefined {
    const others = linksAfter(network, before).filter(
      (other) => other !== link && other !== reverseOf(before) && linkCost[other] !== CLOSED,
    );
    const backBearing = startBearing(network, reverseOf(before));
    const angleTo = (onward: number): number =>
      turnAngle(backBearing, startBearing(network, onward));
    const turn = onto(link, "turn", angleTo(link));

    if (current.action === "roundabout" && isCircling(before)) {
      const passesExit = others.some((other) => kindOf(network, other) !== "path");
      if (passesExit || !isCircling(link)) current.exit++;
      if (!isCircling(link)) Object.assign(current, { name: turn.name, kind: turn.kind });
      return undefined;
    }
    if (isCircling(link) && !isCircling(before)) return onto(link, "roundabout", 0);
    if (!isSameWay(current, turn)) return turn;
    if (others.length === 0 || turn.kind === "ferry") return undefined;
    if (Math.abs(turn.angle) >= TURN_DEGREES) return turn;
    const rival = others
      .filter((other) => kindOf(network, other) === turn.kind)
      .map(angleTo)
      .find((angle) => Math.abs(angle) < Math.abs(turn.angle));
    return rival === undefined ? undefined : onto(link, "fork", turn.angle - rival);
  }

  const manoeuvres: Manoeuvre[] = [];
  const lastTravelled = lengthsM.findLastIndex((lengthM) => lengthM >= UNTRAVELLED_M);
  for (let index = 0; index <= lastTravelled; index++) {
    const [before, link] = [course.links[index - 1], course.links[index]];
    const current = manoeuvres.at(-1);
    if (!current && lengthsM[index] < UNTRAVELLED_M) continue;
    const next = current ? atJunction(current, before, link) : departure(link);
    if (next) manoeuvres.push(next);
    manoeuvres[manoeuvres.length - 1].distanceM += lengthsM[index];
  }
  return withoutJogs(manoeuvres);
}

export function isSameWay(a: Manoeuvre, b: Manoeuvre): boolean {
  if (a.name !== b.name) return false;
  const standsOut = (kind: EdgeKind): boolean => kind === "ferry" || kind === "steps";
  return a.kind === b.kind || !(a.name === NO_NAME || standsOut(a.kind) || standsOut(b.kind));
}

/** Folds a few metres straight ahead, such as a crossing, into the stretch before them. */
function withoutJogs(manoeuvres: Manoeuvre[]): Manoeuvre[] {
  const kept: Manoeuvre[] = [];
  for (const manoeuvre of manoeuvres) {
    const previous = kept.at(-1);
    const { action, angle, kind, distanceM } = manoeuvre;
    const isAhead = action === "turn" && Math.abs(angle) < TURN_DEGREES;
    const isJog = distanceM < JOG_M && kind !== "steps";
    if (previous && isAhead && (isJog || isSameWay(previous, manoeuvre))) {
      previous.distanceM += distanceM;
    } else kept.push(manoeuvre);
  }
  return kept;
}
