import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { zonesApi } from "@/core/api/zones";
import { t } from "@/core/i18n";
import { useApiPages } from "@/hooks/use-api-query";
import { SilencedBanner } from "../notifications/SilencedBanner";
import { PagedList } from "../ui/PagedList";
import { ZoneCard } from "./ZoneCard";

export const zonesPitch = () =>
  ({
    icon: "radio-outline",
    title: t("Hear about new spots nearby"),
    message: t(
      "Watch the area around your home or work, and get an alert when someone adds a spot.",
    ),
  }) as const;

export function ZoneList(): ReactNode {
  const navigation = useNavigation();
  return (
    <PagedList
      query={useApiPages(zonesApi.listZones, {})}
      header={<SilencedBanner kind="wantsZoneAlerts" />}
      keyOf={(zone) => zone.id}
      renderItem={(zone) => <ZoneCard zone={zone} />}
      empty={{
        ...zonesPitch(),
        action: { label: t("Add a zone"), onPress: () => navigation.navigate("NewZone") },
      }}
    />
  );
}
