import type { SavedRoute, StopSpot } from "@/core/api/routes";
import { t } from "@/core/i18n";
import { spotTitle } from "@/core/snacks";
import { askToConfirm } from "../feedback/confirmation";
import { navigationRef } from "../navigation";
import { requireForager } from "../session/signInGate";
import { showStopLimit, stopAllowance } from "./draftActions";
import { loadSavedRoute, restartDraft, useDraft } from "./draftStore";
import { showWholeRoute } from "./plannerView";
import { hasUnsavedChanges } from "./routeDraft";
import { startHere } from "./startFromHere";

const MOST_NAMED_LEFT_OUT = 4;

async function mayDropDraft(verb: "Replace" | "Clear"): Promise<boolean> {
  const draft = useDraft.getState();
  // A suggestion that was never edited is two taps away.
  const isUnsaved = hasUnsavedChanges(draft) && !draft.suggestion;
  if (!isUnsaved && draft.handedOver.length === 0) return true;
  return askToConfirm({
    title:
      verb === "Clear"
        ? t("Clear the route in the planner?")
        : t("Replace the route in the planner?"),
    message: isUnsaved ? t("It has changes that are not saved.") : t("You are partway through it."),
    confirmLabel: verb === "Clear" ? t("Clear") : t("Replace"),
    cancelLabel: t("Keep it"),
    isDestructive: true,
  });
}

export function showPlanner(): void {
  showWholeRoute();
  navigationRef.navigate("Tabs", { screen: "Routes" });
}

export async function clearDraft(): Promise<void> {
  if (await mayDropDraft("Clear")) restartDraft();
}

export async function openSavedRoute(route: SavedRoute): Promise<void> {
  const draft = useDraft.getState();
  const isBeingFollowed = draft.saved?.id === route.id && draft.handedOver.length > 0;
  if (!isBeingFollowed) {
    if (!(await mayDropDraft("Replace"))) return;
    loadSavedRoute(route);
    if (route.startFromHere) void startHere();
  }
  showPlanner();
}

/** Begins a route through as many spots of a list as the tier allows. More than are given may follow. */
export async function planRouteThrough(spots: StopSpot[], listed: number): Promise<void> {
  if (!(await requireForager()) || !(await mayDropDraft("Replace"))) return;
  const limit = stopAllowance();
  const titles = spots.slice(limit, limit + MOST_NAMED_LEFT_OUT).map((spot) => spotTitle(spot));
  const count = Math.max(listed, spots.length) - Math.min(limit, spots.length);
  const leftOut = count > 0 ? { titles, count } : null;
  restartDraft(spots.slice(0, limit), leftOut);
  showPlanner();
  if (spots.length > limit) showStopLimit();
}
