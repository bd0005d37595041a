import { Command } from "commander";
import { countOf } from "@/core/text";
import { surveyInventory } from "../features/inventories/inventoryTrees";
import { ListFault } from "../features/lists/ListFault";
import type { Progress } from "../routing/prepareRegion";
import type { Region } from "../routing/Region";
import {
  addRegion,
  listRegions,
  loadRegion,
  outdatedRegions,
  regionNameFrom,
  removeRegion,
  renewRegion,
  withScratchFile,
  type AddRegionOptions,
} from "../routing/regionFolder";
import { readSettings, regionsDirectory } from "../settings";
import { withProgressBar } from "./progressBar";
import { download } from "./regionsDownload";

type Stage = Progress["stage"] | "download";
type ShowProgress = (progress: { stage: Stage; share: number }) => void;

interface AddOptions {
  name?: string;
  terrain?: string[];
}

const STAGE_LABELS: Record<Stage, string> = {
  download: "Downloading",
  read: "Reading the extract (1 of 4)",
  terrain: "Reading the terrain",
  walk: "Preparing walking routes (2 of 4)",
  cycle: "Preparing cycling routes (3 of 4)",
  drive: "Preparing driving routes (4 of 4)",
};

/** An extract that names no tree is no list at all. */
function countFruitTrees(extract: string): Promise<number> {
  return surveyInventory(extract, {}).then(
    ({ trees }) => trees,
    (error: unknown) => (error instanceof ListFault ? 0 : Promise.reject(error)),
  );
}

function addFrom(
  source: string,
  { name, terrain }: AddOptions,
  onProgress: ShowProgress,
): Promise<{ region: Region; fruitTrees: number }> {
  const directory = regionsDirectory(readSettings());
  const addFile = async (file: string, options: AddRegionOptions): ReturnType<typeof addFrom> => ({
    region: await addRegion(directory, file, options),
    fruitTrees: await countFruitTrees(file),
  });
  if (!/^https?:\/\//i.test(source)) return addFile(source, { name, terrain, onProgress });
  const url = new URL(source);
  const options = { name: regionNameFrom(name ?? url.pathname), source, terrain, onProgress };
  return withScratchFile(directory, async (file) => {
    onProgress({ stage: "download", share: 0 });
    await download(url, file, (share) => onProgress({ stage: "download", share }));
    return addFile(file, options);
  });
}

function describe({ data, bbox }: Region): string {
  const km = Math.ceil(data.network.lengthM.reduce((sum, each) => sum + each, 0) / 1000);
  const [west, south, east, north] = bbox.map((degrees) => degrees.toFixed(2));
  const ways = `${km.toLocaleString("en")} km of ways from ${south}, ${west} to ${north}, ${east}`;
  return `${ways}, ${describeTerrain(data.network.heightsM)}`;
}

function describeTerrain(heightsM: Float32Array | null): string {
  if (!heightsM) return "without terrain";
  const known = heightsM.reduce((count, heightM) => count + Number(!Number.isNaN(heightM)), 0);
  const percent = Math.floor((100 * known) / heightsM.length);
  return percent === 100 ? "with terrain" : `with terrain under ${percent}% of them`;
}

async function add(source: string, options: AddOptions): Promise<void> {
  const before = await listRegions(regionsDirectory(readSettings()));
  const { region, fruitTrees } = await withProgressBar((show) =>
    addFrom(source, options, ({ stage, share }) => show(STAGE_LABELS[stage], share)),
  );
  const verb = before.some((entry) => entry.name === region.name) ? "Replaced" : "Added";
  console.log(
    `${verb} ${region.name}: ${describe(region)}. A running server picks it up by itself.`,
  );
  if (fruitTrees > 0) {
    console.log(
      `The extract also has ${countOf(fruitTrees, "fruit tree")}. To put them on the map, give its file to: plumward spots import`,
    );
  }
}

async function list(): Promise<void> {
  const directory = regionsDirectory(readSettings());
  const entries = await listRegions(directory);
  if (entries.length === 0)
    console.log("There are no regions. Add one with: plumward regions add FILE_OR_URL");
  for (const { name, bytes, preparedAt } of entries) {
    const file = `${(bytes / 1e6).toFixed(1)} MB, prepared ${preparedAt.toISOString().slice(0, 10)}`;
    const line = await loadRegion(directory, name).then(
      (region) => `${name}: ${describe(region)} (${file})`,
      (error: Error) => error.message,
    );
    console.log(line);
  }
}

async function renew(): Promise<void> {
  const directory = regionsDirectory(readSettings());
  const names = await outdatedRegions(directory);
  if (names.length === 0) console.log("No region needs renewing.");
  for (const name of names) {
    await withProgressBar((show) =>
      renewRegion(directory, name, ({ stage, share }) => show(STAGE_LABELS[stage], share)),
    ).then(
      () => console.log(`Renewed ${name}.`),
      // The other regions still get their turn.
      (error: Error) => {
        console.error(`plumward: ${name} could not be renewed, so add it again: ${error.message}`);
        process.exitCode = 1;
      },
    );
  }
}

async function remove(name: string): Promise<void> {
  await removeRegion(regionsDirectory(readSettings()), name);
  console.log(`Removed ${regionNameFrom(name)}.`);
}

export const regionsCommand = new Command("regions").description(
  "manage the street data behind routes, the browser map and place search",
);

regionsCommand
  .command("add")
  .description("prepare an OpenStreetMap extract, replacing any region of the same name")
  .argument("<file-or-url>", "an .osm.pbf extract")
  .option("--name <name>", "what to call the region (default: after the file)")
  .option(
    "--terrain <file>",
    "heights as .hgt, .hgt.zip, .hgt.gz or GeoTIFF, so that hills count (may be repeated)",
    (file, earlier: string[] = []) => [...earlier, file],
  )
  .action(add);

regionsCommand
  .command("renew")
  .description("prepare an earlier release's regions again, as a server does when it starts")
  .action(renew);

regionsCommand.command("list").description("show the prepared regions").action(list);

regionsCommand
  .command("remove")
  .description("delete a prepared region")
  .argument("<name>", "as regions list shows it")
  .action(remove);
