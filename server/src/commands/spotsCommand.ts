import { Command, Option } from "commander";
import { countOf, userText } from "@/core/text";
import { mayExist } from "../db/openDatabase";
import { isExtract } from "../features/inventories/inventoryFile";
import { importInventory, type ImportOptions } from "../features/inventories/inventoryImport";
import { surveyInventory } from "../features/inventories/inventoryTrees";
import { listSources, removeSource } from "../features/inventories/sources";
import type { NamedColumns } from "../features/lists/columns/columnNames";
import { DATE_ORDERS, type DateOrder } from "../features/lists/columns/ripeMonths";
import { readSettings } from "../settings";
import { withProgressBar } from "./progressBar";
import { withDatabase } from "./withDatabase";

interface Flags {
  credit?: string;
  crs?: string;
  dateOrder?: DateOrder;
  dryRun?: boolean;
  replace?: boolean;
  allEdible?: boolean;
  [columnFlag: `${string}Column`]: string | undefined;
}

const COLUMN_FLAGS: NamedColumns = {
  botanical: "the whole botanical name",
  genus: "the genus",
  species: "the species, beside a genus column",
  cultivar: "the cultivar",
  common: "the common name",
  lat: "the latitude, or with --crs the northing",
  lng: "the longitude, or with --crs the easting",
  point: 'a GeoJSON or WKT point, or "lat, lng"',
  ripeFrom: "the date or month when ripening starts",
  ripeTo: "the date or month when it ends",
  season: "the whole season, such as Aug-Oct",
  id: "the file's own id for each tree",
  access: "whether one may pick: public, overhanging, permitted, ask or private",
  removal: "a yes, date or year once the tree is gone",
  status: "words such as dead, stump or removed",
};

const OSM_CREDIT = "© OpenStreetMap contributors, ODbL";
const creditField = userText(() => "--credit", 1, 300);

function checkedCredit(text: string | undefined): string {
  if (text === undefined) throw new Error("Name the file's source and licence with --credit.");
  const { data, error } = creditField.safeParse(text);
  if (error) throw new Error(error.issues[0].message);
  return data;
}

async function importFile(file: string, flags: Flags): Promise<void> {
  const credit = checkedCredit(flags.credit ?? ((await isExtract(file)) ? OSM_CREDIT : undefined));
  const report = await withProgressBar((show) => {
    const options: ImportOptions = {
      ...flags,
      credit,
      now: new Date(),
      plants: flags.allEdible ? "all edible" : "crops",
      columns: Object.fromEntries(
        Object.keys(COLUMN_FLAGS).map((kind) => [kind, flags[`${kind}Column`]]),
      ),
      onProgress: (share) => show("Reading the inventory", share),
      onWritten: (share) => show("Writing the spots", share),
    };
    return flags.dryRun && !mayExist(readSettings())
      ? surveyInventory(file, options)
      : withDatabase((database) => importInventory(database, file, options));
  });
  console.log(String(report));
}

async function printSources(): Promise<void> {
  const sources = await withDatabase(({ db }) => listSources(db));
  if (sources.length === 0) console.log("No imported spots are on the map.");
  for (const { credit, count } of sources) console.log(`${credit}: ${countOf(count, "spot")}`);
}

async function remove(flags: Pick<Flags, "credit">): Promise<void> {
  const credit = checkedCredit(flags.credit);
  const count = await withProgressBar((show) =>
    withDatabase((database) =>
      removeSource(database, credit, new Date(), (share) => show("Removing the spots", share)),
    ),
  );
  console.log(`Removed ${countOf(count, "spot")}. Importing them again brings them back whole.`);
}

export const spotsCommand = new Command("spots").description("fill the map from open data");

const importCommand = spotsCommand
  .command("import")
  .description("make public spots of a list's fruit and nut trees, or update an earlier import")
  .argument("<file>", "a CSV, Excel, GeoJSON, KML, KMZ, GPX or .osm.pbf file")
  .option(
    "--credit <text>",
    "the source and licence, shown on each spot (needed except for .osm.pbf)",
  )
  .option("--replace", "also remove this credit's spots that the file no longer holds")
  .option("--all-edible", "also take limes, oaks, herbs and the catalogue's other edible plants")
  .option("--crs <EPSG:N>", "the coordinate system, if positions are not in degrees")
  .option("--dry-run", "say what would be added, moved and removed, and change nothing")
  .addOption(
    new Option("--date-order <order>", "how to read a date such as 01/08").choices(DATE_ORDERS),
  )
  .optionsGroup("Columns, where the usual names do not find them:")
  .action(importFile);

for (const [kind, description] of Object.entries(COLUMN_FLAGS)) {
  importCommand.option(
    `--${kind.replace(/[A-Z]/, "-$&").toLowerCase()}-column <name>`,
    description,
  );
}

spotsCommand
  .command("sources")
  .description("list the credits, with their numbers of spots")
  .action(printSources);

spotsCommand
  .command("remove")
  .description("take an import off the map, until it is imported again")
  .requiredOption("--credit <text>", "as spots sources shows it")
  .action(remove);
