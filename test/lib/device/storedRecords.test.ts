import { expect, test } from "vitest";
import { LINZ } from "@/test/support/factories";
import { serverPerTest } from "@/test/support/serverPerTest";
import {
  firstReleaseDevice,
  ITS_QUEUE_SYNCED,
  storedDevice,
  syncedBy,
} from "@/test/support/storedDevice";
import { appCode } from "./appCode";
import { TestDevice } from "./TestDevice";

const server = serverPerTest();

async function offlinePhone({ entries, files }) {
  const device = new TestDevice(await appCode("phone"), server.url);
  device.entries = new Map(Object.entries(entries));
  for (const [uri, bytes] of Object.entries(files))
    device.files.set(uri, new Uint8Array(Buffer.from(bytes, "base64")));
  device.link = "down";
  return device;
}

test.each(["1.1.0"])(
  "a phone left by release %s shows what it showed, and syncs",
  async (release) => {
    const forager = await server.forager();
    const { phone, shown } = storedDevice(release, forager);
    const device = await offlinePhone(phone);
    const app = await device.openTab();
    await device.settle();
    expect(app.everythingShown()).toMatchObject(shown);

    device.link = "up";
    app.comeToForeground();
    await device.settle();
    const synced = await syncedBy(forager);
    expect(synced).toMatchObject(ITS_QUEUE_SYNCED);
    expect(synced.spot.lastVisit).toEqual({ state: "ripe", seenOn: "2026-09-01" });
  },
);

test("a phone left by release 1.0.0 opens whole with no signal, and then syncs", async () => {
  const forager = await server.forager();
  const { phone, stops } = firstReleaseDevice(forager);
  const device = await offlinePhone(phone);
  const upgrading = await device.openTab();
  await device.settle();
  upgrading.close();

  const app = await device.openTab();
  await device.settle();
  expect(app.useSession.getState()).toMatchObject({
    token: forager.token,
    user: { handle: "fig_keeper" },
  });
  expect(app.usePreferences.getState().units).toBe("imperial");
  expect(app.useDraft.getState()).toMatchObject({
    mode: "cycle",
    stops: stops.map((spot) => ({ spot })),
  });
  expect(app.lastCamera()).toEqual({ centre: LINZ, zoom: 16 });
  expect(app.draftAt(LINZ).visibility).toBe("private");
  expect(
    app
      .spotsOnDevice()
      .map(({ snackType }) => snackType)
      .sort(),
  ).toEqual(["fig", "pear", "plum"]);

  device.link = "up";
  app.comeToForeground();
  await device.settle();
  expect(await syncedBy(forager)).toMatchObject(ITS_QUEUE_SYNCED);
  expect(device.files.size).toBe(0);
});

test("two tabs that change one record at once keep both changes, and share a sign-out", async () => {
  const forager = await server.forager();
  const device = new TestDevice(await appCode("browser"), server.url);
  device.entries.set("plumward.records.device.preferences", '{"version":1,"state":{"units":7}}');
  const tabs = [await device.openTab(), await device.openTab()];
  tabs[0].startSession(forager);
  await device.settle();
  const { stops } = firstReleaseDevice(forager);
  for (const [index, spot] of stops.entries())
    tabs[index].useDraft.setState((draft) => ({
      stops: [...draft.stops, { spotId: spot.id, spot }],
    }));
  await device.settle();
  for (const app of tabs) {
    expect(app.useDraft.getState().stops).toMatchObject(stops.map(({ id }) => ({ spotId: id })));
    expect(app.usePreferences.getState().units).toBe("metric");
  }

  tabs[1].endSession("signed out");
  await device.settle();
  expect([tabs[0].currentAccountId(), tabs[0].useDraft.getState().stops]).toEqual([null, []]);
  expect([...device.entries].join()).not.toContain(forager.id);
});
