import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

/** Long random histories, and whole files imported. */
const LONG_TESTS = [
  "test/lib/outbox/brokenLink.test.ts",
  "test/server/policy/histories/*.test.ts",
  "test/server/features/map/mapUpkeep.test.ts",
  "test/server/features/{imports,inventories}/*.test.ts",
];

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    // Each worker holds a database in memory.
    maxWorkers: Math.min(8, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        // Files in one worker share a database that is emptied between them: opening one is slow.
        test: {
          name: "unit",
          include: ["test/{core,lib,server,dev}/**/*.test.ts"],
          exclude: LONG_TESTS,
          isolate: false,
        },
      },
      { extends: true, test: { name: "long", include: LONG_TESTS, isolate: false } },
      {
        extends: true,
        test: {
          name: "postgres",
          include: ["test/server/{features,policy,http}/**/*.test.ts"],
          globalSetup: "test/support/postgresSetup.ts",
          isolate: false,
        },
      },
      {
        extends: true,
        test: {
          name: "system",
          fileParallelism: false,
          include: ["test/system/**/*.test.ts"],
          testTimeout: 600_000,
          hookTimeout: 900_000,
        },
      },
    ],
  },
});
