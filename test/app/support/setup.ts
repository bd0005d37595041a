import "react-native-gesture-handler/jestSetup";
import { readdirSync } from "node:fs";

process.env.EXPO_PUBLIC_SERVER_URL = JSON.parse(process.env.BACKEND_URLS)[process.env.EXPO_OS];

// Of Intl, Hermes has only these.
const IN_HERMES = ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"];
for (const name of Object.getOwnPropertyNames(Intl))
  if (!IN_HERMES.includes(name)) Reflect.deleteProperty(Intl, name);

// Most files there stand in for the native side of one library, or a few.
for (const file of readdirSync(`${__dirname}/mocks`)) jest.requireActual(`./mocks/${file}`);

// Each use of one of React Native's exports would go through Jest's slow `require` again.
const reactNative = jest.requireActual("react-native");
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let value;
  if (get) Reflect.defineProperty(reactNative, name, { get: () => (value ??= get()) });
}

// Jest's own window is wide enough for a tablet's layout.
const { Dimensions } = reactNative;
const narrow = { ...Dimensions.get("window"), width: 600 };
Dimensions.set({ window: narrow, screen: narrow });

// Otherwise every test would race a screen's second frame. The browser tests draw both.
jest.mock("@/hooks/use-first-frame", () => ({ useIsPastFirstFrame: () => true }));

// React records a stack for every element, and Jest would have each be 100 calls deep.
beforeAll(() => void (Error.stackTraceLimit = 3));

const complaints: unknown[] = [];
for (const level of ["error", "warn"]) console[level] = (...parts) => complaints.push(parts);

afterEach(() => {
  expect(complaints.splice(0)).toEqual([]);
});
