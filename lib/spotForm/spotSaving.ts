import { photosApi } from "@/core/api/photos";
import { spotsApi, type NewSpot } from "@/core/api/spots";
import { spotTitle } from "@/core/snacks";
import { sendWrite } from "../api/writes";
import { changedFieldsOf } from "../edits/changedFields";
import type { Receipt } from "../edits/editKind";
import { deleteEverywhere, submit, type EditSubmission } from "../edits/editSending";
import { fieldsOf } from "../outbox/outboxItem";
import { noteWrittenSpot } from "../spots/knownSpots";
import type { SpotDraft } from "./spotDraft";

/** Fields that mean something only together. */
const FIELD_SETS: (keyof NewSpot)[][] = [
  ["lat", "lng"],
  ["visibility", "groupId"],
  ["snackType", "plantId", "plantName"],
];

function bodyOf({ photos, ...fields }: SpotDraft): NewSpot {
  return { ...fields, groupId: fields.visibility === "group" ? fields.groupId : null };
}

function newPhotosOf(draft: SpotDraft): EditSubmission {
  const picked = draft.photos.flatMap(({ id, uri }) => (uri ? [[id, uri]] : []));
  return {
    writes: picked.map(([id]) => ({
      kind: "photo",
      body: { id, spotId: draft.id },
      spotTitle: spotTitle(draft),
    })),
    photoUris: Object.fromEntries(picked),
  };
}

/** Sends only what the form changed, since the spot may have been changed elsewhere meanwhile. */
function editOf(draft: SpotDraft, before: SpotDraft): Partial<EditSubmission> {
  const { id } = draft;
  const body = bodyOf(draft);
  const changedFields = changedSpotFields(draft, before);
  const keptIds = draft.photos.map((photo) => photo.id);
  const discardedIds = before.photos
    .map((photo) => photo.id)
    .filter((photoId) => !keptIds.includes(photoId));

  async function ifSynced(): Promise<Receipt> {
    const spot = await sendWrite(spotsApi.updateSpot, {
      params: { id },
      body: fieldsOf(body, changedFields),
    });
    noteWrittenSpot(spot);
    // Only now, so that a failed edit erases no photo.
    for (const photoId of discardedIds) {
      await deleteEverywhere(photoId, () =>
        sendWrite(photosApi.deletePhoto, { params: { id, photoId } }).then(noteWrittenSpot),
      );
    }
    const newPhotos = newPhotosOf(draft);
    if (newPhotos.writes.length > 0) await submit(newPhotos, 0);
    return { spot };
  }
  return { changedFields, discardedIds, ifSynced };
}

export function changedSpotFields(draft: SpotDraft, before: SpotDraft): string[] {
  return changedFieldsOf(bodyOf(draft), bodyOf(before), FIELD_SETS);
}

/** A new or queued spot goes through the outbox, as do all photos. A synced one needs a connection. */
export function saveSpot(
  draft: SpotDraft,
  before: SpotDraft | undefined,
  waitMs: number,
): Promise<Receipt | null> {
  const { writes, photoUris } = newPhotosOf(draft);
  return submit(
    {
      writes: [{ kind: "spot", body: bodyOf(draft) }, ...writes],
      photoUris,
      ...(before && editOf(draft, before)),
    },
    waitMs,
  );
}
