import { harvestsApi } from "@/core/api/harvests";
import { photosApi } from "@/core/api/photos";
import { ratingsApi } from "@/core/api/ratings";
import { spotsApi, type Spot } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { ApiError, toApiError } from "../api/apiError";
import type { OutboxItem } from "./outboxItem";
import type { PhotoFiles, Transport } from "./outboxParts";

export interface Receipt {
  earned: number;
  /** The spot as the write left it. */
  spot?: Spot;
}

/** True of a failure that time or a new sign-in can mend. */
export function isWorthWaiting(error: ApiError): boolean {
  return error.isRetryable || error.kind === "not_signed_in";
}

async function withdraw({ kind, body }: OutboxItem, send: Transport): Promise<Receipt> {
  const params = { id: body.id };
  try {
    if (kind === "spot") await send(spotsApi.deleteSpot, { params });
    if (kind === "harvest") await send(harvestsApi.deleteHarvest, { params });
    if (kind === "photo")
      await send(photosApi.deletePhoto, { params: { id: body.spotId, photoId: body.id } });
  } catch (error) {
    // Any refusal means that the server holds nothing of this user's to delete.
    if (isWorthWaiting(toApiError(error))) throw error;
  }
  return { earned: 0 };
}

/** Makes an item's calls, each of which is safe to repeat. */
export async function deliver(
  item: OutboxItem,
  send: Transport,
  photoFiles: PhotoFiles,
): Promise<Receipt> {
  if (item.revision === "discarded") return withdraw(item, send);
  const { kind, body, revision } = item;
  const params = { id: body.id };
  switch (kind) {
    case "spot": {
      const { earned, ...spot } = await send(spotsApi.createSpot, { body });
      return { earned, spot: revision ? await send(spotsApi.updateSpot, { params, body }) : spot };
    }
    case "harvest": {
      const { earned } = await send(harvestsApi.createHarvest, { body });
      if (revision) await send(harvestsApi.updateHarvest, { params, body });
      return { earned };
    }
    case "rating": {
      const { spotId, ...rating } = body;
      const { earned, ...spot } = await send(ratingsApi.rateSpot, {
        params: { id: spotId },
        body: rating,
      });
      return { earned, spot };
    }
    case "photo": {
      const bytes = await photoFiles.read(body.id);
      if (!bytes) throw new ApiError("not_found", t("The photo is no longer on this device."));
      const photo = { params: { id: body.spotId, photoId: body.id }, body: bytes };
      return { earned: 0, spot: await send(photosApi.uploadPhoto, photo) };
    }
  }
}
