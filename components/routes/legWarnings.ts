import type { Leg } from "@/core/api/plans";
import { t } from "@/core/i18n";
import { hazardAdvice, hazardsOf, type Hazard } from "@/core/routeWords";
import type { IconName } from "../ui/Icon";
import type { Tone } from "../ui/Pill";

interface Look {
  icon: IconName;
  tone: Tone;
  label: string;
}

const looks = (): Record<Hazard, Look> => ({
  obstacle: { icon: "alert-circle-outline", tone: "error", label: t("No known crossing") },
  ford: { icon: "water-outline", tone: "caution", label: t("Ford") },
  mountain_path: { icon: "warning-outline", tone: "caution", label: t("Mountain path") },
  steps: { icon: "trending-up-outline", tone: "quiet", label: t("Steps", undefined, "stairs") },
  ferry: { icon: "boat-outline", tone: "caution", label: t("Ferry") },
  sometimes_closed: { icon: "time-outline", tone: "caution", label: t("Sometimes closed") },
});

export function warningsOf(leg: Leg): (Look & { advice: string })[] {
  return hazardsOf(leg).map((hazard) => ({ ...looks()[hazard], advice: hazardAdvice(hazard) }));
}
