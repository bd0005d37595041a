import { readFileSync } from "node:fs";
import { packageFile } from "@/server/src/packageFiles";
import { harvestsOf } from "./harvestActs";
import { spotsSeenBy } from "./nearbySpots";

export const storedDeviceFile = (release: string) =>
  packageFile(`test/fixtures/device-${release}.json`);

/** What a release left on a device, moved to this forager's account. */
export function storedDevice(release: string, { id, token }) {
  const text = readFileSync(storedDeviceFile(release), "utf8");
  const written = JSON.parse(text);
  return JSON.parse(text.replaceAll(written.accountId, id).replaceAll(written.token, token));
}

/**
 * A phone and a browser with imperial units, a route of two stops by bicycle, and an unsent private
 * spot with a photo and a harvest.
 */
export const firstReleaseDevice = (forager) => storedDevice("1.0.0", forager);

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
