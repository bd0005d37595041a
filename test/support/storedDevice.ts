import { readFileSync } from "node:fs";
import { packageFile } from "@/server/src/packageFiles";
import { harvestsOf } from "./harvestActs";
import { spotsSeenBy } from "./nearbySpots";

/**
 * What release 1.0.0 left on a phone and in a browser, moved to this forager's account: imperial
 * units, a route of two stops by bicycle, and an unsent private spot with a photo and a harvest.
 */
export function firstReleaseDevice({ id, token }) {
  const text = readFileSync(packageFile("test/fixtures/device-1.0.0.json"), "utf8");
  const written = JSON.parse(text);
  return JSON.parse(text.replaceAll(written.accountId, id).replaceAll(written.token, token));
}

export const ITS_QUEUE_SYNCED = {
  spot: { description: "Behind the old wall", visibility: "private", photoCount: 1 },
  harvests: [{ quantity: 1.5, note: "For jam", spotTitle: "Fig" }],
};

export async function syncedBy(forager) {
  const [spot] = await spotsSeenBy(forager);
  return {
    spot: { ...spot, photoCount: spot?.photoIds.length },
    harvests: await harvestsOf(forager),
  };
}
