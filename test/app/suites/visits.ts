import { screen, waitFor } from "@testing-library/react-native";
import { DEFAULT_PAGE_SIZE } from "@/core/api/paging";
import { visitsApi } from "@/core/api/visits";
import { DAY_MS } from "@/core/time";
import { foragers } from "@/test/support/communityActs";
import { visit, visitsOf } from "@/test/support/visitActs";
import { renderApp, server, setAirplaneMode } from "../support/renderApp";
import { press, pressText, see } from "../support/screenActions";

const picker = jest.requireMock("expo-image-picker");
const PLACE = { lat: 57.7, lng: 11.9 };

test("a visit and its camera photo wait out airplane mode, and then reach another's spot", async () => {
  const [author, visitor] = await foragers(server, 2);
  const spot = await author.dropSpot(PLACE);
  await renderApp(`/spot/${spot.id}`, visitor);
  await see("How is it today?");
  await setAirplaneMode(true);
  await press("Ripe");
  await see("Your visit, waiting to sync");
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue({
    assets: [{ uri: "tree.heic", width: 3024, height: 4032 }],
  });
  await press("Add a photo");
  await pressText("Take a photo");
  await screen.findByLabelText("Enlarge photo of a visit");
  expect(await visitsOf(author, spot)).toEqual([]);

  await setAirplaneMode(false);
  await waitFor(async () =>
    expect(await visitsOf(author, spot)).toMatchObject([
      { state: "ripe", photoId: expect.any(String) },
    ]),
  );
});

test("the earlier visits still come when the last one listed has been taken back", async () => {
  const [author, visitor] = await foragers(server, 2);
  const spot = await author.dropSpot(PLACE);
  const daysAgo = (days) => new Date(Date.now() - days * DAY_MS).toISOString();
  await visit(visitor, spot, "unripe", daysAgo(DEFAULT_PAGE_SIZE + 1));
  const visits = [];
  for (let days = 1; days <= DEFAULT_PAGE_SIZE; days++)
    visits.push(await visit(visitor, spot, "ripe", daysAgo(days)));
  await renderApp(`/spot/${spot.id}`);
  await press("Earlier visits");
  await visitor.call(visitsApi.deleteVisit, { params: visits.at(-1).params });
  await press("Show more");
  await see(/^Unripe, seen/);
});
