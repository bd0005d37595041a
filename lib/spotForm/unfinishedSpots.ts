import type { DefaultValues } from "react-hook-form";
import { z } from "zod";
import type { LatLng } from "@/core/geo";
import { newClientId } from "../clientId";
import { storedSpotSchema } from "../edits/spotEdit";
import { onAccountChange } from "../session/sessionStore";
import { useShownSpots } from "../spots/shownSpots";
import { deviceLocks } from "../storage/deviceLocks";
import { photoFilesOf } from "../storage/photoFiles";
import { createStoredState } from "../storage/storedState";
import type { SpotDraft } from "./spotDraft";

const unfinishedSchema = z.object({
  /** Where its form was opened. That is in the form's address, and so names it across a reload. */
  origin: z.object({ lat: z.number(), lng: z.number() }),
  fields: storedSpotSchema.partial({ snackType: true }),
  photoIds: z.array(z.string()),
});

type UnfinishedSpot = z.output<typeof unfinishedSchema>;

/** What was typed into Add Spot, until it is saved or discarded. */
const useUnfinishedSpots = createStoredState({
  name: "unfinishedSpots",
  scope: "account",
  schema: z.object({ spots: z.array(unfinishedSchema) }),
  initial: { spots: [] },
});

// One folder for all, since a guest's form goes on under the account that signs in to save it.
const photoFiles = photoFilesOf("drafts", null);

function nameOf({ lat, lng }: LatLng): string {
  return `spotForm.${lat},${lng}`;
}

export function unfinishedAt(origin: LatLng): UnfinishedSpot | undefined {
  return useUnfinishedSpots.getState().spots.find((spot) => nameOf(spot.origin) === nameOf(origin));
}

function removePhotos(ids: string[]): void {
  void Promise.allSettled(ids.map((id) => photoFiles.remove(id)));
}

function replaceAt(origin: LatLng, replacement: UnfinishedSpot[]): void {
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

export function keepUnfinished({ lat, lng }: LatLng, { photos, ...fields }: SpotDraft): void {
  const origin = { lat, lng };
  const added = photos.filter(({ id }) => !unfinishedAt(origin)?.photoIds.includes(id));
  void Promise.allSettled(added.map(({ id, uri }) => uri && keepPhoto(id, uri)));
  replaceAt(origin, [{ origin, fields, photoIds: photos.map(({ id }) => id) }]);
}

export function forgetUnfinished(origin: LatLng): void {
  if (unfinishedAt(origin)) replaceAt(origin, []);
}

/** It gets a new id, since the server would take no notice of one that another tab has saved. */
export async function restoredDraft({
  fields,
  photoIds,
}: UnfinishedSpot): Promise<DefaultValues<SpotDraft>> {
  const photos = await Promise.all(
    photoIds.map(async (id) =>
      (await photoFiles.read(id).catch(() => null))
        ? [{ id, uri: await photoFiles.uriOf(id) }]
        : [],
    ),
  );
  return { ...fields, id: newClientId(), photos: photos.flat() };
}

/** Tells every tab that the form for this place is open. Returns a release. */
export function claimFormAt(origin: LatLng): () => void {
  const claimed = deviceLocks.claim(nameOf(origin));
  return () => void claimed.then((release) => release());
}

/** Where a form was being filled when the app, its tab or the sign-in ended. */
export async function interruptedOrigin(): Promise<LatLng | undefined> {
  const open = await deviceLocks.claimedNames();
  for (const { origin, fields } of useUnfinishedSpots.getState().spots) {
    if (useShownSpots.getState().byId.has(fields.id)) forgetUnfinished(origin);
    else if (!open.includes(nameOf(origin))) return origin;
  }
}

let spotsBefore: UnfinishedSpot[] = [];
useUnfinishedSpots.subscribe((_, before) => (spotsBefore = before.spots));
onAccountChange((_, { end }) => {
  if (end === "account deleted") removePhotos(spotsBefore.flatMap(({ photoIds }) => photoIds));
});
