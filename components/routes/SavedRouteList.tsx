import type { ReactNode } from "react";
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
        title: "No saved routes yet",
        message: "Save one from the planner, and it opens and starts even without a signal.",
        action: { label: "Plan a route", onPress: showPlanner },
      }}
    />
  );
}
