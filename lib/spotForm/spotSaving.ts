import { photosApi } from "@/core/api/photos";
import { spotsApi, type NewSpot } from "@/core/api/spots";
import { spotTitle } from "@/core/snacks";
import { callApi } from "../api/client";
import { refreshAfterWrite } from "../api/queryCache";
import { addToCache, showWrittenSpot } from "../offline/spotCache";
import type { Receipt } from "../outbox/delivery";
import type { Submission } from "../outbox/Outbox";
import { isQueued, queuedPhotoIds } from "../outbox/outboxState";
import { discardItem, submit } from "../outbox/outboxStore";
import type { DraftPhoto, SpotDraft } from "./spotDraft";

function photoSubmission(spot: NewSpot, photos: DraftPhoto[]): Submission {
  const picked = photos.flatMap(({ id, uri }) => (uri ? [[id, uri]] : []));
  return {
    writes: picked.map(([id]) => ({
      kind: "photo",
      body: { id, spotId: spot.id },
      spotTitle: spotTitle(spot),
    })),
    photoUris: Object.fromEntries(picked),
  };
}

async function removeDroppedPhotos(
  { id, photos }: SpotDraft,
  before: SpotDraft | undefined,
): Promise<void> {
  const earlierIds = new Set([
    ...(before?.photos ?? []).map((photo) => photo.id),
    ...queuedPhotoIds(id),
  ]);
  for (const photoId of earlierIds) {
    if (photos.some((photo) => photo.id === photoId)) continue;
    if (isQueued(photoId)) await discardItem(photoId);
    else await callApi(photosApi.deletePhoto, { params: { id, photoId } });
  }
}

/** A new or queued spot goes through the outbox, as do all photos. A synced one needs a connection. */
export async function saveSpot(
  draft: SpotDraft,
  before: SpotDraft | undefined,
  waitMs: number,
): Promise<Receipt | null> {
  const { photos, ...fields } = draft;
  const body = { ...fields, groupId: fields.visibility === "group" ? fields.groupId : null };
  const newPhotos = photoSubmission(body, photos);
  await removeDroppedPhotos(draft, before);
  if (!before || isQueued(body.id)) {
    return submit({ ...newPhotos, writes: [{ kind: "spot", body }, ...newPhotos.writes] }, waitMs);
  }

  const spot = await callApi(spotsApi.updateSpot, { params: { id: body.id }, body });
  showWrittenSpot(spot);
  addToCache([spot]);
  void refreshAfterWrite();
  if (newPhotos.writes.length > 0) await submit(newPhotos, 0);
  return { earned: 0, spot };
}
