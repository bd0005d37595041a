import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import type { StopSpot } from "@/core/api/routes";
import { t } from "@/core/i18n";
import { plantOfSpot } from "@/core/plants/spotPlant";
import { descriptionOf } from "@/core/spotDescription";
import { visitLabel } from "@/core/visits";
import { showFailure } from "@/lib/feedback/failures";
import { formatQuantity } from "@/lib/format/quantity";
import { pickAt, sayAt, takeBack } from "@/lib/guiding/stopOutcomes";
import { moveOnFrom } from "@/lib/guiding/tripSteps";
import type { Arrival } from "@/lib/routes/guidedTrip";
import { tripStep } from "@/lib/routes/trip";
import type { Waypoint } from "@/lib/routes/waypoints";
import { VISIT_LOOKS } from "@/lib/visits/visitLooks";
import { PickingAdvice } from "../plants/PickingAdvice";
import { PlantCard } from "../plants/PlantCard";
import { FooterButton } from "../routes/FooterButton";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { GoalPanel } from "./GoalPanel";
import { PickedSheet } from "./PickedSheet";
import { SightingSheet } from "./SightingSheet";

interface StopPanelProps {
  goal: Waypoint;
  spot: StopSpot;
  arrival: Arrival;
}

type Saving = () => Promise<void>;

function useSaving(): [save: (saving: Saving) => void, isSaving: boolean] {
  const { mutate, isPending } = useMutation({
    mutationFn: (saving: Saving) => saving(),
    onError: (error) => showFailure(error),
  });
  return [(saving) => tripStep(() => mutate(saving))(), isPending];
}

/** A stop that was stepped back to, with what was logged there. */
function LoggedStop({ goal, arrival }: StopPanelProps): ReactNode {
  const { picked, said } = arrival;
  const [save, isSaving] = useSaving();
  return (
    <GoalPanel
      goal={goal}
      actions={
        <FooterButton
          isNarrow
          label={t("Take it back")}
          tone="tinted"
          isBusy={isSaving}
          onPress={() => save(() => takeBack(arrival))}
        />
      }
      mainAction={<Button label={t("Move on")} onPress={tripStep(() => moveOnFrom(goal.key))} />}
    >
      {picked && (
        <Notice
          tone="ripe"
          icon="checkmark-circle"
          text={t("You picked {quantity} here.", { quantity: formatQuantity(picked) })}
        />
      )}
      {said && (
        <Notice
          tone="quiet"
          icon={VISIT_LOOKS[said].icon}
          text={t("You told others: {state}", { state: visitLabel(said) })}
        />
      )}
    </GoalPanel>
  );
}

function OpenStop({ goal, spot, arrival }: StopPanelProps): ReactNode {
  const [asked, setAsked] = useState<"picked" | "nothing" | "skip" | null>(null);
  const ask = (question: typeof asked): (() => void) => tripStep(() => setAsked(question));
  const [save, isSaving] = useSaving();
  const sheet = { isBusy: isSaving, onClose: () => setAsked(null) };
  const plant = plantOfSpot(spot);

  return (
    <GoalPanel
      goal={goal}
      actions={
        <>
          <FooterButton
            isNarrow
            label={t("Nothing there")}
            tone="tinted"
            onPress={ask("nothing")}
          />
          <FooterButton
            isNarrow
            label={t("Skip")}
            tone={spot.isPoisonous ? "filled" : "tinted"}
            onPress={ask("skip")}
          />
        </>
      }
      mainAction={
        !spot.isPoisonous && <Button label={t("Picked")} icon="basket" onPress={ask("picked")} />
      }
    >
      {!spot.isPoisonous && <PickingAdvice snackType={spot.snackType} plant={plant} />}
      <AppText color="softInk">{descriptionOf(spot)}</AppText>
      {plant && !spot.isPoisonous && <PlantCard plant={plant} />}
      {asked === "picked" && (
        <PickedSheet {...sheet} onPick={(measure) => save(() => pickAt(spot, arrival, measure))} />
      )}
      {(asked === "nothing" || asked === "skip") && (
        <SightingSheet
          {...sheet}
          mayBeRipe={asked === "skip" && !spot.isPoisonous}
          onSay={(state) => save(() => sayAt(spot, arrival, state))}
          onPass={tripStep(() => moveOnFrom(goal.key))}
        />
      )}
    </GoalPanel>
  );
}

export function StopPanel(props: StopPanelProps): ReactNode {
  const { picked, said } = props.arrival;
  return picked || said ? <LoggedStop {...props} /> : <OpenStop {...props} />;
}
