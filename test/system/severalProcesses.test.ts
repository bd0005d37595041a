import { beforeEach, expect, test } from "vitest";
import { accountApi } from "@/core/api/account";
import { authApi } from "@/core/api/auth";
import { mapApi } from "@/core/api/map";
import { spotsApi } from "@/core/api/spots";
import { zonesApi } from "@/core/api/zones";
import { offsetBy } from "@/core/geo";
import { apiClient } from "../support/apiClient";
import { LINZ, newSpot } from "../support/factories";
import { realServers } from "../support/realServer";

const rig = realServers();
let urls: string[];

// All three start, and so migrate the empty database, at the same moment.
beforeEach(async () => {
  const settings = await rig.installation("PostgreSQL");
  urls = (await Promise.all([1, 2, 3].map(() => rig.serve(settings)))).map(({ url }) => url);
});

/** Makes a call so many times at once, spread over the processes. */
const spread = (times, token, call) =>
  Promise.all(
    Array.from({ length: times }, (_, index) =>
      call(apiClient(urls[index % urls.length], token), index),
    ),
  );

const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length;

test("three processes share sign-in codes, sign-outs and the limits on guessing", async () => {
  const email = "sloe@plumward.test";
  await apiClient(urls[0]).call(authApi.requestCode, { body: { email } });
  const code = rig.mailbox.latestCode(email);
  expect(
    countOf(
      await spread(3, undefined, (api) => api.request("post", "/auth/verify", { email, code })),
      200,
    ),
  ).toBe(1);
  expect(
    countOf(await spread(9, undefined, (api) => api.request("post", "/auth/code", { email })), 204),
  ).toBe(4);

  const { token } = await rig.signIn(urls[1], "guesser");
  const guesses = await spread(18, token, (api) =>
    api.request("post", "/groups/join", { inviteCode: "ABCDEFGH" }),
  );
  expect(countOf(guesses, 429)).toBe(8);

  await apiClient(urls[0], token).call(authApi.signOut);
  expect(countOf(await spread(3, token, (api) => api.request("get", "/me")), 401)).toBe(3);
});

test("three processes save each spot once, count it once and alert once", async () => {
  const [watcher, finder] = [
    await rig.signIn(urls[0], "watcher"),
    await rig.signIn(urls[1], "finder"),
  ];
  await watcher.call(zonesApi.createZone, { body: { ...LINZ, radiusM: 5000 } });
  const spots = Array.from({ length: 9 }, (_, index) => newSpot(offsetBy(LINZ, 100 * index, 0)));
  await spread(27, finder.token, (api, index) =>
    api.call(spotsApi.createSpot, { body: spots[Math.floor(index / 3)] }),
  );

  const pushes = async () => (await watcher.call(zonesApi.listPushes)).items;
  await expect.poll(pushes, { timeout: 20_000 }).not.toEqual([]);
  const maps = await spread(3, undefined, (api) =>
    api.call(mapApi.getMap, { query: { bbox: [-180, -90, 180, 90], zoom: 0 } }),
  );
  for (const map of maps) expect(map).toMatchObject({ clusters: [{ count: 9 }], spots: [] });
  expect(await finder.call(accountApi.getMe)).toMatchObject({ balance: 90 });
  expect(await pushes()).toHaveLength(1);
});
