import { useEffect, useRef, useState } from "react";
import { Linking, Platform } from "react-native";
import type { Bbox, LatLng } from "@/core/geo";
import { t } from "@/core/i18n";
import { askToConfirm } from "@/lib/feedback/confirmation";
import { showToast } from "@/lib/feedback/toast";
import { useWhereabouts } from "@/lib/location/locationStore";
import { isAlike, WORLD_CAMERA, ZOOMS, type Camera, type MapView } from "@/lib/map/camera";
import { lastCamera, rememberCamera } from "@/lib/map/lastCamera";
import { useMapFocus } from "@/lib/map/mapFocus";
import { freshFix, useLocation } from "../use-location";
import { useServerInfo } from "../use-server-info";
import { useSteadyHandler } from "../use-steady";

export interface HomeCamera {
  opening: Camera;
  view: MapView | null;
  noteView: (view: MapView) => void;
  fix: LatLng | null;
  /** Nothing says where the user is or was. */
  isLost: boolean;
  locate: () => Promise<void>;
}

async function explainMissingFix(): Promise<void> {
  if (useWhereabouts.getState().status !== "denied")
    return showToast(t("Your position can't be found yet. Check that location is on."), "info");
  if (Platform.OS === "web")
    return showToast(
      t("Location is off for this site. Allow it in your browser's settings."),
      "info",
    );
  const wantsSettings = await askToConfirm({
    title: t("Location is off"),
    message: t("Allow Plumward to use your location to see what grows around you."),
    confirmLabel: t("Open settings"),
    cancelLabel: t("Not now"),
  });
  if (wantsSettings) await Linking.openSettings();
}

/** Where the Map tab looks: where it was left or else the server's area, then at the user, or where another screen asks. */
export function useHomeCamera(
  moveTo: (centre: LatLng, zoom: number) => void,
  showAll: (points: LatLng[]) => void,
): HomeCamera {
  const { status, fix } = useLocation();
  const focus = useMapFocus((state) => state.focus);
  const [opening] = useState(() => lastCamera() ?? WORLD_CAMERA);
  const [view, setView] = useState<MapView | null>(null);
  const camera = view ?? opening;
  const isOnWorld = camera.zoom < ZOOMS.country;

  const showUser = (position: LatLng): void =>
    moveTo(position, camera.zoom > ZOOMS.town ? camera.zoom : ZOOMS.neighbourhood);

  const homeArea = useServerInfo(opening === WORLD_CAMERA)?.homeArea;
  /** The view that the user has not chosen. Null while the map is on its way there. */
  const untouched = useRef<Camera | null>(opening);
  const showHomeArea = useSteadyHandler(([west, south, east, north]: Bbox) => {
    if (fix || untouched.current !== WORLD_CAMERA || !isOnWorld) return;
    untouched.current = null;
    showAll([
      { lat: south, lng: west },
      { lat: north, lng: east },
    ]);
  });
  useEffect(() => {
    if (homeArea) showHomeArea(homeArea);
  }, [homeArea, showHomeArea]);

  // A fix that comes late must not take the map from someone who has started to use it.
  const greetFix = useSteadyHandler(() => {
    if (fix && (isOnWorld || isAlike(camera, untouched.current ?? camera))) showUser(fix);
  });
  const hasFix = fix !== null;
  useEffect(() => greetFix(), [hasFix, greetFix]);

  const showFocus = useSteadyHandler((target: LatLng | LatLng[]) => {
    if (Array.isArray(target)) showAll(target);
    else moveTo(target, Math.max(camera.zoom, ZOOMS.tree));
    useMapFocus.setState({ focus: null });
  });
  useEffect(() => {
    if (focus) showFocus(focus);
  }, [focus, showFocus]);

  return {
    opening,
    view,
    fix,
    isLost: status === "denied" && opening === WORLD_CAMERA && homeArea === null,
    noteView(next) {
      untouched.current ??= next;
      setView(next);
      rememberCamera(next);
    },
    async locate() {
      const position = fix ?? (await freshFix());
      if (position) showUser(position);
      else await explainMissingFix();
    },
  };
}
