import { dataDirWithRegion } from "@/dev/preparedRegions";
import { townExtract } from "@/dev/sampleStreets";
import { serverPerTest } from "@/test/support/serverPerTest";

export function townServerPerTest() {
  const dataDir = townExtract().then(dataDirWithRegion);
  return serverPerTest(async () => ({ environment: { DATA_DIR: await dataDir } }));
}
