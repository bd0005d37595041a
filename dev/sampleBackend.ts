import { and, between, isNotNull } from "drizzle-orm";
import type { LatLng } from "@/core/geo";
import type { Database, Db } from "@/server/src/db/database";
import { spots } from "@/server/src/db/tables/spots";
import { importInventory } from "@/server/src/features/inventories/inventoryImport";
import { startJobs } from "@/server/src/jobs";
import { openRegionStore } from "@/server/src/routing/regionStore";
import { regionsDirectory } from "@/server/src/settings";
import { upkeepJobs } from "@/server/src/upkeepJobs";
import { startFakeBackend, type FakeBackendOptions } from "./fakeBackend";
import { dataDirWithRegion } from "./preparedRegions";
import { addSampleCommunity } from "./sampleCommunity";
import { sampleFile } from "./sampleData";
import { chooseExtract } from "./sampleStreets";
import { visitSampleSpots } from "./sampleVisits";
import { busiestPlace } from "./town/streetPoints";

const LINZ_CREDIT = "Stadt Linz (data.linz.gv.at), CC BY 3.0 AT";

const NEAR_DEGREES = 0.02;

function countDroppedNear(db: Db, { lat, lng }: LatLng): Promise<number> {
  return db.$count(
    spots,
    and(
      isNotNull(spots.authorId),
      between(spots.lat, lat - NEAR_DEGREES, lat + NEAR_DEGREES),
      between(spots.lng, lng - NEAR_DEGREES, lng + NEAR_DEGREES),
    ),
  );
}

/** The fake backend with streets, and with sample spots unless an earlier start has left some there. */
export async function startSampleBackend(
  database: Database,
  region: string | undefined,
  options: FakeBackendOptions,
): Promise<{ url: string; contents: string; close(): Promise<void> }> {
  const DATA_DIR = await dataDirWithRegion(await chooseExtract(region));
  const [streets] = (await openRegionStore(regionsDirectory({ DATA_DIR }))).regions();
  const standInPosition = busiestPlace(streets);
  const backend = await startFakeBackend(database, {
    ...options,
    environment: { ...options.environment, DATA_DIR, BACKUPS_KEPT: "0" },
    standInPosition,
  });
  const { db, now, log } = backend.context;
  if ((await countDroppedNear(db, standInPosition)) === 0)
    await addSampleCommunity(backend, streets, standInPosition);
  await visitSampleSpots(backend, standInPosition);
  const trees = sampleFile("trees/linz-obst-degrees.csv");
  if (trees) await importInventory(database, trees, { credit: LINZ_CREDIT, now: now() });
  const stopJobs = startJobs([...backend.jobs, ...upkeepJobs(database, backend.context)], log);
  return {
    url: backend.url,
    close: () => stopJobs().then(backend.close),
    contents: `sample spots on the streets of ${streets.name}${trees ? ", and the real trees of Linz" : ""}`,
  };
}
