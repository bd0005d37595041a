import { HEADINGS, STEP_ACTIONS, TURNS, WAY_KINDS, type Step } from "@/core/api/plans";
import { currentLanguage, LANGUAGES, t } from "@/core/i18n";

const STREET_MARK = "\0";

/** The words around the street. A plan has hundreds of steps, and they are of few kinds. */
const wordsByKind = new Map<number, string[]>();

/** A step as one sentence in the current language. It holds no distance. */
export function stepText(step: Step): string {
  const { street } = step;
  const kind = kindOf(step);
  let words = wordsByKind.get(kind);
  if (!words) {
    words = sentenceOf({ ...step, street: street && STREET_MARK }).split(STREET_MARK);
    wordsByKind.set(kind, words);
  }
  return words.length === 2 ? words[0] + street + words[1] : words.join(street ?? "");
}

/** One number for all that decides a step's words, other than the name of its street. */
function kindOf({ action, turn, heading, exit = 0, street, way }: Step): number {
  let kind = exit * LANGUAGES.length + LANGUAGES.indexOf(currentLanguage());
  kind = kind * STEP_ACTIONS.length + STEP_ACTIONS.indexOf(action);
  kind = kind * TURNS.length + TURNS.indexOf(turn);
  kind = kind * (HEADINGS.length + 1) + (heading ? 1 + HEADINGS.indexOf(heading) : 0);
  return kind * (WAY_KINDS.length + 2) + (street ? 1 : way ? 2 + WAY_KINDS.indexOf(way) : 0);
}

function sentenceOf(step: Step): string {
  const { action, turn, heading = "", exit } = step;
  const street = step.street ?? "";
  const way = street ? "named" : (step.way ?? "");
  if (turn === "u_turn")
    return t(
      "Turn around and follow {way, select, named {{street}} motorway {the motorway} slip_road {the slip road} roundabout {the roundabout} track {the track} path {the path} cycleway {the cycle path} steps {the steps} other {the road}}",
      { way, street },
    );
  switch (action) {
    case "depart":
      return t(
        "Head {heading, select, n {north} ne {north-east} e {east} se {south-east} s {south} sw {south-west} w {west} other {north-west}} on {way, select, named {{street}} motorway {the motorway} slip_road {the slip road} roundabout {the roundabout} track {the track} path {the path} cycleway {the cycle path} steps {the steps} other {the road}}",
        { heading, way, street },
      );
    case "turn":
      return t(
        "{turn, select, slight_left {Bear left} slight_right {Bear right} left {Turn left} right {Turn right} sharp_left {Turn sharp left} sharp_right {Turn sharp right} other {Continue}} onto {way, select, named {{street}} motorway {the motorway} slip_road {the slip road} roundabout {the roundabout} track {the track} path {the path} cycleway {the cycle path} steps {the steps} other {the road}}",
        { turn, way, street },
      );
    case "stay":
      return t(
        "{turn, select, slight_left {Bear left} slight_right {Bear right} left {Turn left} right {Turn right} sharp_left {Turn sharp left} sharp_right {Turn sharp right} other {Continue}} to stay on {street}",
        { turn, street },
      );
    case "fork":
      return t(
        "Keep {turn, select, slight_left {left} other {right}} on {way, select, named {{street}} motorway {the motorway} slip_road {the slip road} roundabout {the roundabout} track {the track} path {the path} cycleway {the cycle path} steps {the steps} other {the road}}",
        { turn, way, street },
      );
    case "roundabout":
      if (!exit) return t("Enter the roundabout");
      return t(
        "At the roundabout, take the {exit, selectordinal, one {#st} two {#nd} few {#rd} other {#th}} exit onto {way, select, named {{street}} motorway {the motorway} slip_road {the slip road} roundabout {the roundabout} track {the track} path {the path} cycleway {the cycle path} steps {the steps} other {the road}}",
        { exit, way, street },
      );
    case "ferry":
      return street ? t("Take the ferry: {street}", { street }) : t("Take the ferry");
    case "walk_to_way":
      return t(
        "Walk {heading, select, n {north} ne {north-east} e {east} se {south-east} s {south} sw {south-west} w {west} other {north-west}} to {way, select, named {{street}} motorway {the motorway} slip_road {the slip road} roundabout {the roundabout} track {the track} path {the path} cycleway {the cycle path} steps {the steps} other {the road}}",
        { heading, way, street },
      );
    case "walk":
      if (!way)
        return t(
          "Walk {heading, select, n {north} ne {north-east} e {east} se {south-east} s {south} sw {south-west} w {west} other {north-west}} to the stop",
          { heading },
        );
      return t(
        "Walk {heading, select, n {north} ne {north-east} e {east} se {south-east} s {south} sw {south-west} w {west} other {north-west}} on {way, select, named {{street}} motorway {the motorway} slip_road {the slip road} roundabout {the roundabout} track {the track} path {the path} cycleway {the cycle path} steps {the steps} other {the road}}",
        { heading, way, street },
      );
    case "park":
      if (!way)
        return t(
          "Park and walk {heading, select, n {north} ne {north-east} e {east} se {south-east} s {south} sw {south-west} w {west} other {north-west}} to the stop",
          { heading },
        );
      return t(
        "Park and walk {heading, select, n {north} ne {north-east} e {east} se {south-east} s {south} sw {south-west} w {west} other {north-west}} on {way, select, named {{street}} motorway {the motorway} slip_road {the slip road} roundabout {the roundabout} track {the track} path {the path} cycleway {the cycle path} steps {the steps} other {the road}}",
        { heading, way, street },
      );
    case "cycle":
      return t(
        "Cycle {heading, select, n {north} ne {north-east} e {east} se {south-east} s {south} sw {south-west} w {west} other {north-west}} on {way, select, named {{street}} motorway {the motorway} slip_road {the slip road} roundabout {the roundabout} track {the track} path {the path} cycleway {the cycle path} steps {the steps} other {the road}}",
        { heading, way, street },
      );
    case "drive":
      return t(
        "Drive {heading, select, n {north} ne {north-east} e {east} se {south-east} s {south} sw {south-west} w {west} other {north-west}} on {way, select, named {{street}} motorway {the motorway} slip_road {the slip road} roundabout {the roundabout} track {the track} path {the path} cycleway {the cycle path} steps {the steps} other {the road}}",
        { heading, way, street },
      );
    case "estimate":
      return t(
        "No route is known here. The stop lies to the {heading, select, n {north} ne {north-east} e {east} se {south-east} s {south} sw {south-west} w {west} other {north-west}}",
        { heading },
      );
    case "arrive":
      return t("Arrive at the stop");
  }
}
