import { Command, Option } from "commander";
import { userText } from "@/core/text";
import type { NamedColumns } from "../features/inventories/columns/columnNames";
import { DATE_ORDERS, type DateOrder } from "../features/inventories/columns/ripeMonths";
import {
  importInventory,
  surveyInventory,
  type SurveyOptions,
} from "../features/inventories/inventoryImport";
import { withProgressBar } from "./progressBar";
import { withDatabase } from "./withDatabase";

interface Flags {
  credit: string;
  crs?: string;
  dateOrder?: DateOrder;
  dryRun?: boolean;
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
  status: "words such as dead, stump or removed",
};

const creditField = userText(() => "--credit", 1, 300);

async function importFile(file: string, flags: Flags): Promise<void> {
  const { data: credit, error } = creditField.safeParse(flags.credit);
  if (error) throw new Error(error.issues[0].message);
  const report = await withProgressBar((show) => {
    const options: SurveyOptions = {
      crs: flags.crs,
      dateOrder: flags.dateOrder,
      columns: Object.fromEntries(
        Object.keys(COLUMN_FLAGS).map((kind) => [kind, flags[`${kind}Column`]]),
      ),
      onProgress: (share) => show("Reading the inventory", share),
    };
    return flags.dryRun
      ? surveyInventory(file, options)
      : withDatabase((database) =>
          importInventory(database, file, {
            ...options,
            credit,
            now: new Date(),
            onWritten: (share) => show("Adding the spots", share),
          }),
        );
  });
  console.log(String(report));
}

export const spotsCommand = new Command("spots").description("fill the map from open data");

const importCommand = spotsCommand
  .command("import")
  .description("add the edible trees of an inventory as public spots; a second run adds none")
  .argument("<file>", "a CSV or GeoJSON file with botanical names")
  .requiredOption("--credit <text>", "the source and licence, shown on each spot")
  .option("--crs <EPSG:N>", "the coordinate system, if positions are not in degrees")
  .option("--dry-run", "say what the file holds, and save nothing")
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
