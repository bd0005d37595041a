import { refreshAfterWrite } from "../api/queryCache";
import { showToast } from "../feedback/toast";
import { rememberSpot } from "../offline/spotCache";
import { forgetSpot } from "../offline/spotForgetting";
import type { OutboxListener } from "./Outbox";
import { refusedMessage, syncedMessage, type Accepted } from "./outboxMessages";
import { useOutboxState } from "./outboxState";

async function showSyncedData(): Promise<void> {
  const shownByThen = useOutboxState.getState().justSynced;
  await refreshAfterWrite();
  useOutboxState.setState(({ justSynced }) => ({
    justSynced: justSynced.filter((spot) => !shownByThen.includes(spot)),
  }));
}

/** Carries what the outbox does into the caches, the screens and one toast for each burst. */
export function createOutboxListener(): OutboxListener {
  let burst = { hasAccepted: false, untold: [] as Accepted[], refusedCount: 0 };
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
      const isNews = !isAwaited && revision !== "discarded";

      if (outcome.state === "refused") {
        if (isNews) burst.refusedCount += 1;
        if (kind === "rating" && outcome.error.kind === "not_found") forgetSpot(body.spotId);
      }
      if (outcome.state !== "accepted") return;
      const { earned, spot } = outcome.receipt;
      burst.hasAccepted = true;
      if (isNews && kind !== "photo") burst.untold.push({ kind, earned });
      if (spot) rememberSpot(spot);
      if (spot && kind === "spot") {
        useOutboxState.setState(({ justSynced }) => ({ justSynced: [...justSynced, spot] }));
      }
    },

    onLull() {
      const { hasAccepted, untold, refusedCount } = burst;
      burst = { hasAccepted: false, untold: [], refusedCount: 0 };
      if (refusedCount > 0) showToast(`${refusedMessage(refusedCount)}. See the Outbox.`, "danger");
      else if (untold.length > 0) showToast(syncedMessage(untold));
      if (hasAccepted) void showSyncedData();
    },
  };
}
