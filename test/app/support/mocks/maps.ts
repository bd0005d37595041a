import { readdirSync } from "node:fs";
import path from "node:path";

jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({
  __esModule: true,
  default: {},
}));

// The native view under the real MapView: it gets ready, and comes to rest where it is sent.
jest.mock("react-native-maps/src/specs/NativeComponentMapView", () => {
  const { Component, createElement } = jest.requireActual("react");
  class NativeMap extends Component {
    state = { region: this.props.initialRegion };
    componentDidMount() {
      this.props.onMapReady({ nativeEvent: {} });
    }
    restAt = (region) => {
      this.setState({ region });
      this.props.onRegionChangeComplete({ nativeEvent: { region } });
    };
    render() {
      return createElement("RNMapsMapView", { ...this.props, ...this.state, onRest: this.restAt });
    }
  }
  const animateToRegion = (map, region) => map.restAt(JSON.parse(region));
  return { __esModule: true, default: NativeMap, Commands: { animateToRegion } };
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
