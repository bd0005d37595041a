import type { ReactNode } from "react";
import { View } from "react-native";
import type { Step } from "@/core/api/plans";
import { t } from "@/core/i18n";
import { useDistanceFormat } from "@/hooks/use-distance-format";
import { themedStyles } from "@/lib/theme/theme";
import { radii, space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Touchable } from "../ui/Touchable";
import { TurnIcon } from "./TurnIcon";

interface StepRowProps {
  step: Step;
  isShown: boolean;
  onPress: () => void;
}

export function StepRow({ step, isShown, onPress }: StepRowProps): ReactNode {
  const styles = useStyles();
  const formatDistance = useDistanceFormat();
  return (
    <Touchable
      accessibilityHint={t("Shows this step on the map")}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.tile, isShown && styles.shown]}>
        <TurnIcon turn={step.turn} color={isShown ? "surface" : "action"} />
      </View>
      <AppText style={styles.text}>{step.text}</AppText>
      {step.distanceM > 0 && <AppText variant="strong">{formatDistance(step.distanceM)}</AppText>}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginHorizontal: space.md,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  tile: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    backgroundColor: colors.actionTint,
  },
  shown: { backgroundColor: colors.action },
  text: { flex: 1 },
}));
