import androidDialog from "@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import dayjs from "dayjs";
import { Platform, Share } from "react-native";
import { routesApi } from "@/core/api/routes";
import { loadSavedRoute } from "@/lib/routes/draftStore";
import { dropRow, evenly, saveRoute } from "@/test/support/routeActs";
import { at } from "@/test/support/spotActs";
import { renderApp, server } from "../support/renderApp";
import { press, pressText, see } from "../support/screenActions";

test("a route is shared by the phone's share sheet, with the time picked on the device", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const forager = await server.forager();
  const spots = await dropRow(forager, { lat: -33.9, lng: 18.4 }, evenly(2), {
    visibility: "private",
  });
  const route = await saveRoute(forager, spots);
  await renderApp("/saved-routes", forager);
  await press("Options for Sunday round");
  await pressText("Share route");
  await see(/^2 stops aren't public/);
  await press("Set a date and time");

  androidDialog.open.mockResolvedValue({
    action: "timeSetAction",
    timestamp: new Date().setHours(14, 30),
  });
  await press(/^Time: 10:00/);
  if (Platform.OS === "ios") {
    await screen.findByLabelText("Done");
    fireEvent(screen.UNSAFE_getByType("RNDateTimePicker"), "change", {
      nativeEvent: { timestamp: new Date().setHours(14, 30) },
    });
    await press("Done");
  }
  await screen.findByLabelText(/^Time: 2:30/);
  await press("Share the link");

  const message = expect.stringMatching(
    `^Sunday round\nSaturday, .* 2:30.PM\nhttp.*/r/${route.id}$`,
  );
  await waitFor(() => expect(share).toHaveBeenLastCalledWith({ message }));
  const { visibility, startsAt } = await forager.call(routesApi.getRoute, at(route));
  expect([visibility, new Date(startsAt).toString()]).toEqual([
    "link",
    expect.stringMatching(/^Sat .* 14:30:00/),
  ]);
});

test("the stops of a coming outing are in or out of season by its date, and of a past one by today's", async () => {
  const forager = await server.forager();
  const start = dayjs().add(5, "month");
  const spots = await dropRow(forager, { lat: -33.8, lng: 18.4 }, evenly(2), {
    visibility: "private",
    seasonMonths: [start.month() + 1],
  });
  const route = await saveRoute(forager, spots);
  await renderApp("/routes", forager);
  await screen.findByLabelText("Saved routes");
  act(() => loadSavedRoute({ ...route, startsAt: start.subtract(1, "year").toISOString() }));
  await waitFor(() => expect(screen.getAllByText("Out of season")).toHaveLength(2));
  act(() => loadSavedRoute({ ...route, startsAt: start.toISOString() }));
  await see("Starting point");
  expect(screen.queryByText("Out of season")).toBeNull();
});
