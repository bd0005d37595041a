import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useSavedRoutes } from "@/hooks/routes/use-saved-routes";
import { showPlanner } from "@/lib/routes/routeOpening";
import { PagedList } from "../ui/PagedList";
import { SavedRouteRow } from "./SavedRouteRow";

export function SavedRouteList(): ReactNode {
  return (
    <PagedList
      query={useSavedRoutes()}
      keyOf={(route) => route.id}
      renderItem={(route) => <SavedRouteRow route={route} />}
      empty={{
        icon: "trail-sign-outline",
        title: t("No saved routes yet"),
        message: t("Save one from the planner, and it opens and starts even without a signal."),
        action: { label: t("Plan a route"), onPress: showPlanner },
      }}
    />
  );
}
