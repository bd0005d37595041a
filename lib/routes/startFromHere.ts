import { create } from "zustand";
import { t } from "@/core/i18n";
import { showToast } from "../feedback/toast";
import { freshFix, useWhereabouts } from "../location/locationStore";
import { currentAccountId } from "../session/sessionStore";
import { editDraft, reviseDraft, useDraft } from "./draftStore";
import { leavesOutStart } from "./waypoints";

export const useIsLocatingStart = create<boolean>(() => false);

/** Starts the draft where the user is now, or says why it cannot. */
export async function startHere(): Promise<void> {
  const routeInHand = (): string => [currentAccountId(), useDraft.getState().saved?.id].join();
  const askedFor = routeInHand();
  useIsLocatingStart.setState(true);
  const fix = await freshFix();
  useIsLocatingStart.setState(false);
  if (routeInHand() !== askedFor) return;
  if (!fix) {
    return showToast(
      useWhereabouts.getState().status === "denied"
        ? t("Allow location in your settings to start from here.")
        : t("Your position isn't known yet. Try again in a moment."),
      "info",
    );
  }
  const start = { lat: fix.lat, lng: fix.lng };
  // A saved route's way between its stops still holds, and offline no other will come.
  if (leavesOutStart(useDraft.getState())) reviseDraft(() => ({ start }));
  else editDraft({ start, startFromHere: true });
}
