import { readdirSync } from "node:fs";
import path from "node:path";

jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({
  __esModule: true,
  default: {},
}));

// The native view under the real MapView: it gets ready, and comes to rest where it is sent.
jest.mock("react-native-maps/src/specs/NativeComponentMapView", () => {
  const { Component, createElement } = jest.requireActual("react");
  const { Dimensions } = jest.requireActual("react-native");
  const { NO_PADDING, sizeWithin } = jest.requireActual("@/lib/map/camera");
  const { fromCoordinate, toRegion } = jest.requireActual("@/lib/map/mapRegion");
  class NativeMap extends Component {
    state = { region: this.props.initialRegion ?? this.regionOf(this.props.initialCamera) };
    regionOf({ center, zoom }) {
      const size = sizeWithin(Dimensions.get("window"), this.props.mapPadding ?? NO_PADDING);
      return toRegion({ centre: fromCoordinate(center), zoom }, size);
    }
    componentDidMount() {
      this.props.onMapReady({ nativeEvent: {} });
    }
    restAt = (region, lastMove) => {
      this.setState({ region, lastMove });
      this.props.onRegionChangeComplete({ nativeEvent: { region, isGesture: lastMove === "pan" } });
    };
    render() {
      return createElement("RNMapsMapView", { ...this.props, ...this.state, onRest: this.restAt });
    }
  }
  const Commands = {
    animateToRegion: (map, region, ms) => map.restAt(JSON.parse(region), ms ? "glide" : "jump"),
    animateCamera: (map, camera) => map.restAt(map.regionOf(JSON.parse(camera)), "glide"),
    setCamera: (map, camera) => map.restAt(map.regionOf(JSON.parse(camera)), "jump"),
  };
  return { __esModule: true, default: NativeMap, Commands };
});

// Metro finds "plum@3x.png" by the name "plum.png", and Jest does not.
const PICTURES = path.resolve("assets/markers");
for (const file of readdirSync(PICTURES).filter((name) => name.endsWith("@3x.png"))) {
  const uri = file.replace("@3x.png", "");
  jest.doMock(path.join(PICTURES, `${uri}.png`), () => ({ uri }), { virtual: true });
}

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
