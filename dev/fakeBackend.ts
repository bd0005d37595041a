import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import express, { type RequestHandler } from "express";
import { API_PREFIX } from "@/core/api/endpoint";
import type { LatLng } from "@/core/geo";
import { buildPlaces } from "@/scripts/buildPlaces";
import { buildListProgram } from "@/scripts/buildServer";
import type { Context } from "@/server/src/context";
import type { Database } from "@/server/src/db/database";
import type { Job } from "@/server/src/jobs";
import { packageFile } from "@/server/src/packageFiles";
import { createContext, createService } from "@/server/src/service";
import { httpUrl, type Environment } from "@/server/src/settings";
import { devRoutes } from "./devRoutes";
import { createFakeStores, type FakeStores } from "./fakeStores";
import { createFaults, type Faults } from "./faults";
import { startMailbox, type Mailbox } from "./mailbox";
import { TEST_ACCOUNTS } from "./testAccounts";
import { testEmail } from "./testLogins";

export interface FakeBackendOptions {
  host?: string;
  port?: number;
  environment?: Environment;
  overrides?: Partial<Context>;
  webApp?: RequestHandler;
  standInPosition?: LatLng;
}

/** The server's clock, which runs on from wherever it is put. */
export interface MovableClock {
  set(time: Date | string): void;
  advance(ms: number): void;
}

export interface FakeBackend {
  url: string;
  context: Context;
  mailbox: Mailbox;
  faults: Faults;
  stores: FakeStores;
  clock: MovableClock;
  /** Not started: run them by hand or pass them to `startJobs`. */
  jobs: Job[];
  close(): Promise<void>;
}

let listProgramBuilt: Promise<void> | undefined;

/** Keeps development and tests from ever calling a real store or sign-in provider. */
function localFetch(stores: FakeStores): typeof fetch {
  return async (input, init) => {
    const request = new Request(input, init);
    const { hostname } = new URL(request.url);
    const response = hostname === "127.0.0.1" ? fetch(request) : stores.answer(request);
    if (!response) throw new Error(`The fake backend does not call ${hostname}.`);
    return response;
  };
}

/** The real Express app with test logins, a local mailbox, fake stores, a movable clock and faults on demand. */
export async function startFakeBackend(
  database: Database,
  {
    host = "127.0.0.1",
    port = 0,
    environment,
    overrides,
    webApp,
    standInPosition,
  }: FakeBackendOptions = {},
): Promise<FakeBackend> {
  buildPlaces();
  await (listProgramBuilt ??= buildListProgram());
  const outer = express();
  const server = createServer(outer).listen(port, host);
  // A busy test would otherwise reuse a connection just as it is closed.
  server.keepAliveTimeout = 0;
  await once(server, "listening");
  const url = httpUrl("127.0.0.1", (server.address() as AddressInfo).port);
  const mailbox = await startMailbox();
  const faults = createFaults();
  const stores = await createFakeStores();
  let clockOffsetMs = 0;

  const context: Context = {
    ...(await createContext(database, {
      PUBLIC_URL: url,
      DATA_DIR: packageFile(".cache/no-regions"),
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: "Plumward <hello@plumward.test>",
      ADMIN_EMAILS: testEmail(TEST_ACCOUNTS.Admin.handle),
      LOG_LEVEL: "error",
      ...stores.settings,
      ...environment,
    })),
    now: () => new Date(Date.now() + clockOffsetMs),
    fetch: localFetch(stores),
    ...overrides,
  };
  const { app, jobs } = createService(context, webApp);
  outer.use("/dev", devRoutes({ context, mailbox, faults, stores, jobs, standInPosition }));
  outer.use(API_PREFIX, faults.middleware);
  outer.use(app);

  return {
    url,
    context,
    mailbox,
    faults,
    stores,
    jobs,
    clock: {
      set: (time) => void (clockOffsetMs = new Date(time).getTime() - Date.now()),
      advance: (ms) => void (clockOffsetMs += ms),
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await mailbox.close();
    },
  };
}
