import type { Spot } from "@/core/api/spots";
import { currentAccountId, onAccountChange } from "../session/sessionStore";
import { storedStateLoaded } from "../storage/storedState";
import { clearShownSpots, notePlaced, setKnown } from "./shownSpots";
import { tellSpotNews } from "./spotNews";
import type { SpotTrace } from "./spotShapes";
import { SpotStore } from "./SpotStore";

let store: SpotStore | undefined;

/** The signed-in account's, or the guest's. */
export function spotStore(): SpotStore {
  return (store ??= new SpotStore(currentAccountId(), setKnown));
}

onAccountChange(() => {
  store?.close();
  clearShownSpots();
  store = new SpotStore(currentAccountId(), setKnown);
});

/** Resolves once the device's records, and then the spots of whoever is signed in, have been read. */
export async function knownSpotsLoaded(): Promise<void> {
  await storedStateLoaded();
  await spotStore().loaded;
}

function isWhole(spot: SpotTrace): spot is Spot & { distanceM?: number } {
  return "likedByMe" in spot;
}

/** Takes in what the server said of these spots in answer to a call made at `asOfMs`. */
export function noteSpots(heard: SpotTrace[], asOfMs: number = Date.now()): void {
  const spots = heard.filter(({ id }) => !spotStore().hasNewerWord(id, asOfMs));
  if (spots.length === 0) return;
  spotStore().note(
    spots.filter(isWhole).map(({ distanceM, ...spot }) => spot),
    asOfMs,
  );
  tellSpotNews({ kind: "heard", spots });
}

/** Takes in a spot as the user's own write has just left it. A deletion sent twice has no answer. */
export function noteWrittenSpot(spot: Spot | undefined): void {
  if (!spot) return;
  noteSpots([spot]);
  if (spot.authorId === currentAccountId()) notePlaced(spot.id);
}
