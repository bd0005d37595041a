import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { Screen } from "@/components/ui/Screen";
import { AlertSpotList } from "@/components/zones/AlertSpotList";
import { ZONES_PITCH } from "@/components/zones/ZoneList";

export default function AlertScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title="New spots" scrolls={false}>
      <ForagersOnly {...ZONES_PITCH}>
        <AlertSpotList pushId={id} />
      </ForagersOnly>
    </Screen>
  );
}
