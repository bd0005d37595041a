jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  getRandomValues: (bytes) => jest.requireActual("node:crypto").randomFillSync(bytes),
}));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));
jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock("react-native/Libraries/AppState/AppState", () => {
  const { DeviceEventEmitter } = jest.requireActual("react-native");
  const addEventListener = (type, listener) =>
    DeviceEventEmitter.addListener(`appState ${type}`, listener);
  return { __esModule: true, default: { currentState: "active", addEventListener } };
});
jest.mock("react-native/Libraries/Linking/Linking", () => {
  const { DeviceEventEmitter } = jest.requireActual("react-native");
  const Linking = {
    addEventListener: (type, listener) => DeviceEventEmitter.addListener(type, listener),
    getInitialURL: jest.fn(),
    canOpenURL: jest.fn(async () => true),
    openURL: jest.fn(),
    openSettings: jest.fn(),
  };
  return { __esModule: true, default: Linking };
});
jest.mock("react-native-safe-area-context", () => ({
  ...jest.requireActual("react-native-safe-area-context"),
  initialWindowMetrics: {
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
    frame: { x: 0, y: 0, ...jest.requireActual("react-native").Dimensions.get("window") },
  },
}));
