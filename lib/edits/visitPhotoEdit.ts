import { z } from "zod";
import { visitsApi } from "@/core/api/visits";
import { t } from "@/core/i18n";
import type { EditKind } from "./editKind";
import { photoEdit, queuedPhotoBytes } from "./photoEdit";

const schema = z.object({
  kind: z.literal("visitPhoto"),
  body: z.object({ id: z.string(), spotId: z.string(), visitId: z.string() }),
  spotTitle: z.string().nullable(),
});

export const visitPhotoEdit: EditKind<z.output<typeof schema>> = {
  schema,
  endpoint: visitsApi.uploadVisitPhoto,
  isPhoto: true,
  needs: ({ body }) => body.visitId,

  send: async ({ body: { id, spotId, visitId } }, call, photoFiles) => ({
    spot: await call(visitsApi.uploadVisitPhoto, {
      params: { id: spotId, visitId, photoId: id },
      body: await queuedPhotoBytes(photoFiles, id),
    }),
  }),
  withdraw: ({ body: { spotId, visitId } }, call) =>
    call(visitsApi.deleteVisitPhoto, { params: { id: spotId, visitId } }),

  describe: ({ spotTitle }) => ({
    title: t("Photo"),
    detail: t("Of your visit to the {spotTitle} spot", { spotTitle }),
  }),
  words: photoEdit.words,
};
