import { expect, test } from "vitest";
import { PLANTS } from "@/core/plants/catalogue";
import { plantJudge } from "@/server/src/features/lists/plants/plantJudge";

const judge = (botanical: string, common = "") =>
  plantJudge()({ botanical, cultivar: "", common: [common] })!;

function outcome(botanical: string, common?: string) {
  const { verdict, isGone } = judge(botanical, common);
  if (isGone) return "gone";
  return typeof verdict === "string" ? verdict : verdict.snackType;
}

/** A common name follows its botanical one after a bar. */
const NAMES_BY_OUTCOME = {
  apple: [
    "Malus",
    "Malus x domestica Borkh.",
    "Malus ×zumi ‘Calocarpa’",
    "Malus spec. (Apfelbaum)",
  ],
  pear: ["Pyrus spp.", "Pyrus 'Conference'", "Pyrus communis Beech Hill"],
  cherry: [
    "Prunus avium L.",
    "Prunus avium ssp. avium",
    "Prunus sp.|Kirsche",
    "Prunus 'Stella'|Cerisier",
  ],
  plum: ["Prunus cerasifera :: Cherry Plum", "Prunus|Cherry plum", "Prunus spec., Zwetschge"],
  fig: ["Ficus carica 'Brown Turkey'"],
  blackberry: ["Rubus fruticosus agg."],
  raspberry: ["Rubus idaeus"],
  blueberry: ["Vaccinium corymbosum"],
  mulberry: ["Morus alba 'pendula'"],
  elderberry: ["Sambucus nigra subsp. canadensis"],
  nut: ["Juglans regia (Walnuss)", "Castanea sativa|Kastanie", "Prunus dulcis", "Pinus pinea"],
  other: [
    "Amelanchier arborea'Robin Hill'",
    "Cornus mas",
    "Citrus × aurantium",
    "Ribes uva-crispa",
    "Mangifera indica",
  ],
  poisonous: [
    "Aesculus hippocastanum|Kastanie",
    "Castanea|Horse chestnut",
    "Prunus laurocerasus|Kirsche",
    "Prunus sp.|Kirsche, Kirschlorbeer",
    "Prunus caroliniana|Cherry",
    "Prunus dulcis var. amara",
    "Prunus dulcis (Mill.) D.A.Webb var. amara",
    "Sambucus racemosa|Elderberry",
    "Taxus baccata|Apple",
  ],
  ornamental: [
    "Prunus avium 'Plena'",
    "Prunus avium f. plena",
    "Prunus avium (Plena)",
    "Prunus x serrulata|Cherry",
    "Prunus padus|Kirsche",
    "Prunus serotina|Cherry",
    "Prunus 'Kanzan'|Cherry",
    "Prunus 'Otto Luyken'|Cherry",
    "Prunus|Cherry, choke",
    "Prunus|Flowering plum",
    "Prunus n. sp.|Cerisier à fleurs",
    "Prunus spec. (Zierkirsche)",
    "Pyrus calleryana|Pear",
    "Pyrus 'Chanticleer'",
    "Pyrus sp.|Ornamental pear",
    "Malus 'Spring Snow'",
    "Morus alba 'Fruitless'",
    "Olea europaea cv. Swan Hill",
    "Carya cordiformis",
  ],
  vague: ["Prunus", "Prunus spp.|Prunus"],
  unlisted: [
    "Ficus microcarpa|Fig",
    "Ficus|Fig",
    "Sambucus|Elder",
    "Cornus sanguinea",
    "Pterocarya fraxinifolia",
    "Quercus castaneifolia",
    "Tilia cordata",
    "Acer saccharum",
    "Ginkgo biloba",
    "Apple",
  ],
  gone: ["Malus stump", "Malus domestica|Dead tree"],
};

test.each(Object.entries(NAMES_BY_OUTCOME))(
  "these names come out as %s, in any letter case",
  (expected, names) => {
    for (const name of names.flatMap((each) => [each, each.toUpperCase(), each.toLowerCase()])) {
      const [botanical, common] = name.split("|");
      expect(outcome(botanical, common), name).toBe(expected);
    }
  },
);

test("every name of a crop leads to its own plant", () => {
  for (const plant of PLANTS.filter(({ inInventories }) => inInventories === "crop")) {
    for (const botanical of [plant.botanicalName, ...plant.botanicalSynonyms]) {
      expect(judge(botanical).verdict, botanical).toMatchObject({ id: plant.id });
    }
  }
});

test("spellings of one name are shown and known alike", () => {
  for (const spelling of [
    "Prunus cerasifera 'Nigra'",
    'PRUNUS  CERASIFERA "NIGRA"',
    "prunus cerasifera´nigra",
  ]) {
    expect(judge(spelling)).toMatchObject({
      botanicalName: "Prunus cerasifera 'Nigra'",
      key: "prunus cerasifera nigra",
    });
  }
});
