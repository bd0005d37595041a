import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Location from "expo-location";
import type { LatLng } from "@/core/geo";
import { useWhereabouts } from "@/lib/location/locationStore";
import { fromCoordinate, toCoordinate } from "@/lib/map/mapRegion";

const watch = jest.mocked(Location.watchPositionAsync);

/** Changes what the system would answer, unknown to the app. Null denies the permission. */
export function answerLocation(position: LatLng | null, { accuracyM = 8, ageMs = 0 } = {}) {
  const reading = position && {
    coords: { ...toCoordinate(position), accuracy: accuracyM },
    timestamp: Date.now() - ageMs,
  };
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: !!reading });
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ granted: !!reading });
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(reading);
  watch.mockImplementation(async (_options, onReading) => {
    onReading(reading);
    return { remove() {} };
  });
  return reading;
}

/** Call it before `renderApp`, or later to move the phone. */
export function setPhonePosition(position: LatLng | null, options = {}) {
  const reading = answerLocation(position, options);
  act(() => {
    if (reading && useWhereabouts.getState().fix) watch.mock.lastCall?.[1](reading);
    else useWhereabouts.setState(useWhereabouts.getInitialState());
  });
}

/** The native map of the screen in view. */
export const nativeMap = () => screen.getAllByTestId("map").at(-1);

export const mapCentre = () => fromCoordinate(nativeMap().props.region);

const eventAt = (position: LatLng) => ({ nativeEvent: { coordinate: toCoordinate(position) } });

export function longPressMap(position: LatLng) {
  fireEvent(nativeMap(), "longPress", eventAt(position));
}

export function panMapTo(centre: LatLng, deltas = {}) {
  fireEvent(
    nativeMap(),
    "rest",
    {
      ...nativeMap().props.region,
      ...toCoordinate(centre),
      ...deltas,
    },
    "pan",
  );
}

/** By its name: "Plum spot", "Fig spot, private", "Cluster of 3 spots". */
export async function pressMarker(name: string | RegExp) {
  await screen.findByLabelText(name);
  // Looked up again, since a new answer may have replaced the marker meanwhile.
  fireEvent.press(screen.getByLabelText(name), { stopPropagation() {} });
}

export function dragPinTo(position: LatLng) {
  fireEvent(screen.getByLabelText("Pin"), "dragEnd", eventAt(position));
}

export function drawnLines(kind: "solid" | "dashed") {
  return screen
    .queryAllByTestId(`${kind} line`)
    .map(({ props }) => props.coordinates.map(fromCoordinate));
}
