import type { DefaultValues } from "react-hook-form";
import { z } from "zod";
import { newSpotSchema, type NewSpot, type Spot } from "@/core/api/spots";
import type { LatLng } from "@/core/geo";
import { newClientId } from "../clientId";
import { queuedPhotoIds } from "../edits/queuedEdits";
import { createStoredState } from "../storage/storedState";

/** Only a photo picked in this form has a `uri`. */
const photoSchema = z.object({ id: z.string(), uri: z.string().optional() });
export type DraftPhoto = z.output<typeof photoSchema>;

export const spotDraftSchema = newSpotSchema.safeExtend({ photos: z.array(photoSchema) });
export type SpotDraft = z.output<typeof spotDraftSchema>;

type Audience = Pick<NewSpot, "visibility" | "groupId">;

const useLastAudience = createStoredState<Audience>({
  name: "lastAudience",
  scope: "account",
  schema: z.object({
    visibility: z.enum(["public", "private", "group"]),
    groupId: z.string().nullish(),
  }),
  initial: { visibility: "public", groupId: null },
});

export function noteAudience({ visibility, groupId }: Audience): void {
  useLastAudience.setState({ visibility, groupId });
}

export function draftAt({ lat, lng }: LatLng): DefaultValues<SpotDraft> {
  return {
    id: newClientId(),
    lat,
    lng,
    snackType: undefined,
    description: "",
    yield: "medium",
    seasonMonths: [],
    ...useLastAudience.getState(),
    plantId: null,
    plantName: "",
    photos: [],
  };
}

export function draftOf(spot: Spot): SpotDraft {
  const photoIds = new Set([...spot.photoIds, ...queuedPhotoIds(spot.id)]);
  return {
    ...newSpotSchema.parse(spot),
    plantName: spot.plantName ?? "",
    photos: [...photoIds].map((id) => ({ id })),
  };
}
