import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/core/i18n";
import { VISIT_STATES, visitLabel, type VisitState } from "@/core/visits";
import { space } from "@/lib/theme/tokens";
import { VISIT_LOOKS } from "@/lib/visits/visitLooks";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";

interface SightingSheetProps {
  mayBeRipe: boolean;
  isBusy: boolean;
  onSay: (state: VisitState) => void;
  onPass: () => void;
  onClose: () => void;
}

/** Offers the visit to someone who leaves a stop with nothing. */
export function SightingSheet({
  mayBeRipe,
  isBusy,
  onSay,
  onPass,
  onClose,
}: SightingSheetProps): ReactNode {
  return (
    <Sheet isOpen title={t("Tell others how it was?")} onClose={onClose}>
      <AppText color="softInk">{t("They learn the day, not your name.")}</AppText>
      <View style={styles.answers}>
        {VISIT_STATES.filter((state) => mayBeRipe || state !== "ripe").map((state) => (
          <Button
            key={state}
            label={visitLabel(state)}
            icon={VISIT_LOOKS[state].icon}
            tone="tinted"
            disabled={isBusy}
            onPress={() => onSay(state)}
          />
        ))}
        <Button label={t("Just move on")} disabled={isBusy} onPress={onPass} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ answers: { gap: space.sm } });
