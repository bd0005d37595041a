import { router } from "expo-router";
import type { ReactNode } from "react";
import { AddButton } from "@/components/ui/AddButton";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { Screen } from "@/components/ui/Screen";
import { ZoneList, zonesPitch } from "@/components/zones/ZoneList";
import { t } from "@/core/i18n";

export default function WatchZonesScreen(): ReactNode {
  return (
    <Screen
      title={t("Watch zones")}
      actions={<AddButton onPress={() => router.push("/zone/new")} />}
      scrolls={false}
    >
      <ForagersOnly {...zonesPitch()}>
        <ZoneList />
      </ForagersOnly>
    </Screen>
  );
}
