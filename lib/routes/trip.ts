import { t } from "@/core/i18n";
import { placesPerLink } from "../directions/navigationLinks";
import { openDirections, thisDevice } from "../directions/openDirections";
import { askToConfirm } from "../feedback/confirmation";
import { oncePerTap } from "../feedback/doubleTap";
import { useDraft } from "./draftStore";
import { tripProgress, waypointsOf } from "./waypoints";

/** A trip's buttons take each other's place, so a double tap would take two steps. */
export function tripStep(take: () => unknown): () => void {
  return oncePerTap("trip step", take);
}

export async function goToNextStop(): Promise<void> {
  const draft = useDraft.getState();
  const { next } = tripProgress(draft);
  // A stop counts as handed over only once an app has taken it.
  if (next && (await openDirections(next.position, draft.mode))) {
    useDraft.setState(({ handedOver }) => ({ handedOver: [...new Set(handedOver).add(next.key)] }));
  }
}

export function returnToPreviousStop(): void {
  const skipped = useDraft.getState().handedOver.at(-1);
  useDraft.setState(({ handedOver }) => ({
    handedOver: handedOver.filter((key) => key !== skipped),
  }));
}

/** Hands the whole route to navigation if one link can carry it, and otherwise its first stop. */
export async function startTrip(): Promise<void> {
  const draft = useDraft.getState();
  const places = waypointsOf(draft).map(({ position }) => position);
  if (places.length > placesPerLink(thisDevice(), draft.mode)) await goToNextStop();
  else await openDirections(places, draft.mode);
}

export async function endTrip(): Promise<void> {
  const mayEnd =
    !tripProgress(useDraft.getState()).next ||
    (await askToConfirm({
      title: t("End the trip here?"),
      message: t("The route stays, and Start will begin again at its first stop."),
      confirmLabel: t("End it"),
      cancelLabel: t("Keep going"),
    }));
  if (mayEnd) useDraft.setState({ handedOver: [] });
}
