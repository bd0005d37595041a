import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { placesApi } from "@/core/api/places";
import { zonesApi, type Zone } from "@/core/api/zones";
import { formatCoordinates } from "@/core/geo";
import { t } from "@/core/i18n";
import { useApiQuery } from "@/hooks/use-api-query";
import { useApiWrite } from "@/hooks/use-api-write";
import { useDistanceFormat } from "@/hooks/use-distance-format";
import { useIsOffline } from "@/hooks/use-is-offline";
import { askToConfirm } from "@/lib/feedback/confirmation";
import { space } from "@/lib/theme/tokens";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { MenuRow } from "../ui/MenuRow";
import { Row } from "../ui/Row";
import { Toggle } from "../ui/Toggle";
import { EditZoneSheet } from "./EditZoneSheet";

export function ZoneCard({ zone }: { zone: Zone }): ReactNode {
  const isOffline = useIsOffline();
  const [isEditing, setIsEditing] = useState(false);
  const formatDistance = useDistanceFormat();
  const place = useApiQuery(placesApi.namePlace, { query: { lat: zone.lat, lng: zone.lng } });
  const update = useApiWrite(zonesApi.updateZone);
  const deletion = useApiWrite(zonesApi.deleteZone);

  const askToDelete = async (): Promise<void> => {
    const isConfirmed = await askToConfirm({
      title: t("Delete “{name}”?", { name: zone.name }),
      message: t("You will no longer hear about new spots there."),
      confirmLabel: t("Delete zone"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.send({ params: zone });
  };
  const controls = (
    <Row gap={0}>
      <Toggle
        label={t("Alerts for {name}", { name: zone.name })}
        isOn={update.pendingInput?.body?.active ?? zone.active}
        disabled={isOffline}
        onChange={(active) => update.send({ params: zone, body: { active } })}
      />
      <IconButton
        icon="trash-outline"
        label={t("Delete {name}", { name: zone.name })}
        color="softInk"
        disabled={isOffline || deletion.isPending}
        onPress={askToDelete}
      />
    </Row>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.name}>
        <MenuRow
          icon="radio-outline"
          title={zone.name}
          subtitle={t("{distance} around {place}", {
            distance: formatDistance(zone.radiusM),
            place: place.data?.name ?? formatCoordinates(zone),
          })}
          trailing={false}
          onPress={() => setIsEditing(true)}
        />
      </View>
      {controls}
      {isEditing && <EditZoneSheet zone={zone} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    padding: space.sm,
    paddingRight: 2,
  },
  name: { flex: 1 },
});
