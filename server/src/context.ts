import type { Logger } from "pino";
import type { Database, Db } from "./db/database";
import type { Mailer } from "./mailer";
import type { RegionStore } from "./routing/regionStore";
import type { Environment, Settings } from "./settings";

/** What a feature is given to work with. */
export interface Context {
  db: Db;
  /** While its disk is, the database refuses writes. */
  isShortOfRoom: () => boolean;
  changes: Database["changes"];
  /** The only clock that rules may read. */
  now: () => Date;
  settings: Settings;
  /** For `parseSettings`, where a feature has settings of its own. */
  environment: Environment;
  log: Logger;
  mailer: Mailer | null;
  regionStore: RegionStore;
  /** Reaches the stores and the sign-in providers. */
  fetch: typeof fetch;
}
