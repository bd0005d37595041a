import { headingOf, type Step, type StepAction, type Turn } from "@/core/api/plans";
import { rememberedNameOf } from "../packed/names";
import { bearingAlong } from "../packed/points";
import type { RegionData } from "../regionData";
import type { Connection } from "./connection";
import { isSameWay, TURN_DEGREES, type Manoeuvre } from "./manoeuvre";
import { ManoeuvreFinder } from "./ManoeuvreFinder";
import { stepText } from "./stepText";
import { positionOn, type Track } from "./track";

/** A shorter gap between a stop and its way goes without saying. */
const MIN_WORDED_GAP_M = 10;

/** The steps of a leg. The first is at its start, and their whole metres add up to its own. */
export function directionsOf({ from, to, ways, isEstimate }: Connection, track: Track): Step[] {
  const lastPoint = track.count - 1;

  const arrival = stepAt(track, lastPoint, "arrive", "arrive");
  const steps: Step[] = [];
  if (wholeMetresTo(arrival, track) > 0) {
    if (ways) addRoutedSteps(steps, ways.region, track);
    else steps.push(straightStep(track, 0, isEstimate ? "estimate" : "walk"));
  }
  steps.push(arrival);
  // The line rounds a stop's position, and a step at the stop does not.
  [steps[0].lat, steps[0].lng] = [from.position.lat, from.position.lng];
  [arrival.lat, arrival.lng] = [to.position.lat, to.position.lng];
  for (let index = 0; index < steps.length; index++) {
    const step = steps[index];
    if (step !== arrival)
      step.distanceM = wholeMetresTo(steps[index + 1], track) - wholeMetresTo(step, track);
    step.text = stepText(step);
  }
  return steps;
}

function wholeMetresTo({ point }: Step, { alongM }: Track): number {
  return Math.round(alongM[point]);
}

function addRoutedSteps(steps: Step[], region: RegionData, track: Track): void {
  const { stages, count } = track;
  const isStartWorded = stages[0].stage.from.gapM >= MIN_WORDED_GAP_M;
  let isRiding = false;
  for (const traced of stages) {
    const { mode } = traced.stage;
    const changeOver = isRiding ? "park" : mode;
    const manoeuvres = new ManoeuvreFinder(region, track, traced).findAll();
    for (let index = 0; index < manoeuvres.length; index++) {
      const manoeuvre = manoeuvres[index];
      const point = steps.length > 0 || isStartWorded ? manoeuvre.point : 0;
      const step = stepAt(track, point, manoeuvre.action, turnOf(manoeuvre));
      step.street = rememberedNameOf(region.names, manoeuvre.name) ?? null;
      step.way = manoeuvre.kind;
      if (step.turn === "ferry") step.action = "ferry";
      else if (step.action === "depart") {
        step.heading = headingOf(manoeuvre.angle);
        if (steps.length > 0 || (mode === "walk" && stages.length > 1)) step.action = changeOver;
        if (step.action === "park" || step.action === "walk") step.turn = "off_road";
      } else if (step.action === "roundabout") {
        if (step.way !== "roundabout") step.exit = manoeuvre.exit;
      } else if (step.action === "turn" && step.street) {
        if (isSameWay(manoeuvres[index - 1], manoeuvre)) step.action = "stay";
      }
      steps.push(step);
    }
    if (manoeuvres.length > 0) isRiding = mode !== "walk";
  }

  const isEndWorded = stages[stages.length - 1].stage.to.gapM >= MIN_WORDED_GAP_M;
  if (isStartWorded) {
    const { street = null, way = "road" } = steps[0] ?? {};
    steps.unshift(Object.assign(straightStep(track, 0, "walk_to_way", 1), { street, way }));
  }
  if (steps.length === 0) steps.push(straightStep(track, 0, "walk"));
  else if (isEndWorded) steps.push(straightStep(track, count - 2, isRiding ? "park" : "walk"));
}

function turnOf({ action, angle, kind }: Manoeuvre): Turn {
  if (kind === "ferry") return "ferry";
  if (action === "depart" || action === "roundabout") return action;
  const [isLeft, degrees] = [angle < 0, Math.abs(angle)];
  if (action === "turn" && degrees < 20) return "straight";
  if (action === "fork" || degrees < TURN_DEGREES) return isLeft ? "slight_left" : "slight_right";
  if (degrees < 135) return isLeft ? "left" : "right";
  if (degrees < 175) return isLeft ? "sharp_left" : "sharp_right";
  return "u_turn";
}

/** Off the ways, from one point of the track to another. */
function straightStep(track: Track, point: number, action: StepAction, to = track.count - 1): Step {
  const step = stepAt(track, point, action, action === "estimate" ? "depart" : "off_road");
  step.heading = headingOf(bearingAlong(track, point, to, Infinity));
  return step;
}

/** All steps have one shape, which is far quicker to fill in and to send. */
function stepAt(track: Track, point: number, action: StepAction, turn: Turn): Step {
  const { lat, lng } = positionOn(track, point);
  const [way, heading, exit] = [undefined, undefined, undefined];
  return {
    turn,
    action,
    street: null,
    way,
    heading,
    exit,
    distanceM: 0,
    point,
    lat,
    lng,
    text: "",
  };
}
