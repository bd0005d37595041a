import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spotTitle } from "@/core/snacks";
import { unreachableError } from "@/lib/api/apiError";
import { useConnection } from "@/lib/api/connection";
import { showFailure } from "@/lib/feedback/failures";
import { formatDay } from "@/lib/format/calendar";
import { formatQuantity } from "@/lib/format/quantity";
import { harvestPlace, type ShownHarvest } from "@/lib/harvests/shownHarvests";
import { navigationRef } from "@/lib/navigation";
import { space } from "@/lib/theme/tokens";
import { ItemStatus } from "../outbox/ItemStatus";
import { GlyphTile } from "../spots/GlyphTile";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";
import { Touchable } from "../ui/Touchable";

function edit({ id, queueState }: ShownHarvest): void {
  if (!queueState && useConnection.getState().isOffline) showFailure(unreachableError());
  else navigationRef.navigate("EditHarvest", { id });
}

export function HarvestRow({ harvest }: { harvest: ShownHarvest }): ReactNode {
  const { date, note, queueState } = harvest;
  return (
    <Touchable onPress={() => edit(harvest)}>
      <Card style={styles.card}>
        <GlyphTile {...harvest} />
        <View style={styles.text}>
          <Row wraps>
            <AppText variant="label">
              {spotTitle(harvest)} · {formatQuantity(harvest)}
            </AppText>
            {queueState && <ItemStatus isRefused={queueState === "refused"} />}
          </Row>
          <AppText variant="secondary" color="softInk" numberOfLines={2}>
            {[formatDay(date), harvestPlace(harvest)].filter(Boolean).join(" · ")}
          </AppText>
          {note ? <AppText variant="secondary">{note}</AppText> : null}
        </View>
        <Icon name="chevron-forward" size={18} color="softInk" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 12, padding: space.sm },
  text: { flex: 1, gap: 1 },
});
