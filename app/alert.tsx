import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { Screen } from "@/components/ui/Screen";
import { AlertSpotList, AlertSpotMap } from "@/components/zones/AlertSpotList";
import { zonesPitch } from "@/components/zones/ZoneList";
import { t } from "@/core/i18n";
import { useIsForager } from "@/hooks/use-user";

export default function AlertScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const map = useIsForager() ? <AlertSpotMap pushId={id} /> : undefined;
  return (
    <Screen title={t("New spots")} scrolls={false} map={map}>
      <ForagersOnly {...zonesPitch()}>
        <AlertSpotList pushId={id} />
      </ForagersOnly>
    </Screen>
  );
}
