import { z } from "zod";
import { photosApi } from "@/core/api/photos";
import { t } from "@/core/i18n";
import { ApiError } from "../api/apiError";
import type { PhotoFiles } from "../storage/photoFilesTypes";
import type { EditKind } from "./editKind";

const schema = z.object({
  kind: z.literal("photo"),
  body: z.object({ id: z.string(), spotId: z.string() }),
  spotTitle: z.string().nullable(),
});

export async function queuedPhotoBytes(photoFiles: PhotoFiles, id: string): Promise<Uint8Array> {
  const bytes = await photoFiles.read(id);
  if (!bytes) throw new ApiError("not_found", t("The photo is no longer on this device."));
  return bytes;
}

export const photoEdit: EditKind<z.output<typeof schema>> = {
  schema,
  endpoint: photosApi.uploadPhoto,
  isPhoto: true,
  needs: ({ body }) => body.spotId,

  send: async ({ body: { id, spotId } }, call, photoFiles) => ({
    spot: await call(photosApi.uploadPhoto, {
      params: { id: spotId, photoId: id },
      body: await queuedPhotoBytes(photoFiles, id),
    }),
  }),
  withdraw: ({ body: { id, spotId } }, call) =>
    call(photosApi.deletePhoto, { params: { id: spotId, photoId: id } }),

  overlay: ({ body, revision }, spot) =>
    spot && revision === "discarded"
      ? { ...spot, photoIds: spot.photoIds.filter((id) => id !== body.id) }
      : spot,
  describe: ({ spotTitle }) => ({
    title: t("Photo"),
    detail: t("For the {spotTitle} spot", { spotTitle }),
  }),
  words: {
    saved: () => t("Photo saved"),
    waiting: () => t("Photo saved on this device, waiting to sync"),
    synced: (count) => t("{count, plural, =1 {Photo synced} other {# photos synced}}", { count }),
    discard: () => t("Discard this photo"),
    askToDiscard: () => t("Discard this photo?"),
  },
};
