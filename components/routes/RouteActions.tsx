import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { t } from "@/core/i18n";
import { useIsOffline } from "@/hooks/use-is-offline";
import { openDirections } from "@/lib/directions/openDirections";
import { oncePerTap } from "@/lib/feedback/doubleTap";
import { showFailure } from "@/lib/feedback/failures";
import { useDraft } from "@/lib/routes/draftStore";
import { optimiseDraft } from "@/lib/routes/planning";
import { endTrip, goToNextStop, returnToPreviousStop, startTrip } from "@/lib/routes/trip";
import { canBeTravelled, tripProgress, waypointName } from "@/lib/routes/waypoints";
import { IconButton } from "../ui/IconButton";
import { Notice } from "../ui/Notice";
import { Row } from "../ui/Row";
import { FooterButton } from "./FooterButton";

/** Start, Next stop and Finish trip take each other's place, so a double tap would do two. */
function tripStep(take: () => unknown): () => void {
  return oncePerTap("trip step", take);
}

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

/** Optimise and Start, or the way on while the route is being handed over stop by stop. */
export function RouteActions(): ReactNode {
  const isOffline = useIsOffline();
  const isReady = useDraft(canBeTravelled);
  const isUnderWay = useDraft(({ handedOver }) => handedOver.length > 0);
  const { mutate: optimise, isPending } = useMutation({
    mutationFn: optimiseDraft,
    onError: (error) => showFailure(error),
  });
  if (isUnderWay) return <TripActions />;
  return (
    <>
      <FooterButton
        label={t("Optimise")}
        icon="swap-vertical"
        tone="tinted"
        disabled={!isReady || isOffline}
        isBusy={isPending}
        onPress={optimise}
      />
      <FooterButton
        label={t("Start")}
        icon="navigate"
        disabled={!isReady}
        onPress={tripStep(startTrip)}
      />
    </>
  );
}

const styles = StyleSheet.create({ progress: { width: "100%" }, heading: { flex: 1 } });
