import type { Caution, Leg } from "@/core/api/plans";
import { t } from "@/core/i18n";
import type { IconName } from "../ui/Icon";
import type { Tone } from "../ui/Pill";

interface Warning {
  icon: IconName;
  tone: Tone;
  label: string;
  advice: string;
}

const cautions = (): Record<Caution, Warning> => ({
  ford: {
    icon: "water-outline",
    tone: "caution",
    label: t("Ford"),
    advice: t("A ford: water is crossed with no bridge. Turn back if it runs high."),
  },
  mountain_path: {
    icon: "warning-outline",
    tone: "caution",
    label: t("Mountain path"),
    advice: t(
      "A mountain path: steep or narrow in places. Wear good shoes and keep children close.",
    ),
  },
  steps: {
    icon: "trending-up-outline",
    tone: "quiet",
    label: t("Steps", undefined, "stairs"),
    advice: t("There are steps, so a bicycle or pushchair has to be carried."),
  },
  ferry: {
    icon: "boat-outline",
    tone: "caution",
    label: t("Ferry"),
    advice: t("There is a ferry. Check its timetable and fare."),
  },
  sometimes_closed: {
    icon: "time-outline",
    tone: "caution",
    label: t("Sometimes closed"),
    advice: t("Part of the way closes at some hours or seasons. Check before you go."),
  },
});

export function warningsOf(leg: Leg): Warning[] {
  const warnings = leg.cautions.map((caution) => cautions()[caution]);
  if (!leg.crossesObstacle) return warnings;
  const advice = t(
    "No way is known on this stop's side of the water, railway, motorway or cliff. Do not follow the dashed line across.",
  );
  return [
    { icon: "alert-circle-outline", tone: "error", label: t("No known crossing"), advice },
    ...warnings,
  ];
}
