// The camera, picture editor and file system of a phone. Import this before anything of the app's.

const ONE_PIXEL_PNG =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==";

/** By uri. A folder holds null. */
const mockDisk = new Map<string, Uint8Array | null>();
const mockResize = jest.fn();

/** Fails wherever the native file system does. */
class MockEntry {
  uri: string;
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }
  get exists() {
    return mockDisk.has(this.uri);
  }
  create({ idempotent }) {
    if (this.exists && !idempotent) throw new Error("It already exists");
    mockDisk.set(this.uri, null);
  }
  copy(to) {
    if (!this.exists || to.exists || !mockDisk.has(to.uri.replace(/\/[^/]*$/, "")))
      throw new Error("It can't be copied");
    mockDisk.set(to.uri, mockDisk.get(this.uri));
  }
  delete() {
    if (!this.exists) throw new Error("It does not exist");
    clearFolder(this.uri);
  }
  bytes = async () => mockDisk.get(this.uri);
}

async function mockSave({ format }) {
  const uri = `file:///cache/${Math.random()}.${format}`;
  mockDisk.set(uri, Uint8Array.from(Buffer.from(ONE_PIXEL_PNG, "base64")));
  return { uri };
}

jest.mock("expo-file-system", () => ({
  File: MockEntry,
  Directory: MockEntry,
  Paths: { document: "file:///documents" },
}));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: (uri) => ({
      resize: (size) => mockResize(uri, size),
      renderAsync: async () => ({ saveAsync: mockSave, release() {} }),
      release() {},
    }),
  },
}));

export const resizes = () => mockResize.mock.calls;

export const filesIn = (folder: string) =>
  [...mockDisk].filter(([uri, bytes]) => bytes && uri.startsWith(folder)).map(([uri]) => uri);

export function clearFolder(folder: string) {
  for (const uri of mockDisk.keys()) if (uri.startsWith(folder)) mockDisk.delete(uri);
}
