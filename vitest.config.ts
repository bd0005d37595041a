import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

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
          isolate: false,
        },
      },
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
