import { once } from "node:events";
import { request } from "node:http";
import pg from "pg";
import { expect, test } from "vitest";
import { runPlumward } from "@/dev/serverProcess";
import { realServers } from "../support/realServer";

const rig = realServers();

test("serve says what is not set up", async () => {
  const { DATA_DIR, DATABASE_URL } = await rig.installation("PostgreSQL");
  const { startLog } = await rig.serve({ DATA_DIR, DATABASE_URL });
  for (const missing of ["PUBLIC_URL", "SMTP_URL", "ADMIN_EMAILS", "no regions"])
    expect(startLog.join()).toContain(missing);
});

test.each([
  ["PORT", "eighty"],
  ["PUBLIC_URL", "plumward.example"],
  ["ADMIN_EMAILS", "nobody"],
  ["RATE_LIMIT_FACTOR", "0"],
])("a bad %s stops the start with one line", async (name, value) => {
  const { exitCode, stderr } = await runPlumward(["serve"], {
    ...(await rig.installation("embedded")),
    PORT: "0",
    [name]: value,
  });
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(new RegExp(`^plumward: Check the setting ${name}\\. .+\n$`));
});

test("a request under way is answered before the server stops", async () => {
  const server = await rig.serve(await rig.installation("PostgreSQL"));
  const call = request(`${server.url}/api/v1/auth/code`, {
    method: "POST",
    headers: { Expect: "100-continue" },
  });
  await once(call, "continue");
  const stopped = server.stop();
  call.end(JSON.stringify({ email: "late@plumward.test" }));
  const [response] = await once(call, "response");
  expect(response.resume().statusCode).toBe(204);
  expect(await stopped).toBe(0);
});

test("a database that a newer release has migrated is refused", async () => {
  const settings = await rig.installation("PostgreSQL");
  await (await rig.serve(settings)).stop();
  const client = new pg.Client(settings.DATABASE_URL);
  await client.connect();
  await client.query(
    "insert into drizzle.__drizzle_migrations (hash, created_at) values ('newer', 9999999999999)",
  );
  await client.end();
  await expect(rig.serve(settings)).rejects.toThrow(
    /A newer release of Plumward has migrated this database/,
  );
});
