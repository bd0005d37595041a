import { formatCoordinates } from "@/core/geo";
import { t } from "@/core/i18n";
import { markedIfPoisonous, snackLabel, spotTitle } from "@/core/snacks";
import { SERVER_URL } from "../api/serverUrl";
import type { ShownSpot } from "../spots/spotShapes";

/** What sharing a spot sends, or null when nobody else could open it. */
export function spotMessage(spot: ShownSpot): string | null {
  if (spot.visibility === "private" || spot.status === "hidden" || spot.isWaiting) return null;
  const link = `${SERVER_URL}/s/${spot.id}`;
  // A message can be forwarded beyond the group.
  if (spot.visibility === "group") return link;
  const type = snackLabel(spot.snackType);
  const title = spotTitle(spot);
  const name = markedIfPoisonous(title === type ? type : `${title} (${type})`, spot);
  return t("{name} at {coordinates}\n{link}", { name, coordinates: formatCoordinates(spot), link });
}
