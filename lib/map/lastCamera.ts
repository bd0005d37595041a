import { z } from "zod";
import { onAccountChange } from "../session/sessionStore";
import { createStoredState } from "../storage/storedState";
import { ZOOMS, type Camera } from "./camera";

const cameraSchema = z.object({
  centre: z.object({ lat: z.number(), lng: z.number() }),
  zoom: z.number(),
});

// It goes with the sign-in, since it may show the next person where a private spot is.
const useLastCamera = createStoredState({
  name: "lastCamera",
  scope: "signIn",
  schema: z.object({ camera: cameraSchema.nullable() }),
  initial: { camera: null },
});

/** Where the Map tab was left. */
export function lastCamera(): Camera | null {
  return useLastCamera.getState().camera;
}

let latest: Camera | null = null;

export function rememberCamera({ centre, zoom }: Camera): void {
  if (zoom < ZOOMS.country) return;
  latest = { centre, zoom };
  useLastCamera.setState({ camera: latest });
}

// A guest who signs in is still looking at the same place.
onAccountChange((_, previous) => {
  if (!previous.accountId && latest) useLastCamera.setState({ camera: latest });
  latest = null;
});
