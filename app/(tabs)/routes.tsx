import type { ReactNode } from "react";
import { Planner } from "@/components/routes/Planner";
import { ROUTES_PITCH } from "@/components/routes/routesPitch";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { Screen } from "@/components/ui/Screen";
import { useIsForager } from "@/hooks/use-user";

export default function RoutesTab(): ReactNode {
  if (useIsForager()) return <Planner />;
  return (
    <Screen title="Routes">
      <ForagersOnly {...ROUTES_PITCH}>{null}</ForagersOnly>
    </Screen>
  );
}
