import { commentsApi } from "@/core/api/comments";
import { reviewApi } from "@/core/api/review";
import { PIN_REVERSAL_MS } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { deleteOwnSpot } from "@/lib/edits/editDeletion";
import { holdEdit } from "@/lib/edits/editSending";
import { askToDelete } from "@/lib/feedback/confirmation";
import { showFailure } from "@/lib/feedback/failures";
import { showToast } from "@/lib/feedback/toast";
import { forgetSpot } from "@/lib/spots/spotForgetting";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { useApiWrite } from "../use-api-write";
import { useAccountId } from "../use-user";

function whatIsLost(spot: ShownSpot): string {
  if (spot.isWaiting) return t("It has not synced yet, and will be removed from this device.");
  const isRecent = !spot.credit && Date.now() - Date.parse(spot.createdAt) < PIN_REVERSAL_MS;
  return isRecent
    ? t(
        "Its photos, ratings and comments go with it, as do the Snackberries it earned. This can't be undone.",
      )
    : t("Its photos, ratings and comments go with it. This can't be undone.");
}

export function confirmSpotDeletion(spot: ShownSpot): Promise<boolean> {
  return askToDelete(t("Delete this spot?"), whatIsLost(spot));
}

/** Asks, then deletes a spot: as its author, or else as an admin. */
export function useDeleteSpot(spot: ShownSpot, onDeleted?: () => void): () => Promise<void> {
  const isAuthor = useAccountId() === spot.authorId;
  const finish = (): void => {
    onDeleted?.();
    forgetSpot(spot.id);
    showToast(t("Spot deleted."));
  };
  const removal = useApiWrite(reviewApi.removeSpot, { onSuccess: finish });
  return async () => {
    const release = holdEdit(spot.id);
    if (await confirmSpotDeletion(spot)) {
      if (isAuthor) await deleteOwnSpot(spot.id).then(finish, showFailure);
      else removal.send({ params: { id: spot.id } });
    }
    release();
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
    if (await askToDelete(t("Delete this comment?"), t("This can't be undone.")))
      write.send({ params: { id } });
  };
}

/** Asks, then deletes a visit as an admin. */
export function useDeleteVisit(id: string): () => Promise<void> {
  const write = useApiWrite(reviewApi.removeVisit, {
    onSuccess: () => showToast(t("Visit deleted.")),
  });
  return async () => {
    if (await askToDelete(t("Delete this visit?"), t("This can't be undone.")))
      write.send({ params: { id } });
  };
}
