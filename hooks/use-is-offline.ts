import { useConnection } from "@/lib/network/connection";

export function useIsOffline(): boolean {
  return useConnection(({ isOffline }) => isOffline);
}
