import type { Step, Turn } from "@/core/api/plans";
import { distanceM, type LatLng } from "@/core/geo";
import { bearingBetween, type EdgeKind } from "../network/network";
import { nameOf } from "../packed/names";
import type { Connection, RoutedConnection } from "./connection";
import { isSameWay, manoeuvresOf, TURN_DEGREES, type Manoeuvre } from "./manoeuvres";

/** A shorter gap between a stop and its way goes without saying. */
const MIN_WORDED_GAP_M = 10;

const COMPASS = [
  "north",
  "north-east",
  "east",
  "south-east",
  "south",
  "south-west",
  "west",
  "north-west",
];

const UNNAMED: Record<EdgeKind, string> = {
  road: "the road",
  motorway: "the motorway",
  slipRoad: "the slip road",
  roundabout: "the roundabout",
  track: "the track",
  path: "the path",
  cycleway: "the cycle path",
  steps: "the steps",
  ferry: "the ferry",
};

const ORDINAL_SUFFIXES: Partial<Record<Intl.LDMLPluralRule, string>> = {
  one: "st",
  two: "nd",
  few: "rd",
};
const ordinalRules = new Intl.PluralRules("en", { type: "ordinal" });

type Wording = [turn: Turn, text: string];

/** The steps of a leg, whose whole metres add up to `legM`. */
export function directionsOf(connection: Connection, legM: number): Step[] {
  const { from, to } = connection;
  const heading = compassPoint(bearingBetween(from, to));
  const straightOn: Wording =
    connection.kind === "walk"
      ? ["off_road", `Walk ${heading} to the stop`]
      : ["depart", `No route is known here. The stop lies to the ${heading}`];
  const steps =
    connection.kind === "routed"
      ? routedSteps(connection)
      : [stepAt(from, straightOn, distanceM(from, to))];
  return [
    ...(legM > 0 ? roundedTo(legM, steps) : []),
    stepAt(to, ["arrive", "Arrive at the stop"], 0),
  ];
}

function routedSteps(connection: RoutedConnection): Step[] {
  const { from, to, fromJoin, toJoin, region, mode } = connection;
  const manoeuvres = manoeuvresOf(connection);
  const steps = manoeuvres.map((manoeuvre, index) => {
    const street = nameOf(region.names, manoeuvre.name);
    const staysOnWay = index > 0 && isSameWay(manoeuvres[index - 1], manoeuvre);
    const wording = wordingOf(manoeuvre, street, staysOnWay);
    return stepAt(manoeuvre.position, wording, manoeuvre.distanceM, street);
  });
  if (fromJoin.gapM >= MIN_WORDED_GAP_M) {
    const way = steps[0]?.street ?? UNNAMED[manoeuvres[0]?.kind ?? "road"];
    const text = `Walk ${compassPoint(bearingBetween(from, fromJoin.position))} to ${way}`;
    steps.unshift(stepAt(from, ["off_road", text], fromJoin.gapM));
  }
  if (toJoin.gapM >= MIN_WORDED_GAP_M || steps.length === 0) {
    const heading = compassPoint(bearingBetween(toJoin.position, to));
    const text = `${mode === "walk" ? "Walk" : "Park and walk"} ${heading} to the stop`;
    steps.push(stepAt(toJoin.position, ["off_road", text], toJoin.gapM));
  }
  return steps;
}

function wordingOf(manoeuvre: Manoeuvre, street: string | undefined, staysOnWay: boolean): Wording {
  const { action, angle, exit, kind } = manoeuvre;
  const way = street ?? UNNAMED[kind];
  const onto = `${street && staysOnWay ? "to stay on" : "onto"} ${way}`;
  const side = angle < 0 ? "left" : "right";
  const degrees = Math.abs(angle);
  if (kind === "ferry") return ["ferry", street ? `Take the ferry: ${street}` : "Take the ferry"];
  if (action === "depart") return ["depart", `Head ${compassPoint(angle)} on ${way}`];
  if (action === "roundabout") {
    if (kind === "roundabout") return ["roundabout", "Enter the roundabout"];
    const suffix = ORDINAL_SUFFIXES[ordinalRules.select(exit)] ?? "th";
    return ["roundabout", `At the roundabout, take the ${exit}${suffix} exit ${onto}`];
  }
  if (action === "fork") return [`slight_${side}`, `Keep ${side} on ${way}`];
  if (degrees < 20) return ["straight", `Continue onto ${way}`];
  if (degrees < TURN_DEGREES) return [`slight_${side}`, `Bear ${side} ${onto}`];
  if (degrees < 135) return [side, `Turn ${side} ${onto}`];
  if (degrees < 175) return [`sharp_${side}`, `Turn sharp ${side} ${onto}`];
  return ["u_turn", `Turn around and follow ${way}`];
}

function compassPoint(bearing: number): string {
  return COMPASS[Math.round((bearing + 360) / 45) % COMPASS.length];
}

function stepAt(
  { lat, lng }: LatLng,
  [turn, text]: Wording,
  lengthM: number,
  street?: string,
): Step {
  return { turn, street: street ?? null, distanceM: lengthM, lat, lng, text };
}

/** Rounds the running total, so that errors do not pile up. The last step takes what is left. */
function roundedTo(legM: number, steps: Step[]): Step[] {
  let [exactM, roundedM] = [0, 0];
  return steps.map((step, index) => {
    const beforeM = roundedM;
    exactM += step.distanceM;
    roundedM = index === steps.length - 1 ? legM : Math.min(legM, Math.round(exactM));
    return { ...step, distanceM: roundedM - beforeM };
  });
}
