import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { Screen } from "@/components/ui/Screen";
import { ZoneList, ZONES_PITCH } from "@/components/zones/ZoneList";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useIsForager } from "@/hooks/use-user";

export default function WatchZonesScreen(): ReactNode {
  const isOffline = useIsOffline();
  const add = useIsForager() && (
    <Button
      label="Add"
      icon="add"
      tone="tinted"
      isCompact
      disabled={isOffline}
      onPress={() => router.push("/zone/new")}
    />
  );
  return (
    <Screen title="Watch zones" actions={add} scrolls={false}>
      <ForagersOnly {...ZONES_PITCH}>
        <ZoneList />
      </ForagersOnly>
    </Screen>
  );
}
