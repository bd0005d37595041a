import { importInventory } from "@/server/src/features/inventories/inventoryImport";
import { startJobs } from "@/server/src/jobs";
import { openRegionStore } from "@/server/src/routing/regionStore";
import { regionsDirectory } from "@/server/src/settings";
import { startFakeBackend, type FakeBackendOptions } from "./fakeBackend";
import { openMemoryDatabase } from "./memoryDatabase";
import { dataDirWithRegion } from "./preparedRegions";
import { addSampleCommunity } from "./sampleCommunity";
import { sampleFile } from "./sampleData";
import { chooseExtract } from "./sampleStreets";
import { busiestPlace } from "./town/streetPoints";

const LINZ_CREDIT = "Stadt Linz (data.linz.gv.at), CC BY 3.0 AT";

/** The fake backend with streets and sample spots. It runs until the process ends. */
export async function startSampleBackend(
  region: string | undefined,
  options: FakeBackendOptions,
): Promise<{ url: string; contents: string }> {
  const DATA_DIR = await dataDirWithRegion(await chooseExtract(region));
  const [streets] = (await openRegionStore(regionsDirectory({ DATA_DIR }))).regions();
  const standInPosition = busiestPlace(streets);
  const database = await openMemoryDatabase();
  const backend = await startFakeBackend(database, {
    ...options,
    environment: { ...options.environment, DATA_DIR },
    standInPosition,
  });
  const { now, log } = backend.context;
  await addSampleCommunity(backend, streets, standInPosition);
  const trees = sampleFile("trees/linz-obst-degrees.csv");
  if (trees) await importInventory(database, trees, { credit: LINZ_CREDIT, now: now() });
  startJobs(backend.jobs, log);
  return {
    url: backend.url,
    contents: `sample spots on the streets of ${streets.name}${trees ? ", and the real trees of Linz" : ""}`,
  };
}
