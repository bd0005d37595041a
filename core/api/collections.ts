import { z } from "zod";
import { t } from "../i18n";
import { userText } from "../text";
import type { Endpoints } from "./endpoint";
import {
  callerIdField,
  idField,
  idParams,
  snackTypeField,
  timeField,
  wholeNumberWithin,
} from "./fields";
import { foragerSchema } from "./foragers";
import { pageOf, pageQuery } from "./paging";
import { spotSchema } from "./spots";

export const MAX_COLLECTION_NAME_LENGTH = 40;
export const MAX_COLLECTION_SPOTS = 500;

const collectionSchema = z
  .object({
    id: idField,
    ownerId: idField,
    owner: foragerSchema,
    name: z.string(),
    isPublic: z.boolean(),
    spotIds: z.array(idField).describe("In order. Only the owner gets the unavailable ones"),
    spotCount: z.int().describe("How many of its spots the caller can see"),
    snackTypes: z.array(snackTypeField).describe("The types among those, in order"),
    createdAt: timeField,
  })
  .meta({ id: "Collection" });

export type Collection = z.output<typeof collectionSchema>;

const entrySchema = z.object({
  spotId: idField,
  spot: spotSchema.nullable().describe("Null when the spot is unavailable"),
});

export type CollectionEntry = z.output<typeof entrySchema>;

export const newCollectionSchema = z.object({
  id: callerIdField,
  name: userText(() => t("The name"), 1, MAX_COLLECTION_NAME_LENGTH),
  isPublic: z.boolean({ error: () => t("isPublic must be true or false.") }).optional(),
  firstSpotId: idField.optional(),
});

export type NewCollection = z.output<typeof newCollectionSchema>;

const collectionChangesSchema = newCollectionSchema.omit({ id: true, firstSpotId: true }).partial();
export type CollectionChanges = z.output<typeof collectionChangesSchema>;

const entryParams = idParams.extend({ spotId: idField });
export type EntryRef = z.output<typeof entryParams>;

export const collectionsApi = {
  listCollections: {
    method: "get",
    path: "/collections",
    summary: "One's own collections, newest first",
    access: "forager",
    query: pageQuery,
    response: pageOf(collectionSchema),
  },
  listPublicCollections: {
    method: "get",
    path: "/foragers/:id/collections",
    summary: "A forager's public collections, newest first",
    access: "guest",
    params: idParams,
    query: pageQuery,
    response: pageOf(collectionSchema),
  },
  createCollection: {
    method: "post",
    path: "/collections",
    summary: "Start a collection, private unless it says otherwise",
    access: "forager",
    body: newCollectionSchema,
    response: collectionSchema,
  },
  getCollection: {
    method: "get",
    path: "/collections/:id",
    summary: "A public collection, or one's own",
    access: "guest",
    params: idParams,
    response: collectionSchema,
  },
  updateCollection: {
    method: "patch",
    path: "/collections/:id",
    summary: "Rename one's own collection, or change who sees it",
    access: "forager",
    params: idParams,
    body: collectionChangesSchema,
    response: collectionSchema,
  },
  deleteCollection: {
    method: "delete",
    path: "/collections/:id",
    summary: "Delete one's own collection. Its spots stay on the map",
    access: "forager",
    params: idParams,
  },
  listCollectionSpots: {
    method: "get",
    path: "/collections/:id/spots",
    summary: "A collection's spots, in order",
    access: "guest",
    params: idParams,
    query: pageQuery,
    response: pageOf(entrySchema),
  },
  addCollectionSpot: {
    method: "put",
    path: "/collections/:id/spots/:spotId",
    summary: "Add a spot at the end. Adding it again changes nothing",
    access: "forager",
    params: entryParams,
    response: collectionSchema,
  },
  moveCollectionSpot: {
    method: "patch",
    path: "/collections/:id/spots/:spotId",
    summary: "Move a spot to another place in the order, counted from 0",
    access: "forager",
    params: entryParams,
    body: z.object({
      index: wholeNumberWithin(0, MAX_COLLECTION_SPOTS - 1, () =>
        t("That is no place in a collection."),
      ),
    }),
    response: collectionSchema,
  },
  removeCollectionSpot: {
    method: "delete",
    path: "/collections/:id/spots/:spotId",
    summary: "Take a spot out, available or not",
    access: "forager",
    params: entryParams,
    response: collectionSchema,
  },
} as const satisfies Endpoints;
