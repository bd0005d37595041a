import type { UseQueryResult } from "@tanstack/react-query";
import { useLateCode } from "@/hooks/shell/use-late-code";

const fetchMap = () => import("./LibreCanvas");

/** MapLibre is a third of the first screen's code, and the list of spots does not wait for it. */
export function useMapCode(): UseQueryResult<Awaited<ReturnType<typeof fetchMap>>> {
  return useLateCode("map", fetchMap);
}
