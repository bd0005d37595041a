import type { DefaultValues } from "react-hook-form";
import { z } from "zod";
import type { LatLng } from "@/core/geo";
import { newClientId } from "../clientId";
import { storedSpotSchema } from "../edits/spotEdit";
import { fieldsOf } from "../outbox/outboxItem";
import { onAccountChange } from "../session/sessionStore";
import { useShownSpots } from "../spots/shownSpots";
import { deviceLocks } from "../storage/deviceLocks";
import { photoFilesOf } from "../storage/photoFiles";
import { createStoredState } from "../storage/storedState";
import type { DraftPhoto, SpotDraft } from "./spotDraft";
import { changedSpotFields } from "./spotSaving";

const unfinishedSchema = z.object({
  origin: z.union([
    storedSpotSchema.extend({ photos: z.array(z.object({ id: z.string() })) }),
    z.object({ lat: z.number(), lng: z.number() }),
  ]),
  fields: storedSpotSchema.partial({ snackType: true }),
  photoIds: z.array(z.string()),
});

type UnfinishedSpot = z.output<typeof unfinishedSchema>;

/**
 * What a form was opened on: a spot as it was then, or the place for a new one. The spot's id or
 * the place is in the form's address, and so names it across a reload.
 */
export type FormOrigin = UnfinishedSpot["origin"];

/** What was typed into Add Spot or Edit Spot, until it is saved or discarded. */
const useUnfinishedSpots = createStoredState({
  name: "unfinishedSpots",
  scope: "account",
  schema: z.object({ spots: z.array(unfinishedSchema) }),
  initial: { spots: [] },
});

// One folder for all, since a guest's form goes on under the account that signs in to save it.
const photoFiles = photoFilesOf("drafts", null);

function nameOf(origin: FormOrigin): string {
  return `spotForm.${"id" in origin ? origin.id : `${origin.lat},${origin.lng}`}`;
}

export function unfinishedAt(origin: FormOrigin): UnfinishedSpot | undefined {
  return useUnfinishedSpots.getState().spots.find((spot) => nameOf(spot.origin) === nameOf(origin));
}

function removePhotos(ids: string[]): void {
  void Promise.allSettled(ids.map((id) => photoFiles.remove(id)));
}

function replaceAt(origin: FormOrigin, replacement: UnfinishedSpot[]): void {
  removePhotos(
    unfinishedAt(origin)?.photoIds.filter((id) => !replacement[0]?.photoIds.includes(id)) ?? [],
  );
  useUnfinishedSpots.setState(({ spots }) => ({
    spots: [...spots.filter((spot) => nameOf(spot.origin) !== nameOf(origin)), ...replacement],
  }));
}

async function keepPhoto(id: string, uri: string): Promise<void> {
  if (!(await photoFiles.read(id))) await photoFiles.keep(id, uri);
}

let photoWrites = Promise.resolve();

/** Resolves once the device holds the photos of every form, or has refused them. */
export function formPhotosStored(): Promise<void> {
  return photoWrites;
}

export function keepUnfinished(origin: FormOrigin, { photos, ...fields }: SpotDraft): void {
  const added = photos.filter(({ id }) => !unfinishedAt(origin)?.photoIds.includes(id));
  for (const { id, uri } of added)
    if (uri) photoWrites = photoWrites.then(() => keepPhoto(id, uri)).catch(() => {});
  replaceAt(origin, [{ origin, fields, photoIds: photos.map(({ id }) => id) }]);
}

export function forgetUnfinished(origin: FormOrigin): void {
  if (unfinishedAt(origin)) replaceAt(origin, []);
}

async function keptPhotos(ids: string[]): Promise<DraftPhoto[]> {
  const photos = await Promise.all(
    ids.map(async (id) =>
      (await photoFiles.read(id).catch(() => null))
        ? [{ id, uri: await photoFiles.uriOf(id) }]
        : [],
    ),
  );
  return photos.flat();
}

/** It gets a new id, since the server would take no notice of one that another tab has saved. */
export async function restoredDraft({
  fields,
  photoIds,
}: UnfinishedSpot): Promise<DefaultValues<SpotDraft>> {
  return { ...fields, id: newClientId(), photos: await keptPhotos(photoIds) };
}

/** Lays only what was changed over the spot, which may itself have changed since. */
export async function restoredEdit(spot: SpotDraft): Promise<SpotDraft> {
  const unfinished = unfinishedAt(spot);
  if (!unfinished || !("id" in unfinished.origin)) return spot;
  const { origin, fields, photoIds } = unfinished;
  const removed = origin.photos.filter(({ id }) => !photoIds.includes(id));
  const left = spot.photos.filter((photo) => removed.every(({ id }) => id !== photo.id));
  return {
    ...spot,
    ...fieldsOf(fields, changedSpotFields({ ...origin, ...fields }, origin)),
    photos: [...left, ...(await keptPhotos(photoIds))],
  };
}

/** Tells every tab that the form for this place is open. Returns a release. */
export function claimFormAt(origin: LatLng): () => void {
  const claimed = deviceLocks.claim(nameOf(origin));
  return () => void claimed.then((release) => release());
}

/** Where a new spot was being added when the app, its tab or the sign-in ended. */
export async function interruptedOrigin(): Promise<LatLng | undefined> {
  const open = await deviceLocks.claimedNames();
  for (const { origin, fields } of useUnfinishedSpots.getState().spots) {
    if ("id" in origin) continue;
    if (useShownSpots.getState().byId.has(fields.id)) forgetUnfinished(origin);
    else if (!open.includes(nameOf(origin))) return origin;
  }
}

let spotsBefore: UnfinishedSpot[] = [];
useUnfinishedSpots.subscribe((_, before) => (spotsBefore = before.spots));
onAccountChange((_, { end }) => {
  if (end === "account deleted") removePhotos(spotsBefore.flatMap(({ photoIds }) => photoIds));
});
