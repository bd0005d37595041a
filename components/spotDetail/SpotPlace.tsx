import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { placesApi } from "@/core/api/places";
import { formatCoordinates, type LatLng } from "@/core/geo";
import { t } from "@/core/i18n";
import { useApiQuery } from "@/hooks/use-api-query";
import { openDirections } from "@/lib/directions/openDirections";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";

/** Where the spot is, in words where the server has them, and the way there. */
export function SpotPlace({ spot: { lat, lng } }: { spot: LatLng }): ReactNode {
  const position = { lat, lng };
  const { data: place } = useApiQuery(placesApi.namePlace, { query: position });
  return (
    <Row wraps gap={4} style={styles.row}>
      <Icon name="location-outline" size={16} color="softInk" />
      <AppText variant="secondary" color="softInk" style={styles.name}>
        {place?.name ?? formatCoordinates(position)}
      </AppText>
      <Button
        label={t("Directions")}
        icon="navigate"
        tone="plain"
        isCompact
        onPress={() => openDirections(position)}
        style={styles.directions}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -8 },
  name: { flex: 1, minWidth: 110, paddingVertical: 8 },
  directions: { gap: 4, paddingHorizontal: 0 },
});
