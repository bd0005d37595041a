import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { foldText } from "@/core/foldText";
import { genusIdOf, lookAlikesOf, plantById, plantIdsUnder, PLANTS } from "@/core/plants/catalogue";
import { CAUTIONS } from "@/core/plants/cautions";
import { plantNamed, plantOfBotanicalName } from "@/core/plants/plantNames";
import { PLANT_PARTS } from "@/core/plants/plantParts";
import { namesPoisonousPlant } from "@/core/plants/spotPlant";
import { sampleFileOrSkip } from "@/test/support/sampleFiles";

const plantOf = (botanical: string) => plantOfBotanicalName(foldText(botanical).split(" "));
const idsOf = (plants: { id: string }[]) => plants.map(({ id }) => id);
const records = sampleFileOrSkip("plants/recorded-plants.csv");

test.skipIf(!records)("it knows at least 85% of what foragers record", () => {
  const rows = readFileSync(records!, "utf8").trim().split("\n").slice(1);
  let [known, all] = [0, 0];
  for (const [name, count] of rows.map((row) => row.split(","))) {
    all += Number(count);
    if (plantOf(name)) known += Number(count);
  }
  console.info(`${PLANTS.length} plants know ${known} of ${all} records.`);
  expect(known / all).toBeGreaterThanOrEqual(0.85);
});

test("every botanical name leads to its own plant, and makes a slug", () => {
  for (const plant of PLANTS) {
    expect(plant.id).toMatch(/^[a-z]+(-[a-z]+)*$/);
    for (const name of [plant.botanicalName, ...plant.botanicalSynonyms])
      expect(plantOf(name)?.id, name).toBe(plant.id);
  }
  expect(new Set(idsOf([...PLANTS])).size).toBe(PLANTS.length);
});

test("an edible plant gives its parts and poisonous look-alikes, and a poisonous one its harm", () => {
  for (const { id, isPoisonous, parts, cautions, lookAlikeIds, inInventories } of PLANTS) {
    expect(parts.length === 0, id).toBe(isPoisonous);
    if (isPoisonous) expect([cautions.length > 0, inInventories], id).toEqual([true, undefined]);
    for (const other of lookAlikeIds) expect(plantById(other)?.isPoisonous, other).toBe(true);
  }
  expect(idsOf(lookAlikesOf(plantById("allium-ursinum")!))).toContain("colchicum");
  expect(idsOf(lookAlikesOf(plantById("colchicum")!))).toContain("allium-ursinum");
});

test.each([
  ["Wild parsnip", "oenanthe"],
  ["Wiesenkerbel", "conium-maculatum"],
  ["Consoude", "digitalis"],
  ["Gelber Enzian", "veratrum"],
  ["Stockschwämmchen", "galerina"],
  ["Russula virescens", "amanita-phalloides"],
  ["Puffballs", "amanita-phalloides"],
])("%s warns of %s, which has been picked for it", (name, poisonousId) => {
  expect(plantNamed(name)?.lookAlikeIds).toContain(poisonousId);
});

test("every caution and part is used, and none calls anything safe", () => {
  const used = new Set<string>(PLANTS.flatMap(({ cautions, parts }) => [...cautions, ...parts]));
  for (const [name, words] of Object.entries({ ...CAUTIONS, ...PLANT_PARTS })) {
    expect(used.has(name), name).toBe(true);
    expect(words()).not.toMatch(/\bsafe|harmless/i);
  }
});

test("an unlisted species never counts as a genus with a poisonous member", () => {
  const riskyGenera = PLANTS.filter(({ isPoisonous }) => isPoisonous)
    .flatMap(({ botanicalName, botanicalSynonyms }) => [botanicalName, ...botanicalSynonyms])
    // Inventories misfile horse chestnuts under Castanea, to which they do not belong.
    .filter((name) => !name.startsWith("Castanea "))
    .map((name) => name.split(" ")[0]);
  for (const genus of riskyGenera)
    expect(plantOf(`${genus} ignota`)?.isPoisonous, genus).not.toBe(false);
  expect(plantOf("Juglans ailantifolia")?.id).toBe("juglans");
  expect(plantOf("Taxus cuspidata")?.id).toBe("taxus");
  expect(plantOf("Sambucus australis")).toBeUndefined();
});

test("a plant's shown name says whether it is poisonous, in every language", () => {
  for (const { names, botanicalName, isPoisonous } of PLANTS) {
    for (const plantName of [botanicalName, ...Object.values(names).map(([shown]) => shown)])
      expect(namesPoisonousPlant({ plantName }), plantName).toBe(isPoisonous);
  }
});

test("a genus includes its species and no others", () => {
  expect(plantIdsUnder("juglans")).toEqual([
    "juglans",
    "juglans-regia",
    "juglans-nigra",
    "juglans-cinerea",
  ]);
  expect(plantIdsUnder("juglans-regia")).toEqual(["juglans-regia"]);
  expect(new Set(plantIdsUnder("castanea").map(genusIdOf))).toEqual(new Set(["castanea"]));
});
