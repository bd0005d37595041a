import { router } from "expo-router";
import type { ReactNode } from "react";
import { AddButton } from "@/components/ui/AddButton";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { Screen } from "@/components/ui/Screen";
import { ZoneList, ZONES_PITCH } from "@/components/zones/ZoneList";

export default function WatchZonesScreen(): ReactNode {
  return (
    <Screen
      title="Watch zones"
      actions={<AddButton onPress={() => router.push("/zone/new")} />}
      scrolls={false}
    >
      <ForagersOnly {...ZONES_PITCH}>
        <ZoneList />
      </ForagersOnly>
    </Screen>
  );
}
