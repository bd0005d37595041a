import type { Caution, Leg } from "./api/plans";
import { t } from "./i18n";
import type { TravelMode } from "./travelModes";

export function modeLabel(mode: TravelMode): string {
  return { walk: t("Walk"), cycle: t("Cycle"), drive: t("Drive") }[mode];
}

export type Hazard = Caution | "obstacle";

export function hazardsOf({ cautions, crossesObstacle }: Leg): Hazard[] {
  return crossesObstacle ? ["obstacle", ...cautions] : cautions;
}

export function hazardAdvice(hazard: Hazard): string {
  return {
    obstacle: t(
      "No way is known on this stop's side of the water, railway, motorway or cliff. Do not follow the dashed line across.",
    ),
    ford: t("A ford: water is crossed with no bridge. Turn back if it runs high."),
    mountain_path: t(
      "A mountain path: steep or narrow in places. Wear good shoes and keep children close.",
    ),
    steps: t("There are steps, so a bicycle or pushchair has to be carried."),
    ferry: t("There is a ferry. Check its timetable and fare."),
    sometimes_closed: t("Part of the way closes at some hours or seasons. Check before you go."),
  }[hazard];
}
