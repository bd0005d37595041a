import type { ReactNode } from "react";
import { KeptAreaList } from "@/components/areas/KeptAreaList";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/core/i18n";

export default function KeptAreasScreen(): ReactNode {
  return (
    <Screen title={t("Kept areas")}>
      <KeptAreaList />
    </Screen>
  );
}
