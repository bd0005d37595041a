import type { ReactNode } from "react";
import { routesPitch } from "@/components/routes/routesPitch";
import { SavedRouteList } from "@/components/routes/SavedRouteList";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/core/i18n";

export default function SavedRoutesScreen(): ReactNode {
  return (
    <Screen title={t("Saved routes")} scrolls={false}>
      <ForagersOnly {...routesPitch()}>
        <SavedRouteList />
      </ForagersOnly>
    </Screen>
  );
}
