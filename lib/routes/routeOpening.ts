import { availableSpots, routesApi, type SavedRoute, type StopSpot } from "@/core/api/routes";
import { t } from "@/core/i18n";
import { spotTitle } from "@/core/snacks";
import { callApi } from "../api/client";
import { sendWrite } from "../api/writes";
import { askToConfirm } from "../feedback/confirmation";
import { showToast } from "../feedback/toast";
import { navigationRef } from "../navigation";
import { requireForager } from "../session/signInGate";
import { showStopLimit, stopAllowance } from "./draftActions";
import { loadSavedRoute, restartDraft, useDraft } from "./draftStore";
import { keptRoutes, noteRouteCreated } from "./keptRoutes";
import { showWholeRoute } from "./plannerView";
import { hasUnsavedChanges, isPartway } from "./routeDraft";
import { startHere } from "./startFromHere";

const MOST_NAMED_LEFT_OUT = 4;

async function mayDropDraft(verb: "Replace" | "Clear"): Promise<boolean> {
  const draft = useDraft.getState();
  // A suggestion that was never edited is two taps away.
  const isUnsaved = hasUnsavedChanges(draft) && !draft.suggestion;
  if (!isUnsaved && !isPartway(draft)) return true;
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
  const isBeingFollowed = draft.saved?.id === route.id && isPartway(draft);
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

/** Saves someone's shared route as the user's own and opens it, or opens the copy taken before. */
export async function copyRoute(id: string): Promise<void> {
  if (!(await requireForager())) return;
  // Signing in may have brought more of its stops into sight.
  const shared = await callApi(routesApi.getRoute, { params: { id } });
  const { name, mode, stopSpotIds, roundTrip, startFromHere } = shared;
  const own = [shared, ...keptRoutes()].find(
    (route) =>
      !route.sharedBy &&
      [route.name, route.mode, route.stopSpotIds].join() === [name, mode, stopSpotIds].join(),
  );
  if (own) return openSavedRoute(own);
  if (stopSpotIds.length > stopAllowance()) {
    return planRouteThrough(availableSpots(shared.stops), stopSpotIds.length);
  }
  if (!(await mayDropDraft("Replace"))) return;
  const body = { name, mode, stopSpotIds, roundTrip, startFromHere };
  const copy = await sendWrite(routesApi.createRoute, { body });
  loadSavedRoute(copy);
  noteRouteCreated(copy);
  showToast(t("Copied to your saved routes"));
  await openSavedRoute(copy);
}
