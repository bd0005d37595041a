jest.mock("expo-file-system", () => {
  const { Entry } = jest.requireActual("../phoneFiles");
  return {
    File: Entry,
    Directory: Entry,
    Paths: { document: "file:///documents", cache: "file:///cache" },
  };
});
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  requestCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => {
  const { resize, savePicture } = jest.requireActual("../phoneFiles");
  return {
    SaveFormat: { JPEG: "jpeg", WEBP: "webp" },
    ImageManipulator: {
      manipulate: (uri) => ({
        resize: (size) => resize(uri, size),
        renderAsync: async () => ({ saveAsync: savePicture, release() {} }),
        release() {},
      }),
    },
  };
});
