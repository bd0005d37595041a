import type { ImportSkipReason, PreviewSpot } from "@/core/api/imports";
import { t } from "@/core/i18n";
import { plantOfSpot } from "@/core/plants/spotPlant";
import { spotTitle } from "@/core/snacks";
import type { MarkedSpot } from "../map/markers";

export interface PlantCount {
  title: string;
  count: number;
  example: MarkedSpot;
}

export function markersOf(spots: PreviewSpot[]): MarkedSpot[] {
  return spots.map((spot, place) => {
    const plant = plantOfSpot(spot);
    return { ...spot, id: String(place), plantId: plant?.id, isPoisonous: plant?.isPoisonous };
  });
}

/** The commonest first. */
export function plantCounts(markers: MarkedSpot[]): PlantCount[] {
  const counts = new Map<string, PlantCount>();
  for (const example of markers) {
    const title = spotTitle({ plantId: example.plantId, snackType: example.snackType });
    counts.set(title, { title, example, count: (counts.get(title)?.count ?? 0) + 1 });
  }
  return [...counts.values()].sort((a, b) => b.count - a.count);
}

export const SKIP_WORDS: Record<ImportSkipReason, (count: number) => string> = {
  no_position: (count) =>
    t("{count, plural, one {# row has} other {# rows have}} no position.", { count }),
  no_point: (count) =>
    t(
      "{count, plural, one {# line or area is not a point.} other {# lines or areas are not points.}}",
      { count },
    ),
  misaligned: (count) =>
    t("{count, plural, one {# row has} other {# rows have}} more cells than the header.", {
      count,
    }),
  gone: (count) =>
    t("{count, plural, one {# plant is} other {# plants are}} marked as felled or dead.", {
      count,
    }),
  left_out: (count) => t("You left out {count, plural, one {# row} other {# rows}}.", { count }),
  already_there: (count) =>
    t("{count, plural, one {# spot is} other {# spots are}} already on your map.", { count }),
  over_quota: (count) =>
    t(
      "{count, plural, one {# spot is} other {# spots are}} more than one day allows. Import the file again tomorrow for the rest.",
      { count },
    ),
};
