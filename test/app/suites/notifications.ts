import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { Linking } from "react-native";
import { accountApi } from "@/core/api/account";
import { remindersApi } from "@/core/api/reminders";
import { zonesApi } from "@/core/api/zones";
import { signOut } from "@/lib/auth/signOut";
import { renderApp, server } from "../support/renderApp";

const system = jest.mocked(Notifications);
const PLACE = { lat: 61.5, lng: 23.7 };

beforeEach(() => {
  system.getPermissionsAsync.mockResolvedValue({ granted: true });
  system.scheduleNotificationAsync.mockClear();
});
afterEach(() => {
  system.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
});

test("the background task shows a zone's push once, on a registered device", async () => {
  const watcher = await server.forager();
  await watcher.call(zonesApi.createZone, { body: { name: "Home", ...PLACE, radiusM: 1000 } });
  await renderApp("/watch-zones", watcher);
  await screen.findByText("Home");
  const spot = await (await server.forager()).dropSpot(PLACE);
  await waitFor(async () =>
    expect((await watcher.call(zonesApi.listPushes)).items).toHaveLength(1),
  );

  const [, backgroundTask] = jest.mocked(defineTask).mock.lastCall;
  await Promise.all([backgroundTask(), backgroundTask()]);
  expect(system.scheduleNotificationAsync.mock.calls).toMatchObject([
    [
      {
        content: {
          title: "Home",
          body: "A new apple spot was added.",
          data: { path: `/spot/${spot.id}` },
        },
      },
    ],
  ]);
  await waitFor(async () => expect((await watcher.call(accountApi.getMe)).pushId).not.toBeNull());
});

test("a device that signs in later shows only the alerts that no other has shown", async () => {
  const [watcher, finder] = [
    await server.forager(undefined, { isPremium: true }),
    await server.forager(),
  ];
  for (const [name, lat] of [
    ["Shown", 62],
    ["Missed", 63],
  ]) {
    await watcher.call(zonesApi.createZone, { body: { name, ...PLACE, lat, radiusM: 1000 } });
    await finder.dropSpot({ ...PLACE, lat });
  }
  const shownId = await waitFor(async () => {
    const { items } = await watcher.call(zonesApi.listPushes);
    expect(items).toHaveLength(2);
    return items.find(({ zoneName }) => zoneName === "Shown").id;
  });
  await watcher.call(zonesApi.markPushesShown, { body: { ids: [shownId] } });

  await renderApp("/watch-zones", watcher);
  await waitFor(() =>
    expect(system.scheduleNotificationAsync.mock.calls).toMatchObject([
      [{ content: { title: "Missed" } }],
    ]),
  );
});

test("a tap that launches the app opens its spot", async () => {
  const spot = await (
    await server.forager()
  ).dropSpot({ ...PLACE, description: "Opened from a notification" });
  system.getLastNotificationResponse.mockReturnValueOnce({
    notification: {
      date: 1,
      request: { identifier: "push", content: { data: { path: `/spot/${spot.id}` } } },
    },
  });
  await renderApp("/profile");
  expect(await screen.findByText(spot.description)).toBeOnTheScreen();
});

test("reminders are one yearly notification a month at 09:00, cancelled on sign-out", async () => {
  const forager = await server.forager();
  for (const snackType of ["plum", "apple"])
    await forager.call(remindersApi.createReminder, { body: { snackType, month: 8 } });
  await renderApp("/reminders", forager);
  await screen.findByText("Plum");
  await waitFor(() =>
    expect(system.scheduleNotificationAsync.mock.calls).toMatchObject([
      [
        {
          content: { title: "Ripe in August", body: "Time to look for: Apple, Plum." },
          trigger: { type: "yearly", month: 7, day: 1, hour: 9, minute: 0 },
        },
      ],
    ]),
  );

  system.cancelAllScheduledNotificationsAsync.mockClear();
  await act(async () => signOut());
  await waitFor(() => expect(system.cancelAllScheduledNotificationsAsync).toHaveBeenCalled());
  expect(system.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test.each(["/watch-zones", "/reminders"])(
  "with notifications blocked, %s links to the system's settings",
  async (path) => {
    system.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
    const openSettings = jest.spyOn(Linking, "openSettings").mockClear().mockResolvedValue();
    await renderApp(path, await server.forager());
    fireEvent.press(await screen.findByText("Open settings"));
    expect(openSettings).toHaveBeenCalledTimes(1);
  },
);

test("a zone is added by place search, with its radius from the slider", async () => {
  const forager = await server.forager();
  await renderApp("/zone/new", forager);
  fireEvent.changeText(screen.getByLabelText("Search a place"), "Tromso");
  fireEvent.press((await screen.findAllByText(/Tromsø/))[0]);
  fireEvent(screen.getByLabelText("Radius"), "valueChange", 2500);
  fireEvent.press(screen.getByRole("button", { name: "Save zone" }));
  await screen.findByText("Zone saved");
  const { items } = await forager.call(zonesApi.listZones);
  expect(items).toMatchObject([
    { name: "Watch zone", radiusM: 2500, lat: expect.closeTo(69.65, 1) },
  ]);
});
