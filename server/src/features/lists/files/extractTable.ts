import { ExtractError, tagValues, type Tags } from "../../../routing/osm/elements";
import { decoding, forEachBlock } from "../../../routing/osm/pbfBlocks";
import { PrimitiveBlock } from "../../../routing/osm/PrimitiveBlock";
import { UNITS_PER_DEGREE } from "../../../routing/packed/points";
import { ListFault } from "../ListFault";
import type { Row, Table } from "./table";

const PLANT_KINDS = tagValues("tree", "shrub", "plant");
const COMMON_NAME_KEY = /^(species|taxon|genus):[a-z]{2}$/;
const COLUMNS = [
  "id",
  "lat",
  "lng",
  "botanical name",
  "cultivar",
  "common name",
  "access",
  "status",
];

/** Mappers write a species whole, or as its second word beside the genus. */
function botanicalNameIn({ genus = "", species = "", taxon = "" }: Tags): string {
  const fullest = [species, taxon].find((name) => name.includes(" "));
  return fullest ?? `${genus || taxon} ${species}`.trim();
}

function plantCells(tags: Tags): string[] | undefined {
  const botanicalName = PLANT_KINDS.has(tags.natural) && botanicalNameIn(tags);
  if (!botanicalName) return undefined;
  const commonKeys = Object.keys(tags).filter((key) => COMMON_NAME_KEY.test(key));
  return [
    botanicalName,
    tags["taxon:cultivar"] ?? "",
    [tags.taxon, ...commonKeys.map((key) => tags[key])].join(" "),
    tags.access ?? (tags.ownership === "private" ? "private" : ""),
    [tags.condition, tags.health].join(" "),
  ];
}

/** The single trees and shrubs of an OpenStreetMap extract that have a botanical name. */
export async function extractTable(path: string): Promise<Table> {
  const rows: Row[] = [];
  await forEachBlock(path, (block) => {
    for (const { ids, lats, lngs, tagsByIndex } of decoding(() =>
      new PrimitiveBlock(block).nodes(),
    )) {
      for (const [at, tags] of tagsByIndex) {
        const cells = plantCells(tags);
        if (!cells) continue;
        const numbers = [ids[at], lats[at] / UNITS_PER_DEGREE, lngs[at] / UNITS_PER_DEGREE];
        rows.push({ number: ids[at], cells: [...numbers.map(String), ...cells] });
      }
    }
  }).catch((error: unknown) => {
    throw error instanceof ExtractError ? new ListFault(`${path} ${error.message}`) : error;
  });
  return { rowNoun: "node", columns: COLUMNS, rows };
}
