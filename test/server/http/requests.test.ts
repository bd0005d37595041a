import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { authApi } from "@/core/api/auth";
import { createLog } from "@/server/src/log";
import { LINZ, newSpot } from "@/test/support/factories";
import { serverPerTest } from "@/test/support/serverPerTest";

describe("any request", () => {
  const logLines: string[] = [];
  const log = createLog("info", { write: (line) => logLines.push(line) });
  const server = serverPerTest({ overrides: { log } });

  async function post(body: string) {
    const response = await fetch(`${server.url}/api/v1/auth/code`, { method: "POST", body });
    return [response.status, (await response.json()).error.code];
  }

  test.each([
    ["broken JSON", '{"email":', 400, "invalid"],
    ["a list for a body", "[]", 400, "invalid"],
    ["a body over 100 kB", JSON.stringify({ email: "a".repeat(100_001) }), 413, "too_large"],
    [
      "nesting past 8 levels",
      `{"email":${"[".repeat(40_000)}${"]".repeat(40_000)}}`,
      413,
      "too_large",
    ],
    [
      "a list of over 2,000 items",
      JSON.stringify({ email: Array(2001).fill(0) }),
      413,
      "too_large",
    ],
  ])("%s is refused in the one error shape", async (_, body, status, code) => {
    expect(await post(body)).toEqual([status, code]);
  });

  test.each([
    ["", 404],
    ["/nowhere", 404],
    ["/me/nowhere", 404],
    ["/spots/%E0%A4%A", 400],
  ])("the path %s gets a %i", async (path, status) => {
    expect(await server.guest.request("get", path)).toMatchObject({
      status,
      body: { error: { message: expect.any(String) } },
    });
  });

  test.each([
    ["gzip, deflate, br", "br"],
    ["gzip, br;q=0", "gzip"],
    ["identity", null],
  ])(
    "a caller that accepts %s gets the same answers, small or large, in that encoding",
    async (accepted, encoding) => {
      const forager = await server.forager();
      for (let count = 0; count < 3; count++) await forager.dropSpot();
      for (const path of [`/nearby?lat=${LINZ.lat}&lng=${LINZ.lng}`, "/openapi.json"]) {
        const response = await fetch(`${server.url}/api/v1${path}`, {
          headers: { "Accept-Encoding": accepted },
        });
        expect(response.headers.get("content-encoding")).toBe(encoding);
        expect(response.headers.get("content-type")).toBe("application/json; charset=utf-8");
        expect(await response.json()).toEqual((await server.guest.request("get", path)).body);
      }
    },
  );

  test("a proxy that TRUST_PROXY does not name is reported in the log, once", async () => {
    const headers = { "X-Forwarded-For": "192.0.2.1" };
    for (let count = 0; count < 2; count++) await fetch(`${server.url}/api/v1/health`, { headers });
    expect(logLines.filter((line) => line.includes("TRUST_PROXY"))).toHaveLength(1);
  });

  test("the log holds no token, code, email address or position, even of a failed query", async () => {
    const email = "secretive@plumward.test";
    await server.guest.call(authApi.requestCode, { body: { email } });
    const code = server.mailbox.latestCode(email);
    const { token } = await server.guest.call(authApi.verifyCode, { body: { email, code } });
    const forager = await server.forager();
    await forager.dropSpot();
    await forager.request("get", `/nearby?lat=${LINZ.lat}&lng=${LINZ.lng}`);
    await server.db
      .execute(sql`select ${email}::int`)
      .catch((err) => log.error({ err }, "A query failed"));

    const logged = logLines
      .map((line) => JSON.stringify({ ...JSON.parse(line), time: 0, pid: 0 }))
      .join();
    expect(logged).toContain('"route":"/spots"');
    expect(logged).toContain('"code":"22P02"');
    for (const secret of [email, code, token, forager.token, LINZ.lat, LINZ.lng])
      expect(logged).not.toContain(String(secret));
  });
});

describe("at a thousandth of the rate limits", () => {
  const server = serverPerTest({ environment: { RATE_LIMIT_FACTOR: "0.001" } });

  async function statusesOf(count, send) {
    const statuses = [];
    while (statuses.length < count) statuses.push((await send()).status);
    return statuses;
  }

  test("a user who is too fast gets a 429 and holds up nobody else", async () => {
    const [hasty, patient] = [await server.forager(), await server.forager()];
    expect(await statusesOf(3, () => hasty.request("get", "/me"))).toEqual([200, 200, 429]);
    expect((await patient.request("get", "/me")).status).toBe(200);
  });

  test("an address that is too fast is told when to come back", async () => {
    expect(await statusesOf(12, () => server.guest.request("get", "/health"))).toEqual(
      Array(12).fill(204),
    );
    expect(await server.guest.request("get", "/health")).toMatchObject({
      status: 429,
      headers: { "retry-after": "60" },
    });
  });

  test("a spot past the day's quota gets a 429", async () => {
    const forager = await server.forager();
    expect(await statusesOf(2, () => forager.request("post", "/spots", newSpot()))).toEqual([
      200, 429,
    ]);
  });
});
