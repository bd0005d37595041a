import { useConnection } from "../api/connection";
import { onForeground } from "../appForeground";

const QUIET_MS = 2500;

// Both fail without a connection, and are tried again when it or the user returns.
function installOrUpdate(): void {
  navigator.serviceWorker
    .register("/service-worker.js")
    .then((registration) => registration.update())
    .catch(() => {});
}

/**
 * Has the browser store the app's latest release, so that it starts with no network. That waits
 * for a pause in the downloads, as the first screen needs the whole of a weak signal. Returns a stop.
 */
export function keepAppInstalled(): () => void {
  // Metro builds no worker, and browsers allow one only by HTTPS or from this computer.
  if (__DEV__ || !("serviceWorker" in navigator)) return () => {};
  let timer: ReturnType<typeof setTimeout> | undefined;
  const downloads = new PerformanceObserver(() => {
    clearTimeout(timer);
    timer = setTimeout(() => {
      downloads.disconnect();
      installOrUpdate();
    }, QUIET_MS);
  });
  const awaitPause = (): void => downloads.observe({ type: "resource", buffered: true });
  awaitPause();
  const stopUpdating = onForeground(installOrUpdate);
  const stopResuming = useConnection.subscribe(({ isOffline }) => {
    if (!isOffline && !navigator.serviceWorker.controller) awaitPause();
  });
  return () => {
    clearTimeout(timer);
    downloads.disconnect();
    stopUpdating();
    stopResuming();
  };
}
