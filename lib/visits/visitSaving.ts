import dayjs from "dayjs";
import type { Spot } from "@/core/api/spots";
import { visitsApi, type Visit } from "@/core/api/visits";
import { spotTitle } from "@/core/snacks";
import type { VisitState } from "@/core/visits";
import { sendWrite } from "../api/writes";
import { newClientId } from "../clientId";
import { savedMessage } from "../edits/editMessages";
import { deleteEverywhere, submit } from "../edits/editSending";
import type { VisitEdit } from "../edits/visitEdit";
import { showToast } from "../feedback/toast";
import { noteWrittenSpot } from "../spots/knownSpots";

export function newVisit(
  spot: { id: string; title: string | null },
  state: VisitState,
  { id = newClientId(), seenAt = new Date() }: { id?: string; seenAt?: Date } = {},
): VisitEdit {
  const body = {
    id,
    spotId: spot.id,
    state,
    seenAt: dayjs(seenAt).format("YYYY-MM-DDTHH:mm:ss.SSSZ"),
  };
  return { kind: "visit", body, spotTitle: spot.title };
}

export function takeVisitBack({ id, spotId }: Pick<Visit, "id" | "spotId">): Promise<void> {
  const params = { id: spotId, visitId: id };
  return deleteEverywhere(id, () =>
    sendWrite(visitsApi.deleteVisit, { params }).then(noteWrittenSpot),
  );
}

export async function addVisitPhoto(spot: Spot, visitId: string, uri: string): Promise<void> {
  const body = { id: newClientId(), spotId: spot.id, visitId };
  const receipt = await submit({
    writes: [{ kind: "visitPhoto", body, spotTitle: spotTitle(spot) }],
    photoUris: { [body.id]: uri },
  });
  showToast(savedMessage("visitPhoto", receipt, false));
}

export function removeVisitPhoto({ id, spotId }: Visit, photoId: string): Promise<void> {
  const params = { id: spotId, visitId: id };
  return deleteEverywhere(photoId, () => sendWrite(visitsApi.deleteVisitPhoto, { params }));
}
