import { expect, test } from "vitest";
import type { Place } from "@/core/api/places";
import type { FoundPlant } from "@/core/api/plants";
import { orderResults } from "@/lib/map/searchResults";

test.each([
  ["walnut", "Walnut", "juglans", true, "plant"],
  ["walnut", "Walnut", "juglans", false, "place"],
  ["wild garlic", "Wildgarten", "allium-ursinum", false, "plant"],
  ["Roma", "Rome", "punica-granatum", false, "place"],
  ["lin", "Linz", "tilia", false, "place"],
])(
  "for %s, beside the place %s, %s (nearby: %s) leaves a %s first",
  (text, name, id, growsNearby, first) => {
    const found = { place: { name } as Place, plant: { id, growsNearby } as FoundPlant };
    const results = orderResults(text, [found.place], [found.plant]);
    expect(results).toHaveLength(2);
    expect(results[0]).toBe(found[first]);
  },
);
