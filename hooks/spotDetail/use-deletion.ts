import { commentsApi } from "@/core/api/comments";
import { reviewApi } from "@/core/api/review";
import { PIN_REVERSAL_MS, spotsApi } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { askToConfirm } from "@/lib/feedback/confirmation";
import { showToast } from "@/lib/feedback/toast";
import type { ShownSpot } from "@/lib/offline/shownSpots";
import { forgetSpot } from "@/lib/offline/spotForgetting";
import { discardItem } from "@/lib/outbox/outboxStore";
import { useApiWrite } from "../use-api-write";
import { useAccountId } from "../use-user";

function confirmDeletion(thing: string, message: string): Promise<boolean> {
  return askToConfirm({
    title: thing === "spot" ? t("Delete this spot?") : t("Delete this comment?"),
    message,
    confirmLabel: t("Delete"),
    isDestructive: true,
  });
}

function whatIsLost(spot: ShownSpot): string {
  if (spot.isWaiting) return t("It has not synced yet, and will be removed from this device.");
  const isRecent = !spot.credit && Date.now() - Date.parse(spot.createdAt) < PIN_REVERSAL_MS;
  const earnings = isRecent ? t(", as do the Snackberries it earned") : "";
  return t("Its photos, ratings and comments go with it{earnings}. This can't be undone.", {
    earnings,
  });
}

/** Asks, then deletes a spot: as its author, or else as an admin. */
export function useDeleteSpot(spot: ShownSpot, onDeleted?: () => void): () => Promise<void> {
  const isAuthor = useAccountId() === spot.authorId;
  const finish = (): void => {
    onDeleted?.();
    forgetSpot(spot.id);
    showToast(t("Spot deleted."));
  };
  const write = useApiWrite(isAuthor ? spotsApi.deleteSpot : reviewApi.removeSpot, {
    onSuccess: finish,
  });
  return async () => {
    if (!(await confirmDeletion("spot", whatIsLost(spot)))) return;
    if (spot.isWaiting) await discardItem(spot.id).then(finish);
    else write.send({ params: { id: spot.id } });
  };
}

/** Asks, then deletes a comment. */
export function useDeleteComment(
  id: string,
  { asAdmin }: { asAdmin: boolean },
): () => Promise<void> {
  const write = useApiWrite(asAdmin ? reviewApi.removeComment : commentsApi.deleteComment, {
    onSuccess: () => showToast(t("Comment deleted.")),
  });
  return async () => {
    if (await confirmDeletion("comment", t("This can't be undone.")))
      write.send({ params: { id } });
  };
}
