import { expect, test } from "vitest";
import { openKeptDatabase } from "@/dev/keptDatabase";
import { startSampleBackend } from "@/dev/sampleBackend";
import { townExtract } from "@/dev/sampleStreets";
import { apiClient, callersOf } from "../support/apiClient";
import { scratchFolders } from "../support/scratch";
import { me } from "../support/spotActs";
import { countOnWorldMap } from "../support/worldCount";

const dataDir = scratchFolders()();

async function duringOneStart(isFresh: boolean, visit) {
  const database = await openKeptDatabase(dataDir, isFresh);
  const { url, close } = await startSampleBackend(database, await townExtract(), {});
  return visit(url).finally(() => close().then(database.close));
}

test("the development server keeps what was made, adds its samples once, and can start over", async () => {
  const { token, sampleCount } = await duringOneStart(false, async (url) => {
    const forager = await callersOf(url).forager();
    const counted = await countOnWorldMap(forager);
    await forager.dropSpot();
    await expect(openKeptDatabase(dataDir, true)).rejects.toThrow("Stop it first");
    return { token: forager.token, sampleCount: counted };
  });
  await duringOneStart(false, async (url) => {
    expect(await countOnWorldMap(apiClient(url, token))).toBe(sampleCount + 1);
  });
  await duringOneStart(true, async (url) => {
    expect(await countOnWorldMap(apiClient(url))).toBe(sampleCount);
    await expect(me(apiClient(url, token))).rejects.toMatchObject({ status: 401 });
  });
});
