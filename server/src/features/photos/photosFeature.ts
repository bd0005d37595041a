import { photosApi } from "@/core/api/photos";
import { SECOND_MS } from "@/core/time";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { deletePhoto, isPhotoInSight, uploadPhoto } from "./photoQueries";
import { servePhoto } from "./photoServing";
import { addMissingSmallCopies } from "./photoStorage";

export function photosFeature(context: Context): Feature {
  return {
    routes: [
      route(photosApi.uploadPhoto, ({ viewerId, params, body }) =>
        uploadPhoto(context, viewerId, params, body),
      ),
      route(photosApi.getPhoto, (call) =>
        servePhoto(context.db, isPhotoInSight(call.viewer, call.params), call),
      ),
      route(photosApi.deletePhoto, ({ viewerId, params }) =>
        deletePhoto(context, viewerId, params),
      ),
    ],
    jobs: [
      { name: "small photos", everyMs: 20 * SECOND_MS, run: () => addMissingSmallCopies(context) },
    ],
  };
}
