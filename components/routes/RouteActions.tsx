import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { t } from "@/core/i18n";
import { useIsOffline } from "@/hooks/use-is-offline";
import { openDirections } from "@/lib/directions/openDirections";
import { showFailure } from "@/lib/feedback/failures";
import { useDraft } from "@/lib/routes/draftStore";
import { optimiseDraft } from "@/lib/routes/planning";
import { endTrip, goToNextStop, startTrip } from "@/lib/routes/trip";
import { canBeTravelled, tripProgress, visitName } from "@/lib/routes/visits";
import { Notice } from "../ui/Notice";
import { FooterButton } from "./FooterButton";

function TripActions(): ReactNode {
  const draft = useDraft();
  const { current, next } = tripProgress(draft);
  return (
    <>
      {current && (
        <Notice
          tone="action"
          icon="navigate"
          isBold
          style={styles.heading}
          text={t("Heading to {stop}", { stop: visitName(current) })}
          action={{
            label: t("Reopen"),
            onPress: () => openDirections(current.position, draft.mode),
          }}
        />
      )}
      {next ? (
        <>
          <FooterButton label={t("End trip")} tone="tinted" onPress={endTrip} />
          <FooterButton label={t("Next stop")} icon="navigate" onPress={goToNextStop} />
        </>
      ) : (
        <FooterButton label={t("Finish trip")} icon="flag" onPress={endTrip} />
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
      <FooterButton label={t("Start")} icon="navigate" disabled={!isReady} onPress={startTrip} />
    </>
  );
}

const styles = StyleSheet.create({ heading: { width: "100%" } });
