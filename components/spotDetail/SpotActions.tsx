import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/core/i18n";
import { useRouteDraft } from "@/hooks/routes/use-route-draft";
import { requireForager } from "@/lib/session/signInGate";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { CollectSheet } from "../collections/CollectSheet";
import { RemindSheet } from "../reminders/RemindSheet";
import { ActionTile } from "./ActionTile";

function asForager(act: () => void): () => Promise<void> {
  return async () => {
    if (await requireForager()) act();
  };
}

export function SpotActions({ spot }: { spot: ShownSpot }): ReactNode {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<"collect" | "remind" | null>(null);
  const route = useRouteDraft();
  const isInRoute = route.isInRoute(spot.id);
  const close = (): void => setSheet(null);
  return (
    <View style={styles.tiles}>
      <ActionTile
        isFilled
        icon={isInRoute ? "checkmark-circle" : "trail-sign-outline"}
        label={isInRoute ? t("In route") : t("Add to route")}
        onPress={() => (isInRoute ? route.remove(spot.id) : route.add(spot))}
      />
      <ActionTile
        icon="basket-outline"
        label={t("Harvest")}
        onPress={asForager(() => navigation.navigate("NewHarvest", { spotId: spot.id }))}
      />
      <ActionTile
        icon="bookmark-outline"
        label={t("Collect")}
        disabled={spot.isWaiting}
        onPress={asForager(() => setSheet("collect"))}
      />
      <ActionTile
        icon="notifications-outline"
        label={t("Remind")}
        disabled={spot.isWaiting}
        onPress={asForager(() => setSheet("remind"))}
      />
      <CollectSheet spotId={spot.id} isOpen={sheet === "collect"} onClose={close} />
      <RemindSheet spot={spot} isOpen={sheet === "remind"} onClose={close} />
    </View>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: "row", flexWrap: "wrap", gap: 8 } });
