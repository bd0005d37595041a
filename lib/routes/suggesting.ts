import { suggestionsApi, type Remedies } from "@/core/api/suggestions";
import type { LatLng } from "@/core/geo";
import { t } from "@/core/i18n";
import { callApi } from "../api/client";
import { showToast } from "../feedback/toast";
import { currentMonth } from "../format/dates";
import { freshFix } from "../location/locationStore";
import type { MapView } from "../map/camera";
import { currentAccountId } from "../session/sessionStore";
import { reviseDraft, useDraft } from "./draftStore";
import { EMPTY_DRAFT, type LoopWish } from "./routeDraft";

/** The middle of a wider view is no place that anyone chose. */
const LEAST_START_ZOOM = 10;

const draftInHand = (): string => [currentAccountId(), useDraft.getState().edition].join();

/** Puts the loop in the planner, unless that has changed meanwhile. Resolves to what would fit if nothing does. */
async function takeLoop(
  wish: LoopWish,
  findStart: () => Promise<LatLng | null>,
): Promise<Remedies | null> {
  const askedFor = draftInHand();
  const place = await findStart();
  if (!place) return null;
  const start = { lat: place.lat, lng: place.lng };
  const body = { ...wish, start, month: currentMonth() };
  const { remedies, seenRipeOn, pickingS, ...plan } = await callApi(suggestionsApi.suggestLoop, {
    body,
  });
  if (draftInHand() !== askedFor) return null;
  if (remedies) return remedies;
  const options = { mode: wish.mode, start, startFromHere: true, roundTrip: true };
  reviseDraft(() => ({ ...EMPTY_DRAFT, ...plan, ...options, suggestion: { wish, seenRipeOn } }));
  return null;
}

/** From where the user is, or else from the middle of the map. */
export function suggestLoop(wish: LoopWish, view: MapView | null): Promise<Remedies | null> {
  return takeLoop(wish, async () => {
    const fix = await freshFix();
    if (fix) return fix;
    const mapCentre = view && view.zoom >= LEAST_START_ZOOM ? view.centre : null;
    showToast(
      mapCentre
        ? t("Your position isn't known, so the loop starts at the middle of the map.")
        : t("Your position isn't known. Zoom the map in on where you will start."),
      "info",
    );
    return mapCentre;
  });
}

export async function suggestAnother(): Promise<void> {
  const stopSet = (): string =>
    String(
      useDraft
        .getState()
        .stops.map(({ spotId }) => spotId)
        .sort(),
    );
  const { suggestion, start } = useDraft.getState();
  if (!suggestion) return;
  const [{ wish }, before] = [suggestion, stopSet()];
  await takeLoop({ ...wish, variant: (wish.variant ?? 0) + 1 }, async () => start);
  if (stopSet() === before) showToast(t("No other loop fits from here."), "info");
}
