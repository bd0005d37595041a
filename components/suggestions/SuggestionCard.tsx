import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { availableSpots } from "@/core/api/routes";
import { PICKING_S_PER_STOP } from "@/core/api/suggestions";
import { formatDuration } from "@/core/format/duration";
import { t } from "@/core/i18n";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useToday } from "@/hooks/use-today";
import { oncePerTap } from "@/lib/feedback/doubleTap";
import { showFailure } from "@/lib/feedback/failures";
import { useDraft } from "@/lib/routes/draftStore";
import { loopReason } from "@/lib/routes/loopReason";
import { suggestAnother } from "@/lib/routes/suggesting";
import { themedStyles } from "@/lib/theme/theme";
import { radii, space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Row } from "../ui/Row";

/** Why a suggested loop goes where it does, until it is edited or begun. */
export function SuggestionCard(): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const isOffline = useIsOffline();
  const { suggestion, stops, durationS, handedOver } = useDraft();
  const another = useMutation({
    mutationFn: suggestAnother,
    onError: (error) => showFailure(error),
  });
  if (!suggestion || durationS === null || handedOver.length > 0) return null;
  const spots = availableSpots(stops);
  return (
    <Row role="group" aria-label={t("Suggested loop")} gap={0} style={styles.card}>
      <View aria-live="polite" style={styles.words}>
        <AppText variant="strong" color="ripe">
          {loopReason(spots, suggestion.seenRipeOn, today)}
        </AppText>
        <AppText variant="secondary" color="ripe">
          {t("{duration} with picking", {
            duration: formatDuration(durationS + PICKING_S_PER_STOP * spots.length),
          })}
        </AppText>
      </View>
      <Button
        label={t("Another")}
        icon="shuffle"
        tone="plain"
        isCompact
        disabled={isOffline}
        isBusy={another.isPending}
        onPress={oncePerTap("another loop", another.mutate)}
        style={styles.another}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    marginBottom: space.xs,
    padding: space.xs,
    borderRadius: radii.control,
    backgroundColor: colors.ripeTint,
  },
  words: { flex: 1, paddingHorizontal: space.xs },
  another: {
    maxWidth: "45%",
    gap: 4,
    paddingHorizontal: space.sm,
    backgroundColor: colors.surface,
  },
}));
