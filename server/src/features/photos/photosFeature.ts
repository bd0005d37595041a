import { photosApi } from "@/core/api/photos";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { deletePhoto, getPhoto, uploadPhoto } from "./photoQueries";

export function photosFeature(context: Context): Feature {
  return {
    routes: [
      route(photosApi.uploadPhoto, ({ viewerId, params, body }) =>
        uploadPhoto(context, viewerId, params, body),
      ),
      route(photosApi.getPhoto, ({ viewer, params }) => getPhoto(context, viewer, params)),
      route(photosApi.deletePhoto, ({ viewerId, params }) =>
        deletePhoto(context, viewerId, params),
      ),
    ],
  };
}
