import { shallow } from "zustand/shallow";
import { foragerSchema } from "@/core/api/foragers";
import { t } from "@/core/i18n";
import { refreshAfter } from "../api/queryCache";
import type { WriteEndpoint } from "../api/staleReads";
import { showToast } from "../feedback/toast";
import type { OutboxListener } from "../outbox/Outbox";
import { useSession } from "../session/sessionStore";
import { noteWrittenSpot } from "../spots/knownSpots";
import { setOverlays, type SpotOverlay } from "../spots/shownSpots";
import { forgetSpot, recheckGroup, recheckSpot } from "../spots/spotForgetting";
import type { Receipt } from "./editKind";
import { kindOf, type Edit, type QueuedEdit } from "./editKinds";
import { syncedMessage, type Accepted } from "./editMessages";
import { useQueuedEdits } from "./queuedEdits";

/** What was answered since the last lull. */
interface Burst {
  endpoints: Set<WriteEndpoint>;
  untold: Accepted[];
  refusedCount: number;
}

function newBurst(): Burst {
  return { endpoints: new Set(), untold: [], refusedCount: 0 };
}

function overlaysOf(items: QueuedEdit[]): SpotOverlay[] {
  const author = foragerSchema.safeParse(useSession.getState().user).data;
  return items.flatMap((item): SpotOverlay[] => {
    const { overlay } = kindOf(item);
    const spotId = ("spotId" in item.body && item.body.spotId) || item.body.id;
    return overlay && author ? [{ spotId, apply: (spot) => overlay(item, spot, author) }] : [];
  });
}

/** A "not found" does not say which of the things that an edit names has gone. */
function recheckNamed({ body }: Edit): void {
  if ("spotId" in body && body.spotId) void recheckSpot(body.spotId);
  if ("groupId" in body && body.groupId) void recheckGroup(body.groupId);
}

/** Carries what the outbox does into the known spots, the screens and one toast for each burst. */
export function createEditListener(): OutboxListener<Edit, Receipt> {
  let burst = newBurst();
  let shown: QueuedEdit[] | null = null;
  return {
    onChange({ items, unreadableIds }) {
      if (shallow(items, shown)) return;
      const ids = new Set(items.map(({ body }) => body.id));
      const left = shown?.filter(({ body }) => !ids.has(body.id)) ?? [];
      shown = items;
      setOverlays(overlaysOf(items));
      useQueuedEdits.setState({
        isLoaded: true,
        items: items.filter(({ revision }) => revision !== "discarded"),
        unreadableCount: unreadableIds.length,
      });
      // Outside a burst of this tab's, it is another tab that has sent them.
      if (left.length > 0 && burst.endpoints.size === 0)
        void refreshAfter(...left.map((item) => kindOf(item).endpoint));
    },

    onAttempt(item, outcome, isAwaited) {
      const { kind, body, revision } = item;
      const error = outcome.state === "waiting" ? outcome.error : undefined;
      const setback = error?.kind === "unreachable" ? undefined : error?.message;
      useQueuedEdits.setState(({ setbacks }) => ({
        setbacks: { ...setbacks, [body.id]: setback },
      }));
      if (outcome.state === "waiting") return;
      // A refusal too shows that the screens are behind: a group was left, or a spot has gone.
      burst.endpoints.add(kindOf(item).endpoint);

      if (outcome.state === "refused") {
        if (!isAwaited) burst.refusedCount += 1;
        if (outcome.error.kind === "not_found") recheckNamed(item);
      } else if (revision === "discarded") {
        if (kind === "spot") forgetSpot(body.id);
      } else {
        if (!isAwaited && !kindOf(item).isPhoto) burst.untold.push({ kind, ...outcome.receipt });
        if (outcome.receipt.spot) noteWrittenSpot(outcome.receipt.spot);
      }
    },

    onLull() {
      const { endpoints, untold, refusedCount: count } = burst;
      burst = newBurst();
      if (count > 0) {
        showToast(
          t("{count, plural, one {# item} other {# items}} could not be synced. See the Outbox.", {
            count,
          }),
          "danger",
        );
      } else if (untold.length > 0) showToast(syncedMessage(untold));
      if (endpoints.size > 0) void refreshAfter(...endpoints);
    },
  };
}
