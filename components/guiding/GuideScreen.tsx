import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useGuidedTrip } from "@/hooks/guiding/use-guided-trip";
import { stretchOf } from "@/lib/guiding/stretch";
import { useDraft } from "@/lib/routes/draftStore";
import { showPlanner } from "@/lib/routes/routeOpening";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";
import { TripSummary } from "./TripSummary";
import { UnderWay } from "./UnderWay";

export function GuideScreen(): ReactNode {
  const trip = useGuidedTrip();
  const draft = useDraft();
  if (!trip) {
    return (
      <Screen title={t("Guide me")}>
        <EmptyState
          icon="compass-outline"
          title={t("No route to follow")}
          message={t("Plan a route or open a saved one. You can then follow it with no signal.")}
          action={{ label: t("Open the planner"), onPress: showPlanner }}
        />
      </Screen>
    );
  }
  const stretch = stretchOf(draft, trip);
  return stretch ? <UnderWay stretch={stretch} /> : <TripSummary draft={draft} trip={trip} />;
}
