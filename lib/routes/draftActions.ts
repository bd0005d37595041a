import {
  availableSpots,
  MAX_STOPS,
  tooManyStops,
  type Stop,
  type StopSpot,
} from "@/core/api/routes";
import { t } from "@/core/i18n";
import { tierAllowance } from "@/core/tierLimits";
import { useConnection } from "../api/connection";
import { tick } from "../feedback/haptics";
import { showToast } from "../feedback/toast";
import { showUpgradePrompt } from "../feedback/upgradePrompt";
import { useSession } from "../session/sessionStore";
import { requireForager } from "../session/signInGate";
import { editStops, removeStop, useDraft } from "./draftStore";

/** A whole spot, or the little that a marker knows: the server fills in the rest. */
export type AddableSpot = Pick<StopSpot, "id" | "lat" | "lng" | "snackType" | "visibility"> &
  Partial<StopSpot> & { isWaiting?: boolean };

function isPremium(): boolean {
  return useSession.getState().user?.isPremium ?? false;
}

export function stopAllowance(): number {
  return tierAllowance("routeStops", isPremium());
}

export function showStopLimit(): void {
  if (isPremium()) showToast(tooManyStops(), "info");
  else showUpgradePrompt("routeStops");
}

function requireConnection(): boolean {
  const { isOffline } = useConnection.getState();
  if (isOffline) showToast(t("You're offline. Planning a route needs a connection."), "info");
  return !isOffline;
}

/** Unavailable stops count towards no limit, so they give way in a route that is full. */
function withStop(stops: Stop[], spot: StopSpot): Stop[] {
  const others = stops.filter(({ spotId }) => spotId !== spot.id);
  const kept = others.length < MAX_STOPS ? others : others.filter((stop) => stop.spot);
  return [...kept, { spotId: spot.id, spot }];
}

/** Resolves to whether the spot is in the route afterwards, having told the user why not. */
export async function addToRoute(given: AddableSpot): Promise<boolean> {
  if (!requireConnection() || !(await requireForager())) return false;
  const { stops } = useDraft.getState();
  if (stops.some(({ spotId }) => spotId === given.id)) return true;
  if (given.isWaiting) {
    showToast(t("This spot can join a route once it has synced."), "info");
    return false;
  }
  if (availableSpots(stops).length >= stopAllowance()) {
    showStopLimit();
    return false;
  }
  const spot = {
    plantId: null,
    plantName: null,
    isPoisonous: false,
    description: "",
    seasonMonths: [],
    groupId: null,
    ...given,
  };
  editStops((present) => withStop(present, spot));
  tick();
  return true;
}

export function removeFromRoute(spotId: string): void {
  if (requireConnection()) removeStop(spotId);
}
