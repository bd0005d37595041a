import { collectionsApi } from "@/core/api/collections";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { getCollection, listCollections, listCollectionSpots } from "./collectionReads";
import {
  addCollectionSpot,
  createCollection,
  deleteCollection,
  moveCollectionSpot,
  removeCollectionSpot,
  updateCollection,
} from "./collectionWrites";

export function collectionsFeature(context: Context): Feature {
  const { db } = context;
  return {
    routes: [
      route(collectionsApi.listCollections, ({ viewerId, query }) =>
        listCollections(db, viewerId, { ownerId: viewerId }, query),
      ),
      route(collectionsApi.listPublicCollections, ({ viewerId, params, query }) =>
        listCollections(db, viewerId, { ownerId: params.id, isPublicOnly: true }, query),
      ),
      route(collectionsApi.createCollection, ({ viewerId, body }) =>
        createCollection(context, viewerId, body),
      ),
      route(collectionsApi.getCollection, ({ viewerId, params }) =>
        getCollection(db, viewerId, params.id),
      ),
      route(collectionsApi.updateCollection, ({ viewerId, params, body }) =>
        updateCollection(context, viewerId, params.id, body),
      ),
      route(collectionsApi.deleteCollection, ({ viewerId, params }) =>
        deleteCollection(context, viewerId, params.id),
      ),
      route(collectionsApi.listCollectionSpots, ({ viewerId, params, query }) =>
        listCollectionSpots(db, viewerId, params.id, query),
      ),
      route(collectionsApi.addCollectionSpot, ({ viewerId, params }) =>
        addCollectionSpot(context, viewerId, params),
      ),
      route(collectionsApi.moveCollectionSpot, ({ viewerId, params, body }) =>
        moveCollectionSpot(context, viewerId, params, body.index),
      ),
      route(collectionsApi.removeCollectionSpot, ({ viewerId, params }) =>
        removeCollectionSpot(context, viewerId, params),
      ),
    ],
  };
}
