import type { ReactNode } from "react";
import { ROUTES_PITCH } from "@/components/routes/routesPitch";
import { SavedRouteList } from "@/components/routes/SavedRouteList";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { Screen } from "@/components/ui/Screen";

export default function SavedRoutesScreen(): ReactNode {
  return (
    <Screen title="Saved routes" scrolls={false}>
      <ForagersOnly {...ROUTES_PITCH}>
        <SavedRouteList />
      </ForagersOnly>
    </Screen>
  );
}
