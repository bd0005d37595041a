import { z } from "zod";
import { t } from "../i18n";
import type { Endpoints } from "./endpoint";
import { idField, idParams } from "./fields";
import { spotSchema } from "./spots";

export const MAX_PHOTOS = 3;
const MAX_PHOTO_MEGABYTES = 10;
export const MAX_PHOTO_MEGAPIXELS = 50;

/** The longest side that is kept, so there is no use in sending more. */
export const PHOTO_SIDE_PX = 1600;
export const SMALL_PHOTO_SIDE_PX = 400;

export const photoUpload = {
  kind: "photo" as const,
  maxBytes: MAX_PHOTO_MEGABYTES * 1_000_000,
  tooLargeMessage: (): string =>
    t("A photo can be at most {megabytes} MB.", { megabytes: MAX_PHOTO_MEGABYTES }),
};

export const photoQuery = z.object({
  size: z
    .enum(["full", "small"], { error: () => t("A photo's size is full or small.") })
    .default("full"),
});

export type PhotoSize = z.output<typeof photoQuery>["size"];

const photo = {
  path: "/spots/:id/photos/:photoId",
  params: idParams.extend({ photoId: idField }),
} as const;

export const photosApi = {
  uploadPhoto: {
    ...photo,
    method: "put",
    summary: "Add a photo to one's own spot. Sending the same photoId again changes nothing",
    access: "forager",
    upload: photoUpload,
    response: spotSchema,
  },
  getPhoto: {
    ...photo,
    method: "get",
    summary: "One of a spot's photos, or a 304 when If-None-Match holds its ETag",
    access: "guest",
    query: photoQuery,
    download: "image/jpeg",
  },
  deletePhoto: {
    ...photo,
    method: "delete",
    summary: "Remove a photo from one's own spot",
    access: "forager",
    response: spotSchema,
  },
} as const satisfies Endpoints;
