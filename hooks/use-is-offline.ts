import { useConnection } from "@/lib/api/connection";

export function useIsOffline(): boolean {
  return useConnection(({ isOffline }) => isOffline);
}
