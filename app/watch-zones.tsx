import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { AddButton } from "@/components/ui/AddButton";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { Screen } from "@/components/ui/Screen";
import { ZoneList, zonesPitch } from "@/components/zones/ZoneList";
import { t } from "@/core/i18n";

export default function WatchZonesScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      title={t("Watch zones")}
      actions={<AddButton onPress={() => navigation.navigate("NewZone")} />}
      scrolls={false}
    >
      <ForagersOnly {...zonesPitch()}>
        <ZoneList />
      </ForagersOnly>
    </Screen>
  );
}
