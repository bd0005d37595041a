import type { Region } from "./Region";
import { listRegions, loadRegion } from "./regionFolder";

export interface RegionStore {
  /** The same array until a region is added, replaced or removed. */
  regions(): readonly Region[];
  /** Catches up with the folder. If a file cannot be used, it loads the rest and throws, once. */
  refresh(): Promise<void>;
}

/** A file that cannot be used does not stop it from opening: the first refresh reports that. */
export async function openRegionStore(directory: string): Promise<RegionStore> {
  /** By name, size and time of its file. A file that failed stays here, so it is not tried again. */
  let loaded = new Map<string, Region | undefined>();
  let regions: readonly Region[] = [];
  let underWay: Promise<void> | undefined;
  const unreported: string[] = [];

  function noteFailure(error: Error): undefined {
    unreported.push(error.message);
    return undefined;
  }

  async function catchUp(): Promise<void> {
    const current = new Map<string, Region | undefined>();
    for (const { name, bytes, preparedAt } of await listRegions(directory)) {
      const version = `${name}/${bytes}/${preparedAt.getTime()}`;
      const region = loaded.has(version)
        ? loaded.get(version)
        : await loadRegion(directory, name).catch(noteFailure);
      current.set(version, region);
    }
    loaded = current;
    const usable = [...current.values()].filter((region) => region !== undefined);
    const isSame =
      usable.length === regions.length && usable.every((each) => regions.includes(each));
    if (!isSame) regions = usable;
  }

  await catchUp();
  return {
    regions: () => regions,
    async refresh() {
      await (underWay ??= catchUp().finally(() => (underWay = undefined)));
      if (unreported.length > 0) throw new Error(unreported.splice(0).join(" "));
    },
  };
}
