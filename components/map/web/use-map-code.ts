import type { UseQueryResult } from "@tanstack/react-query";
import { IS_LINK_SLOW, useLateCode } from "@/hooks/shell/use-late-code";
import { nextPauseInReads } from "@/lib/api/queryCache";

const LONGEST_WAIT_MS = 3000;

let firstReads: Promise<void> | undefined;

async function fetchMap() {
  // The list of spots goes first, as it needs a hundredth of the signal that the map does.
  if (IS_LINK_SLOW) await (firstReads ??= nextPauseInReads(LONGEST_WAIT_MS));
  return import("./LibreCanvas");
}

export function useMapCode(): UseQueryResult<Awaited<ReturnType<typeof fetchMap>>> {
  return useLateCode("map", fetchMap);
}
