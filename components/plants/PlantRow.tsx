import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { FoundPlant } from "@/core/api/plants";
import { t } from "@/core/i18n";
import { genusIdOf } from "@/core/plants/catalogue";
import { space } from "@/lib/theme/tokens";
import { GlyphTile } from "../spots/GlyphTile";
import { AppText } from "../ui/AppText";
import { Pill } from "../ui/Pill";
import { Row } from "../ui/Row";
import { Touchable } from "../ui/Touchable";
import { BotanicalName } from "./BotanicalName";
import { PoisonousPill } from "./PoisonousPill";

interface PlantRowProps {
  plant: Omit<FoundPlant, "growsNearby"> & Partial<FoundPlant>;
  onPress: () => void;
}

/** A plant to choose, in the search bar's results or the spot form's suggestions. */
export function PlantRow({ plant, onPress }: PlantRowProps): ReactNode {
  const { id, name, botanicalName, snackType, isPoisonous, growsNearby } = plant;
  const kind =
    id === genusIdOf(id) ? t("{genus}, any kind", { genus: botanicalName }) : botanicalName;
  const marks = [isPoisonous && t("Poisonous"), growsNearby && t("Grows nearby")];
  return (
    <Touchable
      aria-label={[name, kind, ...marks].filter(Boolean).join(", ")}
      onPress={() => onPress()}
      style={styles.row}
    >
      <GlyphTile snackType={snackType} plantId={id} isPoisonous={isPoisonous} size={34} />
      <View style={styles.names}>
        <Row wraps>
          <AppText variant="label" style={styles.name}>
            {name}
          </AppText>
          {isPoisonous && <PoisonousPill />}
          {growsNearby && <Pill label={t("Grows nearby")} tone={isPoisonous ? "quiet" : "ripe"} />}
        </Row>
        <BotanicalName name={kind} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: space.xs,
  },
  names: { flex: 1 },
  name: { maxWidth: "100%" },
});
