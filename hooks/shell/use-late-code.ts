import { QueryClient, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { t } from "@/core/i18n";

const SLOW_DOWNLOAD_MS = 2500;
const RETRY_EVERY_MS = 10_000;

/** Whether the app's first part was slow to arrive. It never is from the browser's own store. */
export const IS_LINK_SLOW = performance
  .getEntriesByType("resource")
  .some(({ duration }) => duration > SLOW_DOWNLOAD_MS);

// Apart from the server's answers, which are stored and belong to an account.
const codeClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: Infinity,
      gcTime: Infinity,
      structuralSharing: false,
      // The browser may hold the file while the server is out of reach.
      networkMode: "always",
      refetchOnReconnect: true,
      retry: 1,
      // A signal can go and come back without the app noticing.
      refetchInterval: ({ state }) => state.status === "error" && RETRY_EVERY_MS,
    },
  },
});
codeClient.mount();

/** A part of the app that a browser fetches by itself. React's `lazy` would never try it a second time. */
export function useLateCode<Module>(
  name: string,
  fetchModule: () => Promise<Module>,
  enabled = true,
): UseQueryResult<Module> {
  const queryFn = (): Promise<Module> =>
    fetchModule().catch((cause: unknown) => {
      throw new Error(t("Part of the app didn't arrive. Check your connection."), { cause });
    });
  return useQuery({ queryKey: [name], queryFn, enabled }, codeClient);
}
