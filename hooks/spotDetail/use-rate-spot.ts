import type { Spot } from "@/core/api/spots";
import { spotTitle } from "@/core/snacks";
import { newClientId } from "@/lib/clientId";
import { savedMessage } from "@/lib/edits/editMessages";
import { submit } from "@/lib/edits/editSending";
import { showFailure } from "@/lib/feedback/failures";
import { tick } from "@/lib/feedback/haptics";
import { showToast } from "@/lib/feedback/toast";
import { requireForager } from "@/lib/session/signInGate";
import { useQueued } from "../outbox/use-outbox";

export interface SpotRating {
  /** Those in the outbox, or else those that the server has. */
  myStars: number | null;
  isWaiting: boolean;
  rate: (stars: number) => void;
}

async function rateSpot(spot: Spot, stars: number): Promise<void> {
  if (!(await requireForager())) return;
  tick();
  const body = { id: newClientId(), spotId: spot.id, stars };
  const receipt = await submit({ writes: [{ kind: "rating", body, spotTitle: spotTitle(spot) }] });
  // A guest who has just signed in may have rated it before.
  const wasFirst = spot.myStars === null && receipt?.spot?.ratingCount !== spot.ratingCount;
  showToast(savedMessage("rating", receipt, wasFirst));
}

export function useRateSpot(spot: Spot): SpotRating {
  const isWaiting = useQueued("rating").some(
    ({ body, refusal }) => body.spotId === spot.id && !refusal,
  );
  return {
    myStars: spot.myStars,
    isWaiting,
    rate: (stars) => void rateSpot(spot, stars).catch(showFailure),
  };
}
