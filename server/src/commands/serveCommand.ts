import { once } from "node:events";
import { existsSync } from "node:fs";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { Command } from "commander";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { withDatabaseAt } from "../db/openDatabase";
import { httpServerFor } from "../http/httpServer";
import { webApp } from "../http/webApp";
import { runJob, startJobs } from "../jobs";
import { createLog } from "../log";
import { packageFile } from "../packageFiles";
import { createContext, createService } from "../service";
import { httpUrl, readSettings } from "../settings";
import { bulkChangeJob, upkeepJobs } from "../upkeepJobs";
import { renewRegionsAside } from "./regionsRenewal";
import { stopSignal } from "./stopSignal";

const SHUTDOWN_GRACE_MS = 10_000;

function whatIsNotSetUp({ environment, settings, mailer, regionStore }: Context): string[] {
  return [
    !environment.PUBLIC_URL &&
      `PUBLIC_URL is not set, so shared links start with ${settings.PUBLIC_URL}.`,
    !mailer && "Mail is not set up (SMTP_URL, MAIL_FROM), so nobody can sign in by email.",
    settings.ADMIN_EMAILS.length === 0 && "ADMIN_EMAILS is not set, so nobody reviews reports.",
    regionStore.regions().length === 0 &&
      "There are no regions, so routes are estimates. See plumward regions add.",
  ].filter((warning) => typeof warning === "string");
}

async function finishRequests(server: Server): Promise<void> {
  // A connection that was busy at first stays open after its answer, so keep sweeping.
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await once(server.close(), "close");
  clearInterval(sweep);
  clearTimeout(deadline);
}

async function serve(database: Database): Promise<void> {
  const context = await createContext(database, process.env);
  const { settings, log } = context;
  const webBuild = packageFile("dist/web");
  const { app, jobs } = createService(context, existsSync(webBuild) ? webApp(webBuild) : undefined);
  const stopping = stopSignal();
  const stopRequested = once(stopping, "abort");
  // So that nobody is shown half of an import that a kill cut short.
  await runJob(bulkChangeJob(database), log, stopping);

  const server = httpServerFor(app).listen(settings.PORT, settings.HOST);
  await once(server, "listening");
  const stopJobs = startJobs([...jobs, ...upkeepJobs(database, context)], log);
  await renewRegionsAside(context, stopping);
  for (const warning of whatIsNotSetUp(context)) log.warn(warning);
  log.info(
    { url: httpUrl(settings.HOST, (server.address() as AddressInfo).port) },
    "Plumward is listening",
  );

  await stopRequested;
  await Promise.all([finishRequests(server), stopJobs()]);
  log.info("Plumward has stopped");
}

export const serveCommand = new Command("serve")
  .description("migrate the database, then serve the API, the share pages and the web app")
  .action(() => {
    const settings = readSettings();
    return withDatabaseAt(settings, { serverLog: createLog(settings.LOG_LEVEL) }, serve);
  });
