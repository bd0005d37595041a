import { onAccountChange } from "../session/sessionStore";
import { createStoredState } from "../storage/storedState";
import { ZOOMS, type Camera } from "./camera";

const useLastCamera = createStoredState<{ camera: Camera | null }>("lastCamera", { camera: null });

/** Where the Map tab was left. */
export function lastCamera(): Camera | null {
  return useLastCamera.getState().camera;
}

export function rememberCamera({ centre, zoom }: Camera): void {
  if (zoom >= ZOOMS.country) useLastCamera.setState({ camera: { centre, zoom } });
}

// It may show the next person where a private spot is.
onAccountChange((_accountId, previous) => {
  if (previous.accountId) useLastCamera.setState({ camera: null });
});
