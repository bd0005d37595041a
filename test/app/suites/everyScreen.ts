import { createPathConfigForStaticNavigation } from "@react-navigation/native";
import { screen, waitFor } from "@testing-library/react-native";
import { RootStack } from "@/app/navigators";
import { remindersApi } from "@/core/api/reminders";
import { zonesApi } from "@/core/api/zones";
import { queryClient } from "@/lib/api/queryCache";
import { dateOf } from "@/lib/format/calendar";
import { block, createGroup, follow, foragers } from "@/test/support/communityActs";
import { logHarvest } from "@/test/support/harvestActs";
import { createCollection, dropRow, saveRoute, shareRoute } from "@/test/support/routeActs";
import { comment, report } from "@/test/support/spotActs";
import { setPhonePosition } from "../support/mapActions";
import { strayWordsOnScreen } from "../support/pseudoScreens";
import { renderApp, server } from "../support/renderApp";

const PLACE = { lat: 64.1, lng: -21.9 };

/** By address: a text that it shows once loaded, and what its parameter names. */
const SCREENS = {
  "": ["Bramley"],
  routes: ["Suggest a loop"],
  harvests: [/For jam/],
  community: ["Ripe now"],
  profile: ["Russet"],
  "*": ["That link leads nowhere"],
  "account/delete": ["Delete account"],
  "alert/:id": ["Bramley", "push"],
  blocked: ["Unblock"],
  "collection/:id": ["Bramley", "collection"],
  collections: ["Best apples"],
  credits: ["Data credits"],
  "forager/:id/followers": [/^@user_/, "friend"],
  "forager/:id/following": [/^@user_/, "friend"],
  "forager/:id": ["Bramley", "friend"],
  foragers: ["Find a forager"],
  "group/:id": ["No group spots yet", "group"],
  guide: ["No route to follow"],
  "harvest/:id": ["Save harvest", "harvest"],
  "harvest/new": ["Save harvest"],
  inbox: [/now follows you/],
  "invite/:code": ["Join group", "invite"],
  "join/:code": ["Join group", "invite"],
  "kept-areas": ["No areas kept yet"],
  outbox: ["Everything is synced"],
  "r/:id": ["Take a copy", "route"],
  reminders: ["Plum"],
  review: [/Not an apple/],
  "route/:id": ["Take a copy", "route"],
  "s/:id": ["Ripe now", "spot"],
  "saved-routes": ["Apple round"],
  settings: ["Sign out"],
  shop: ["Willow Wreath"],
  "sign-in": ["Email me a code"],
  "sign-in/link": ["Email me a code"],
  "spot/:id": ["Ripe now", "spot"],
  "spot/correct/:id": ["Send correction", "spot"],
  "spot/edit/:id": ["Save spot", "ownSpot"],
  "spot/new": ["Save spot"],
  upgrade: ["Route stops"],
  imports: ["Choose a file"],
  "watch-zones": ["Harbour"],
  "zone/new": ["Save zone"],
};

let forager, visitors, ids;

beforeAll(async () => {
  const [friend, pest] = await foragers(server, 2);
  forager = await server.forager();
  visitors = { review: await server.admin(), "sign-in": undefined, "sign-in/link": undefined };
  await forager.call(zonesApi.createZone, { body: { name: "Harbour", ...PLACE, radiusM: 1000 } });
  await forager.call(remindersApi.createReminder, { body: { snackType: "plum", month: 8 } });
  await Promise.all([follow(forager, friend), follow(friend, forager), block(forager, pest)]);
  const spots = await dropRow(friend, PLACE, [50, 250], { plantName: "Bramley" });
  await comment(friend, spots[0], "Ripe now");
  await report(pest, "spot", spots[1], "Not an apple");
  await saveRoute(forager, spots, { name: "Apple round" });
  ids = {
    friend: friend.id,
    route: (await shareRoute(friend, await saveRoute(friend, spots, { name: "Apple round" }))).id,
    spot: spots[0].id,
    ownSpot: (await forager.dropSpot({ ...PLACE, plantName: "Russet" })).id,
    collection: (await createCollection(forager, { name: "Best apples" }, spots)).id,
    group: (await createGroup(forager)).id,
    invite: (await createGroup(friend)).inviteCode,
    harvest: (await logHarvest(forager, { note: "For jam", date: dateOf(new Date()) })).id,
    push: await waitFor(async () => (await forager.call(zonesApi.listPushes)).items[0].id),
  };
});

const addressesIn = (screens) =>
  Object.values(screens).flatMap(({ path, alias = [], screens: nested }) =>
    nested ? addressesIn(nested) : [path, ...alias],
  );

test("the list has each address", () => {
  const addresses = addressesIn(createPathConfigForStaticNavigation(RootStack));
  expect(Object.keys(SCREENS).sort()).toEqual(addresses.sort());
});

test.each(Object.entries(SCREENS))(
  "/%s opens from a cold start, and has no word that cannot be translated",
  async (route, [text, subject]) => {
    const path = route.replace(/:\w+/, ids[subject]).replace("*", "nowhere");
    const query = route === "spot/new" ? `?lat=${PLACE.lat}&lng=${PLACE.lng}` : "";
    setPhonePosition(PLACE);
    await renderApp(`/${path}${query}`, route in visitors ? visitors[route] : forager);
    await screen.findAllByText(text);
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(await strayWordsOnScreen()).toEqual([]);
  },
);
