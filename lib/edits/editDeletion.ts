import { spotsApi } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { ApiError } from "../api/apiError";
import { sendWrite } from "../api/writes";
import { forgetSpot } from "../spots/spotForgetting";
import type { Transport } from "./editKind";
import { kindOf, type Edit } from "./editKinds";
import { deleteEverywhere } from "./editSending";

export async function deleteOwnSpot(id: string): Promise<void> {
  await deleteEverywhere(id, () => sendWrite(spotsApi.deleteSpot, { params: { id } }));
  forgetSpot(id);
}

/** An edit that has synced since the user saw it in the Outbox is taken back from the server. */
export function discardEdit(edit: Edit): Promise<void> {
  if (edit.kind === "spot") return deleteOwnSpot(edit.body.id);
  return deleteEverywhere(edit.body.id, async () => {
    const { withdraw } = kindOf(edit);
    if (!withdraw) throw new ApiError("conflict", t("That has synced already."));
    await withdraw(edit, sendWrite as Transport);
  });
}
