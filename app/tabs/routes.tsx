import type { ReactNode } from "react";
import { Planner } from "@/components/routes/Planner";
import { routesPitch } from "@/components/routes/routesPitch";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/core/i18n";
import { useIsForager } from "@/hooks/use-user";

export default function RoutesTab(): ReactNode {
  if (useIsForager()) return <Planner />;
  return (
    <Screen title={t("Routes")}>
      <ForagersOnly {...routesPitch()}>{null}</ForagersOnly>
    </Screen>
  );
}
