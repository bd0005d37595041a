import { groupsApi } from "@/core/api/groups";
import type { Spot } from "@/core/api/spots";
import { toApiError } from "../api/apiError";
import { callApi } from "../api/client";
import { refreshAfterWrite } from "../api/queryCache";
import { showToast } from "../feedback/toast";
import { addToCache, showWrittenSpot } from "../offline/spotCache";
import { forgetGroupSpots, forgetSpot } from "../offline/spotForgetting";
import type { OutboxListener } from "./Outbox";
import { refusedMessage, syncedMessage, type Accepted } from "./outboxMessages";
import { useOutboxState } from "./outboxState";

/** What has happened since the last lull. */
interface Burst {
  isAnswered: boolean;
  written: Spot[];
  untold: Accepted[];
  refusedCount: number;
}

function newBurst(): Burst {
  return { isAnswered: false, written: [], untold: [], refusedCount: 0 };
}

async function showSyncedData(): Promise<void> {
  const shownByThen = useOutboxState.getState().justSynced;
  await refreshAfterWrite();
  useOutboxState.setState(({ justSynced }) => ({
    justSynced: justSynced.filter((spot) => !shownByThen.includes(spot)),
  }));
}

/** A spot's refusal does not say whether the group or the spot itself has gone. */
async function forgetGroupIfLeft(id: string): Promise<void> {
  await callApi(groupsApi.getGroup, { params: { id } }).catch((error: unknown) => {
    if (toApiError(error).kind === "not_found") forgetGroupSpots(id);
  });
}

/** Carries what the outbox does into the caches, the screens and one toast for each burst. */
export function createOutboxListener(): OutboxListener {
  let burst = newBurst();
  return {
    onChange({ items, unreadableIds }) {
      useOutboxState.setState({
        isLoaded: true,
        items: items.filter(({ revision }) => revision !== "discarded"),
        unreadableCount: unreadableIds.length,
      });
    },

    onAttempt({ kind, body, revision }, outcome, isAwaited) {
      const error = outcome.state === "waiting" ? outcome.error : undefined;
      const setback = error?.kind === "unreachable" ? undefined : error?.message;
      useOutboxState.setState(({ setbacks }) => ({
        setbacks: { ...setbacks, [body.id]: setback },
      }));
      // A refusal too shows that the screens are behind: a group was left, or a spot has gone.
      burst.isAnswered ||= outcome.state !== "waiting";
      const isNews = !isAwaited && revision !== "discarded";

      if (outcome.state === "refused") {
        if (isNews) burst.refusedCount += 1;
        if (kind === "rating" && outcome.error.kind === "not_found") forgetSpot(body.spotId);
        if (kind === "spot" && outcome.error.kind === "not_found" && body.groupId)
          void forgetGroupIfLeft(body.groupId);
      }
      if (outcome.state !== "accepted") return;
      const { earned, spot } = outcome.receipt;
      if (isNews && kind !== "photo") burst.untold.push({ kind, earned });
      if (!spot) return;
      burst.written.push(spot);
      showWrittenSpot(spot);
      if (kind === "spot") {
        useOutboxState.setState(({ justSynced }) => ({ justSynced: [...justSynced, spot] }));
      }
    },

    onLull() {
      const { isAnswered, written, untold, refusedCount } = burst;
      burst = newBurst();
      if (written.length > 0) addToCache(written);
      if (refusedCount > 0) showToast(`${refusedMessage(refusedCount)}. See the Outbox.`, "danger");
      else if (untold.length > 0) showToast(syncedMessage(untold));
      if (isAnswered) void showSyncedData();
    },
  };
}
