import { expect, test } from "vitest";
import { plantNamed, plantsNamed, searchPlants } from "@/core/plants/plantNames";
import { plantOfSpot } from "@/core/plants/spotPlant";

test.each([
  ["walnut", "juglans"],
  ["WALN", "juglans"],
  ["Juglans reg", "juglans-regia"],
  ["barlauch", "allium-ursinum"],
  ["Baerlauch", "allium-ursinum"],
  ["ail des o", "allium-ursinum"],
  ["Süßkirsche", "prunus-avium"],
  ["Marille", "prunus-armeniaca"],
  ["medronho", "arbutus-unedo"],
  ["blackberries", "rubus-fruticosus"],
  ["Rosmarinus officinalis", "salvia-rosmarinus"],
  ["Citrus × limon", "citrus-limon"],
  ["Malus x zumi", "malus"],
  ["yew", "taxus"],
  ["Vaduz", undefined],
])("a search for %s finds %s first", (text, id) => {
  expect(searchPlants(text)[0]?.id).toBe(id);
});

test.each([
  [" walnuts ", "juglans"],
  ["Echte Walnuss", "juglans-regia"],
  ["Zwetschgen", "prunus-domestica"],
  ["Kastanie", undefined],
  ["Laurel", undefined],
  ["Lime", undefined],
  ["Cherry", undefined],
  ["Walnut by the school", undefined],
])("the whole name %s leaves no doubt of %s", (text, id) => {
  expect(plantNamed(text)?.id).toBe(id);
});

test("a name with two meanings gives both", () => {
  expect(plantsNamed("Kastanie").map(({ id }) => id)).toEqual([
    "castanea-sativa",
    "castanea",
    "aesculus-hippocastanum",
  ]);
});

test.each([
  [{ plantName: "EIBE" }, "taxus"],
  [{ plantName: "Rosskastanie" }, "aesculus-hippocastanum"],
  [{ plantName: "Ross-Kastanie" }, "aesculus-hippocastanum"],
  [{ plantName: "conkers" }, "aesculus-hippocastanum"],
  [{ plantName: "lily-of-the-valley" }, "convallaria-majalis"],
  [{ plantName: "Taxus cuspidata" }, "taxus"],
  [{ plantName: "Hemlock", plantId: "daucus-carota" }, "conium-maculatum"],
  [{ plantName: "Ground ivy" }, undefined],
  [{ plantName: "Sea buckthorn" }, undefined],
  [{ plantName: "Apple by the yew" }, undefined],
  [{ plantName: "Kastanie" }, undefined],
  [{ plantName: "Boskoop", plantId: "malus" }, "malus"],
])("a spot with %o shows the advice for %s", (spot, id) => {
  expect(plantOfSpot(spot)?.id).toBe(id);
});
