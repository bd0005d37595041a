import type { Leg } from "@/core/api/plans";
import { distanceM } from "@/core/geo";
import { linkLengthsM } from "../network/course";
import { endPoint, isBackward, startPoint } from "../network/network";
import type { Connection, RoutedConnection, StraightConnection } from "./connection";
import { LineWriter } from "./LineWriter";

/** A stop that is closer than this to a way stands on it. */
const MIN_DRAWN_GAP_M = 0.5;

export function legOf(connection: Connection): Leg {
  return connection.kind === "routed" ? routedLeg(connection) : straightLeg(connection);
}

function straightLeg({ kind, from, to, durationS }: StraightConnection): Leg {
  const lengthM = Math.round(distanceM(from, to));
  const isOffRoad = kind === "walk";
  return {
    distanceM: lengthM,
    durationS,
    offRoadM: isOffRoad ? lengthM : 0,
    estimated: kind === "estimate",
    line: new LineWriter().add(from).add(to).toString(),
    startsOffRoad: isOffRoad,
    endsOffRoad: isOffRoad,
  };
}

function routedLeg(connection: RoutedConnection): Leg {
  const { from, to, fromJoin, toJoin, durationS, region, course } = connection;
  const startsOffRoad = fromJoin.gapM >= MIN_DRAWN_GAP_M;
  const endsOffRoad = toJoin.gapM >= MIN_DRAWN_GAP_M;
  const line = new LineWriter().add(from);
  if (startsOffRoad) line.add(fromJoin.position);
  traceCourse(connection, line);
  if (endsOffRoad) line.add(toJoin.position);
  const onWaysM = linkLengthsM(region.network, course).reduce((sum, each) => sum + each);
  const offRoadM = Math.round(fromJoin.gapM + toJoin.gapM);
  return {
    distanceM: Math.round(onWaysM) + offRoadM,
    durationS,
    offRoadM,
    estimated: false,
    line: line.add(to).toString(),
    startsOffRoad,
    endsOffRoad,
  };
}

/** Adds the points that lie between the course's two footholds. */
function traceCourse({ region: { network }, course }: RoutedConnection, line: LineWriter): void {
  const { from, to, links } = course;
  for (let index = 0; index < links.length; index++) {
    const link = links[index];
    const step = isBackward(link) ? -1 : 1;
    const first = index === 0 ? from.pointAhead : startPoint(network, link) + step;
    const last = index === links.length - 1 ? to.pointBehind : endPoint(network, link);
    line.addRun(network.points, first, (last - first) * step + 1, step);
  }
}
