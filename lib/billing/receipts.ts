import { z } from "zod";
import { STORES, subscriptionApi, type Receipt } from "@/core/api/subscription";
import { t } from "@/core/i18n";
import { toApiError } from "../api/apiError";
import { sendWrite } from "../api/writes";
import { showFailure } from "../feedback/failures";
import { showToast } from "../feedback/toast";
import { updateSessionUser } from "../session/sessionStore";
import { createStoredState } from "../storage/storedState";

/** A purchase that the store has been paid for, until the server has judged it. */
export const useUncheckedReceipt = createStoredState({
  name: "receipt",
  scope: "account",
  schema: z.object({
    receipt: z.object({ store: z.enum(STORES), receipt: z.string() }).nullable(),
  }),
  initial: { receipt: null },
});

let isSending = false;

/** Has the server check a receipt, which stays on the device for as long as that may yet succeed. */
export async function submitReceipt(receipt: Receipt): Promise<void> {
  useUncheckedReceipt.setState({ receipt });
  isSending = true;
  try {
    updateSessionUser(await sendWrite(subscriptionApi.submitReceipt, { body: receipt }));
  } catch (error) {
    const { isRetryable, kind } = toApiError(error);
    if (!isRetryable && kind !== "not_signed_in") useUncheckedReceipt.setState({ receipt: null });
    throw error;
  } finally {
    isSending = false;
  }
  useUncheckedReceipt.setState({ receipt: null });
  showToast(t("Premium is on. Happy foraging!"));
}

/** Tries the kept receipt again, and speaks only if that settles it. */
export function resendReceipt(): void {
  const { receipt } = useUncheckedReceipt.getState();
  if (receipt && !isSending)
    submitReceipt(receipt).catch((error) => toApiError(error).isRetryable || showFailure(error));
}
