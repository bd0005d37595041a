import type { SavedRoute, StopSpot } from "@/core/api/routes";
import { t } from "@/core/i18n";
import { askToConfirm } from "../feedback/confirmation";
import { navigationRef } from "../navigation";
import { requireForager } from "../session/signInGate";
import { showStopLimit, stopAllowance } from "./draftActions";
import { loadSavedRoute, restartDraft, useDraft } from "./draftStore";
import { showWholeRoute } from "./plannerView";
import { hasUnsavedChanges } from "./routeDraft";
import { startHere } from "./startFromHere";

async function mayDropDraft(verb: "Replace" | "Clear"): Promise<boolean> {
  const draft = useDraft.getState();
  const isUnsaved = hasUnsavedChanges(draft);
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

/** Begins a route through as many of the spots as the user's tier allows, and says if that is not all. */
export async function planRouteThrough(spots: StopSpot[]): Promise<void> {
  if (!(await requireForager()) || !(await mayDropDraft("Replace"))) return;
  restartDraft(spots.slice(0, stopAllowance()));
  showPlanner();
  if (spots.length > stopAllowance()) showStopLimit();
}
