import { expect, test } from "vitest";
import { serverInfoApi } from "@/core/api/serverInfo";
import { serverPerTest } from "@/test/support/serverPerTest";

const server = serverPerTest({
  environment: { OPERATOR_NAME: "The Hedgerow Club", EVERYONE_PREMIUM: "true" },
});
const info = () => server.guest.call(serverInfoApi.getServerInfo);

test("the map opens where most public spots are, or else on a region, or else nowhere", async () => {
  const forager = await server.forager();
  await forager.dropSpot({ lat: 47.3, lng: 9.7, visibility: "private" });
  expect(await info()).toEqual({
    operatorName: "The Hedgerow Club",
    isEveryonePremium: true,
    homeArea: null,
  });

  server.context.regionStore.regions = () => [{ bbox: [1, 42, 2, 43] }] as never;
  expect((await info()).homeArea).toEqual([1, 42, 2, 43]);

  for (const [lat, lng] of [
    [47.1, 9.5],
    [47.2, 9.6],
    [-33.9, 18.4],
  ])
    await forager.dropSpot({ lat, lng });
  expect((await info()).homeArea).toEqual([9.5, 47.1, 9.6, 47.2]);
});
