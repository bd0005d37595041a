import { readdirSync } from "node:fs";
import path from "node:path";
import { resetPhone } from "./support/renderApp";

beforeEach(resetPhone);

// Jest loads the whole app anew for each test file, so the suites share this one.
// Run a single suite with `npx jest -t "^map"`.
for (const file of readdirSync(`${__dirname}/suites`))
  describe(path.parse(file).name, () => void jest.requireActual(`./suites/${file}`));
