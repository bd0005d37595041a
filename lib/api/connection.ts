import NetInfo from "@react-native-community/netinfo";
import { create } from "zustand";
import { endpointUrl } from "@/core/api/endpoint";
import { healthApi } from "@/core/api/health";
import type { ApiError } from "./apiError";
import { SERVER_URL } from "./serverUrl";
import { sendCall } from "./transport";

const PROBE_EVERY_MS = 4000;

/** Offline means that the server cannot be reached, whatever bars the phone shows. */
export const useConnection = create(() => ({ isOffline: false }));

export function noteReachability(isReachable: boolean): void {
  if (useConnection.getState().isOffline === isReachable)
    useConnection.setState({ isOffline: !isReachable });
}

function probeIfOffline(): void {
  if (!useConnection.getState().isOffline) return;
  sendCall({ serverUrl: SERVER_URL, token: null }, healthApi.getHealth, undefined).then(
    () => noteReachability(true),
    // A server whose disk is full says that it is unwell, and still answers reads.
    ({ kind }: ApiError) => kind === "unavailable" && noteReachability(true),
  );
}

/** Follows the phone's network, and looks for the server while offline. Returns a stop. */
export function watchConnection(): () => void {
  // NetInfo would otherwise probe an address of Google's.
  NetInfo.configure({ reachabilityUrl: SERVER_URL + endpointUrl(healthApi.getHealth) });
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
    isConnected === false ? noteReachability(false) : probeIfOffline(),
  );
  const timer = setInterval(probeIfOffline, PROBE_EVERY_MS);
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}
