import { bboxAround, distanceM, type LatLng } from "@/core/geo";
import { t } from "@/core/i18n";
import { leastBy } from "@/core/lists";
import type { Region } from "../../routing/Region";
import { regionPlaces } from "./regionPlaces";
import { worldTownAt } from "./worldTowns";

const BESIDE_STREET_M = 75;
const IN_LOCALITY_M = 1_000;

/** The town of the nearest named place, so that a street has the same one here as in search. */
function localityAt(regions: readonly Region[], position: LatLng): string | null | undefined {
  const places = regionPlaces(regions).flatMap((each) => each.around(position, IN_LOCALITY_M));
  const nearest = leastBy(places, (place) => distanceM(position, place));
  return nearest?.kind === "town" ? nearest.name : nearest?.surroundings.area;
}

function regionsAround(regions: readonly Region[], position: LatLng): Region[] {
  const [west, south, east, north] = bboxAround(position, BESIDE_STREET_M);
  return regions.filter(
    ({ bbox }) => bbox[0] <= east && bbox[1] <= north && bbox[2] >= west && bbox[3] >= south,
  );
}

/** "Kiln Lane, Vaduz" in a prepared region, else "Vaduz" or "Near Vaduz". Null in the wilds. */
export function namePlace(allRegions: readonly Region[], position: LatLng): string | null {
  const regions = regionsAround(allRegions, position);
  const street = regions.map((region) => region.nameAt(position, BESIDE_STREET_M)).find(Boolean);
  const locality = localityAt(regions, position);
  const town = locality ? { name: locality, isInside: true } : worldTownAt(position);
  if (!town) return street ?? null;
  if (street) return `${street}, ${town.name}`;
  return town.isInside ? town.name : t("Near {name}", { name: town.name });
}
