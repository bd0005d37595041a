import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { t } from "@/core/i18n";
import { useIsOffline } from "@/hooks/use-is-offline";
import { openDirections } from "@/lib/directions/openDirections";
import { showFailure } from "@/lib/feedback/failures";
import { askForCompass } from "@/lib/locator/compass";
import { useDraft } from "@/lib/routes/draftStore";
import { optimiseDraft } from "@/lib/routes/planning";
import {
  endTrip,
  goToNextStop,
  returnToPreviousStop,
  startTrip,
  tripStep,
} from "@/lib/routes/trip";
import { canBeTravelled, tripProgress, waypointName } from "@/lib/routes/waypoints";
import { IconButton } from "../ui/IconButton";
import { Notice } from "../ui/Notice";
import { Row } from "../ui/Row";
import { FooterButton } from "./FooterButton";

function TripActions(): ReactNode {
  const draft = useDraft();
  const { current, next } = tripProgress(draft);
  return (
    <>
      <Row gap={8} style={styles.progress}>
        {draft.handedOver.length > 1 && (
          <IconButton
            icon="arrow-undo"
            look="tinted"
            label={t("Previous stop")}
            onPress={tripStep(returnToPreviousStop)}
          />
        )}
        {current && (
          <Notice
            tone="action"
            icon="navigate"
            isBold
            style={styles.heading}
            text={t("Heading to {stop}", { stop: waypointName(current) })}
            action={{
              label: t("Reopen"),
              onPress: () => openDirections(current.position, draft.mode),
            }}
          />
        )}
      </Row>
      {next ? (
        <>
          <FooterButton label={t("End trip")} tone="tinted" onPress={endTrip} />
          <FooterButton label={t("Next stop")} icon="navigate" onPress={tripStep(goToNextStop)} />
        </>
      ) : (
        <FooterButton label={t("Finish trip")} icon="flag" onPress={tripStep(endTrip)} />
      )}
    </>
  );
}

/** Optimise, Start and Guide me, or the way on while the route is being handed over stop by stop. */
export function RouteActions(): ReactNode {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isReady = useDraft(canBeTravelled);
  const isUnderWay = useDraft(({ handedOver }) => handedOver.length > 0);
  const isGuided = useDraft(({ guided }) => guided !== null);
  const { mutate: optimise, isPending } = useMutation({
    mutationFn: optimiseDraft,
    onError: (error) => showFailure(error),
  });
  if (isUnderWay) return <TripActions />;
  return (
    <>
      <FooterButton
        label={t("Optimise")}
        isNarrow
        tone="tinted"
        disabled={!isReady || isOffline}
        isBusy={isPending}
        onPress={optimise}
      />
      <FooterButton
        label={t("Start")}
        accessibilityHint={t("Opens the route in your navigation app")}
        isNarrow
        tone="tinted"
        disabled={!isReady}
        onPress={tripStep(startTrip)}
      />
      <FooterButton
        label={isGuided ? t("Resume") : t("Guide me")}
        icon="navigate"
        isNarrow
        disabled={!isReady}
        onPress={tripStep(() => {
          askForCompass();
          navigation.navigate("Guide");
        })}
      />
    </>
  );
}

const styles = StyleSheet.create({ progress: { width: "100%" }, heading: { flex: 1 } });
