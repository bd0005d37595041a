import { afterEach, beforeEach } from "vitest";
import type { FakeBackendOptions } from "@/dev/fakeBackend";
import { startTestServer, type TestServer } from "./testServer";

/** Gives each test of the file a new server with an empty database, through the returned object. */
export function serverPerTest(
  options: FakeBackendOptions | (() => FakeBackendOptions | Promise<FakeBackendOptions>) = {},
) {
  const server = {} as TestServer;
  beforeEach(async () => {
    Object.assign(
      server,
      await startTestServer(typeof options === "function" ? await options() : options),
    );
  });
  afterEach(() => server.close());
  return server;
}
