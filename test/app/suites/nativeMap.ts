import { fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import { createElement } from "react";
import { Platform, StyleSheet } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { MARKER_PICTURES } from "@/assets/markers";
import { MapSurface, type MapSurfaceProps } from "@/components/map/MapSurface";
import { GLYPHS } from "@/core/plants/glyphs";
import { mapCentre, nativeMap, panMapTo } from "../support/mapActions";
import { BARS, setAppState } from "../support/systemActions";

const [HERE, THERE] = [
  { lat: 10, lng: 20 },
  { lat: 11, lng: 21 },
];
const [FIG, NUT, PLUM] = ["fig", "nut", "plum"].map((id) => ({ ...HERE, id, snackType: id }));
const IS_ANDROID = Platform.OS === "android";

const surface = (props: MapSurfaceProps) =>
  createElement(
    SafeAreaInsetsContext,
    { value: BARS },
    createElement(MapSurface, { camera: { centre: HERE, zoom: 15 }, ...props }),
  );
const open = (props: MapSurfaceProps) => renderAsync(surface(props));
const change = (props: MapSurfaceProps) => screen.rerenderAsync(surface(props));

const features = () =>
  nativeMap().findAll(
    ({ type, props }) => typeof type === "string" && (props.coordinate || props.coordinates),
  );
const featureNames = () => features().map(({ props }) => props.accessibilityLabel ?? props.testID);

test("a marker wears its plant's picture, or a skull if that is poisonous", async () => {
  await open({
    spots: [
      { ...NUT, plantId: "juglans-regia" },
      { ...PLUM, isPoisonous: true },
    ],
  });
  expect(featureNames()).toEqual(["Walnut spot", "Plum spot, poisonous"]);
  for (const picture of ["spot_walnut", "spot_poisonous"])
    expect(nativeMap().findAllByProps({ picture })).not.toEqual([]);
  const pictures = GLYPHS.flatMap((glyph) =>
    ["spot", "waiting", "pin"].map((kind) => `${kind}_${glyph}`),
  );
  expect(pictures.filter((picture) => !MARKER_PICTURES[picture])).toEqual([]);
});

test("whatever is new is added at the end, where Android keeps track of it", async () => {
  await open({ spots: [FIG, NUT], lines: [{ points: [HERE, THERE], isDashed: true }] });
  await change({
    spots: [PLUM, NUT, FIG],
    lines: [{ points: [HERE, THERE], isDashed: true }],
    userPosition: HERE,
  });
  expect(featureNames()).toEqual([
    "dashed line",
    "Fig spot",
    "Nut spot",
    "Your position",
    "Plum spot",
  ]);

  await change({ spots: [{ ...FIG, stopNumber: 1 }, PLUM], lines: [{ points: [HERE, THERE] }] });
  expect(featureNames()).toEqual([
    "Plum spot",
    undefined,
    "solid line",
    "Fig spot, stop 1",
    "stop 1",
  ]);
  expect(features().map(({ props }) => StyleSheet.flatten(props.style).position)).toEqual(
    Array(5).fill("static"),
  );
});

test("nothing is added while the app is paused", async () => {
  await open({ spots: [FIG] });
  await setAppState("background");
  await change({ spots: [FIG, NUT] });
  const whilePaused = featureNames();
  await setAppState("active");
  expect([whilePaused, featureNames()]).toEqual([["Fig spot"], ["Fig spot", "Nut spot"]]);
});

test("a map that the system rebuilds is made anew, where the user left it", async () => {
  await open({ spots: [FIG] });
  const first = nativeMap();
  panMapTo(THERE);
  await fireEventAsync(first, "mapReady");
  expect(nativeMap() === first).toBe(false);
  expect([mapCentre(), featureNames()]).toEqual([THERE, ["Fig spot"]]);
});

test("a move glides, unless new padding would stop it on Android", async () => {
  await open({});
  await change({ camera: { centre: THERE, zoom: 15 } });
  expect([mapCentre(), nativeMap().props.lastMove]).toEqual([THERE, "glide"]);
  await change({ padding: { bottom: 300 } });
  expect([mapCentre(), nativeMap().props.lastMove]).toEqual([HERE, IS_ANDROID ? "jump" : "glide"]);
});

test("the padding leaves out the status bar that Apple's map adds", async () => {
  await open({ padding: { top: BARS.top + 66, bottom: 24 } });
  expect(nativeMap().props.mapPadding).toEqual({
    top: IS_ANDROID ? 116 : 66,
    right: 0,
    bottom: 24,
    left: 0,
  });
});

test("a ripe or gone spot wears a badge of its own, and a gone one is faded", async () => {
  const seen = (state) => ({ state, seenOn: new Date().toISOString().slice(0, 10) });
  await open({
    spots: [
      { ...FIG, lastVisit: seen("ripe") },
      { ...NUT, lastVisit: seen("gone") },
    ],
  });
  expect(
    features().map(({ props }) => [
      props.accessibilityLabel,
      props.opacity ?? 1,
      Boolean(props.image),
    ]),
  ).toEqual([
    ["Fig spot, seen ripe", 1, true],
    ["seen ripe", 1, true],
    ["Nut spot, seen as gone", 0.45, true],
    ["seen as gone", 1, true],
  ]);
});
