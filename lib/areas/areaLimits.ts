import { MAX_TILES_PER_CALL } from "@/core/api/squares";
import { t } from "@/core/i18n";
import { ApiError } from "../api/apiError";

/** A square of 32 km at the latitude of Vienna, or some 400 km of route. */
export const MAX_AREA_TILES = MAX_TILES_PER_CALL;
export const MAX_AREAS = 20;
/** In all areas together. Each is read into memory as the app starts. */
export const MAX_KEPT_SPOTS = 10_000;

/** What a spot with a description of one sentence takes on the device. */
const SPOT_BYTES = 800;

export function areaBytes(area: { spotCount: number; streetBytes: number }): number {
  return area.spotCount * SPOT_BYTES + area.streetBytes;
}

export function deviceFullError(): ApiError {
  return new ApiError("too_large", t("This device has no room left. Free some, and try again."));
}

export function tooManySpotsError(): ApiError {
  return new ApiError(
    "too_large",
    t("This area has more than {max, number} spots. Keep a smaller one.", { max: MAX_KEPT_SPOTS }),
  );
}
