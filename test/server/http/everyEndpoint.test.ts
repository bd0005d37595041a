import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { expect, test } from "vitest";
import { errorBodySchema } from "@/core/api/errors";
import { busyAccount, SECRET } from "@/test/support/busyAccount";
import { everythingStored } from "@/test/support/everythingStored";
import { LINZ, newSpot } from "@/test/support/factories";
import { plainPicture } from "@/test/support/pictures";
import { serverPerTest } from "@/test/support/serverPerTest";

const server = serverPerTest({ environment: { RATE_LIMIT_FACTOR: "100" } });

const MALFORMED_TRIES_PER_FIELD = 4;
const malformedValue = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.constantFrom(
      null,
      "",
      "\0 and more text",
      "\ud800 and more text",
      "a".repeat(3000),
      "'; --",
      "%",
      "0000-00",
      "0000-01-01",
      "9~9",
      "1e400",
      1e308,
      2 ** 53,
      -1,
      0.5,
      [],
      [null],
      {},
    ),
  },
  fc.jsonValue({ maxDepth: 2 }),
);

async function listOperations() {
  const { paths } = (await server.guest.request("get", "/openapi.json")).body;
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(
      ([method, { parameters = [], requestBody, "x-access": access }]) => ({
        name: `${method} ${path}`,
        method,
        path,
        access,
        isUpload: Boolean(requestBody?.content["application/octet-stream"]),
        fields: [
          ...parameters,
          ...Object.keys(requestBody?.content["application/json"]?.schema.properties ?? {}).map(
            (name) => ({ name, in: "body" }),
          ),
        ],
      }),
    ),
  );
  expect(operations.length).toBeGreaterThan(100);
  // Deletions go last, and those that end the caller's own sign-in last of all.
  const rank = ({ name, method }) =>
    2 * ["delete /auth/session", "delete /me"].indexOf(name) + Number(method === "delete");
  return operations.sort((a, b) => rank(a) - rank(b));
}

/** A well-formed value for each field, pointing at the account's own things wherever it can. */
function valuesAimedAt({ owner, things }, id) {
  const { privateSpot, groupSpot } = things;
  return {
    ...newSpot({ id, groupId: things.group.id }),
    ...{
      spotId: privateSpot.id,
      firstSpotId: privateSpot.id,
      photoId: things.photo.id,
      userId: owner.id,
    },
    ...{ visitId: things.visit.id, state: "gone", seenAt: "2027-05-02T10:00:00Z" },
    ...{
      stopSpotIds: [privateSpot.id, groupSpot.id],
      stops: [{ spotId: privateSpot.id }, LINZ],
      mode: "walk",
    },
    ...{
      bbox: "14,48,15,49",
      zoom: 17,
      radiusM: 1000,
      q: "busy",
      index: 0,
      kind: "spot",
      stars: 1,
    },
    ...{
      name: "Renamed",
      text: "Hello",
      reason: "Spam",
      isPublic: true,
      active: false,
      enabled: false,
    },
    ...{ quantity: 1, unit: "g", date: "2027-05-02", email: "new@plumward.test", store: "google" },
  };
}

async function send(caller, { method, path, fields, isUpload }, values) {
  const month = path.startsWith("/harvests") ? "2027-05" : 8;
  const valuesIn = (place) =>
    fields
      .filter((field) => field.in === place)
      .map(({ name }) => [name, { month, year: 2027, ...values }[name]])
      .filter(([, value]) => value !== undefined);
  const inUrl = (value) =>
    encodeURIComponent((typeof value === "string" ? value : JSON.stringify(value)).toWellFormed());
  const url = `${path.replace(/{(\w+)}/g, (_, name) => inUrl(values[name]))}?${valuesIn("query")
    .map(([name, value]) => `${name}=${inUrl(value)}`)
    .join("&")}`;
  const body = isUpload
    ? await plainPicture().png().toBuffer()
    : Object.fromEntries(valuesIn("body"));
  return {
    ...(await caller.request(method, url, method === "get" ? undefined : body)),
    sent: url + JSON.stringify(body),
  };
}

test.each(["guest", "stranger"])(
  "a %s reads and changes nothing of another user's through any endpoint",
  async (role) => {
    const account = await busyAccount(server);
    const { publicSpot, publicComment, publicCollection, ...privateThings } = account.things;
    const privateIds = Object.values(privateThings).map(({ id }) => id);
    const caller = role === "guest" ? server.guest : await server.forager("stranger");
    // Anyone may rate and like the public spot, which changes its row.
    const rowsBefore = (await everythingStored(server.db))
      .split("\n")
      .filter(
        (row) =>
          !row.startsWith(`spots (${publicSpot.id}`) &&
          [account.owner.id, ...privateIds].some((id) => row.includes(id)),
      );

    const problems = [];
    for (const operation of await listOperations()) {
      const isTurnedAway = role === "guest" && operation.access !== "guest";
      const isAimed = operation.fields.some(({ name }) => name === "id") && !isTurnedAway;
      for (const id of isAimed
        ? [...privateIds, publicSpot.id, publicComment.id, publicCollection.id, account.owner.id]
        : [randomUUID()]) {
        const { status, body, sent } = await send(caller, operation, valuesAimedAt(account, id));
        const leaks = [
          SECRET,
          account.owner.user.email,
          account.things.group.inviteCode,
          ...privateIds,
        ].filter((secret) => JSON.stringify(body).includes(secret) && !sent.includes(secret));
        const isWrongStatus =
          status >= 500 ||
          (isTurnedAway && status !== 401) ||
          (operation.access === "admin" && status < 400);
        if (isWrongStatus || leaks.length > 0)
          problems.push({ name: operation.name, status, leaks });
      }
    }
    const storedAfter = await everythingStored(server.db);
    expect(problems).toEqual([]);
    expect(rowsBefore.filter((row) => !storedAfter.includes(row))).toEqual([]);
    expect((await server.guest.request("get", `/spots/${publicSpot.id}`)).body).toMatchObject({
      authorId: account.owner.id,
      photoIds: [],
    });
  },
);

test("malformed input gets no 500 from any endpoint", async () => {
  const account = await busyAccount(server);
  const { things } = account;
  const admin = await server.admin();
  const targets = {
    groups: things.group,
    collections: things.collection,
    routes: things.route,
    harvests: things.harvest,
    zones: things.zone,
    pushes: things.push,
    reminders: things.reminder,
    foragers: account.owner,
  };

  const problems = [];
  let seed = 0;
  for (const operation of await listOperations()) {
    const target = targets[operation.path.split("/")[1]] ?? things.privateSpot;
    for (const field of operation.fields) {
      for (const value of fc.sample(malformedValue, {
        seed: seed++,
        numRuns: MALFORMED_TRIES_PER_FIELD,
      })) {
        const values = {
          ...valuesAimedAt(account, operation.path.includes("{id}") ? target.id : randomUUID()),
          [field.name]: value,
        };
        const { status, body } = await send(
          operation.access === "admin" ? admin : account.owner,
          operation,
          values,
        );
        const isFine = status < 400 || (status < 500 && errorBodySchema.safeParse(body).success);
        if (!isFine) problems.push({ name: operation.name, field: field.name, value, status });
      }
    }
  }
  expect(problems).toEqual([]);
});
