import { toApiError, unreachableError } from "../api/apiError";
import type { Outcome } from "../outbox/outboxParts";
import type { PhotoFiles } from "../storage/photoFilesTypes";
import type { Receipt, Transport } from "./editKind";
import { kindOf, type QueuedEdit } from "./editKinds";

type Delivery = (item: QueuedEdit, isClosed: () => boolean) => Promise<Outcome<Receipt>>;

/** How the outbox has an edit of any kind sent, or withdrawn. */
export function editDelivery(transport: Transport, photoFiles: PhotoFiles): Delivery {
  return async (item, isClosed) => {
    const call: Transport = (endpoint, input) =>
      isClosed() ? Promise.reject(unreachableError()) : transport(endpoint, input);
    const isDiscarded = item.revision === "discarded";
    try {
      if (!isDiscarded)
        return { state: "accepted", receipt: await kindOf(item).send(item, call, photoFiles) };
      await kindOf(item).withdraw?.(item, call);
    } catch (thrown) {
      const error = toApiError(thrown);
      if (error.isRetryable || error.kind === "not_signed_in") return { state: "waiting", error };
      // A refused withdrawal means that the server holds nothing of this user's to delete.
      if (!isDiscarded) return { state: "refused", error };
    }
    return { state: "accepted", receipt: {} };
  };
}
