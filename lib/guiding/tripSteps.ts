import { routesApi } from "@/core/api/routes";
import type { LatLng } from "@/core/geo";
import { HOUR_MS } from "@/core/time";
import { callApi } from "../api/client";
import { newClientId } from "../clientId";
import { useDraft } from "../routes/draftStore";
import { hasProgress, type Arrival, type GuidedTrip } from "../routes/guidedTrip";
import { canBeTravelled, RETURN_KEY } from "../routes/waypoints";
import { arrivalAt, stretchOf, totalOf, type Stretch } from "./stretch";

/** A trip that was forgotten overnight waits in the planner instead. */
const RESUMES_WITHIN_MS = 6 * HOUR_MS;

/** `change` must be pure: it is run again on the trip as another tab has left it. */
function changeTrip(change: (trip: GuidedTrip) => Partial<GuidedTrip>): void {
  const changedAtMs = Date.now();
  useDraft.setState(({ guided }) => ({
    guided: guided && { ...guided, status: "open", ...change(guided), changedAtMs },
  }));
}

/** Begins a trip on the planner's route, or takes up the one under way. */
export function openTrip(): void {
  const nowMs = Date.now();
  const fresh: GuidedTrip = {
    status: "open",
    startedAtMs: nowMs,
    changedAtMs: nowMs,
    passed: [],
    arrivals: [],
  };
  useDraft.setState((draft) => {
    const trip = draft.guided ?? (canBeTravelled(draft) ? fresh : null);
    if (!trip || !stretchOf(draft, trip)) return {};
    // The night that a trip lay forgotten is no part of its duration.
    const idleMs = nowMs - trip.changedAtMs;
    const startedAtMs = trip.startedAtMs + (idleMs < RESUMES_WITHIN_MS ? 0 : idleMs);
    return { guided: { ...trip, status: "open", startedAtMs, changedAtMs: nowMs } };
  });
}

/** Only a trip that is partway is kept. */
export function leaveTrip(): void {
  useDraft.setState((draft) => {
    const { guided } = draft;
    // With no suggestion there is no "Another", which would replace the route without asking.
    return guided && hasProgress(guided) && stretchOf(draft, guided)
      ? { guided: { ...guided, status: "paused" }, suggestion: null }
      : { guided: null, detour: null };
  });
}

export function wasInterrupted(): boolean {
  const { guided } = useDraft.getState();
  return guided?.status === "open" && Date.now() - guided.changedAtMs < RESUMES_WITHIN_MS;
}

export function pauseTrip(): void {
  changeTrip(() => ({ status: "paused" }));
}

export function endTripEarly(): void {
  changeTrip(() => ({ status: "ended" }));
}

export function noteAt(key: string, outcome: Partial<Arrival>): void {
  changeTrip(({ arrivals }) => ({
    arrivals: arrivals.map((each) => (each.key === key ? { ...each, ...outcome } : each)),
  }));
}

export function moveOnFrom(key: string): void {
  changeTrip(({ passed }) => ({ passed: [...new Set(passed).add(key)] }));
}

export function arrive({ goal: { key }, legs, earlierM }: Stretch): void {
  const wayM = earlierM + totalOf(legs, "distanceM");
  const ids = { harvestId: newClientId(), visitId: newClientId() };
  const arrival = { key, wayM, ...ids, picked: null, said: null };
  changeTrip((trip) => (arrivalAt(trip, key) ? {} : { arrivals: [...trip.arrivals, arrival] }));
  if (key === RETURN_KEY) moveOnFrom(key);
}

/** Returns to the stop before. Whatever was logged stays, at either. */
export function stepBack(): void {
  const behind = useDraft.getState().guided?.passed ?? [];
  const reopened = [RETURN_KEY, behind.filter((key) => key !== RETURN_KEY).at(-1)];
  changeTrip((trip) => {
    if (trip.status === "ended") return {};
    const passed = trip.passed.filter((key) => !reopened.includes(key));
    const stays = ({ key, picked, said }: Arrival): boolean =>
      key !== RETURN_KEY && Boolean(behind.includes(key) || picked || said);
    return { passed, arrivals: trip.arrivals.filter(stays) };
  });
}

/** The only time that guiding sends a position. The later legs hold as they are. */
export async function planDetour(
  { goal, earlierM }: Stretch,
  from: LatLng,
  goneM: number,
): Promise<void> {
  const { mode, edition } = useDraft.getState();
  const stops = [from, goal.position].map(({ lat, lng }) => ({ lat, lng }));
  const { legs } = await callApi(routesApi.planRoute, { body: { mode, stops, steps: true } });
  const detour = { key: goal.key, leg: legs[0], afterM: earlierM + goneM };
  useDraft.setState((draft) => (draft.guided && draft.edition === edition ? { detour } : {}));
}
