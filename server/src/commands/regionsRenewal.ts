import { execFile } from "node:child_process";
import type { Context } from "../context";
import { outdatedRegions } from "../routing/regionFolder";
import { regionsDirectory } from "../settings";

/**
 * Prepares an earlier release's regions again, in a process of its own so that the server answers
 * meanwhile. Each is picked up as it is done.
 */
export async function renewRegionsAside(
  { settings, log }: Context,
  signal: AbortSignal,
): Promise<void> {
  const regions = await outdatedRegions(regionsDirectory(settings));
  if (regions.length === 0) return;
  log.info(
    { regions },
    "Preparing regions again for this release. Until then, routes there are estimates",
  );
  const command = [...process.execArgv, process.argv[1], "regions", "renew"];
  execFile(process.execPath, command, { signal }, (error, _stdout, stderr) => {
    if (!error) log.info({ regions }, "The regions are ready");
    else if (!signal.aborted) log.error(stderr.trim() || error.message);
  });
}
