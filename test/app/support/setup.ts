import "react-native-gesture-handler/jestSetup";
import { readdirSync } from "node:fs";

// Each file there stands in for the native side of one library, or a few.
for (const file of readdirSync(`${__dirname}/mocks`)) jest.requireActual(`./mocks/${file}`);

const complaints: unknown[] = [];
for (const level of ["error", "warn"]) console[level] = (...parts) => complaints.push(parts);

afterEach(() => {
  expect(complaints.splice(0)).toEqual([]);
});
