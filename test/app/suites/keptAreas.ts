import { randomUUID } from "node:crypto";
import { fromGeojsonVt } from "@maplibre/vt-pbf";
import { screen, waitFor } from "@testing-library/react-native";
import { bboxAround, offsetBy } from "@/core/geo";
import { bboxOfTile, tileAt, tileName } from "@/core/tiles";
import { noteReachability } from "@/lib/api/connection";
import { estimateArea } from "@/lib/areas/areaEstimate";
import { addArea, refreshArea, removeArea } from "@/lib/areas/areaKeeping";
import { tilesOfView } from "@/lib/areas/areaOutline";
import { middleOf } from "@/lib/map/camera";
import { endSession, startSession } from "@/lib/session/sessionStore";
import { useBrowsedTiles } from "@/lib/spots/browsedTiles";
import { knownSpotsLoaded, noteSpots } from "@/lib/spots/knownSpots";
import { spotsOnDevice } from "@/lib/spots/shownSpots";
import { forgetSpot } from "@/lib/spots/spotForgetting";
import { tilesToKeep } from "@/lib/spots/squareChoice";
import { squareNameOf } from "@/lib/spots/StoredSquares";
import { keepView } from "@/lib/spots/viewKeeping";
import { tileFiles } from "@/lib/storage/tileFiles";
import { editSpot, rate } from "@/test/support/spotActs";
import { answeredCalls, loseReplies, stallReplies } from "../support/badSignal";
import { panMapTo, setPhonePosition } from "../support/mapActions";
import { filesIn } from "../support/phoneFiles";
import { renderApp, server, setAirplaneMode } from "../support/renderApp";
import { press, pressText, see } from "../support/screenActions";

let here = { lat: -33.1, lng: 21 };
let author, reader;

const tilesAround = (centre) => tilesOfView(bboxAround(centre, 500));
const idsOnDevice = () => spotsOnDevice().map(({ id }) => id);
const streetFiles = () => filesIn("file:///documents/tiles");

async function callsOf(work) {
  answeredCalls.length = 0;
  await work();
  return answeredCalls.map((call) => call.replace(/\?tiles.*/, ""));
}

async function crowd(like, count: number) {
  await new Promise((resolve) => setTimeout(resolve, 2));
  noteSpots(Array.from({ length: count }, () => ({ ...like, id: randomUUID() })));
}

beforeEach(async () => {
  here = offsetBy(here, 50_000, 0);
  [author, reader] = [await server.forager(), await server.forager()];
  await knownSpotsLoaded();
  startSession(reader);
  noteReachability(true);
});

test("a look at the map fetches only the squares that the device lacks or that have changed", async () => {
  const near = await author.dropSpot(here);
  const far = await author.dropSpot(offsetBy(here, 0, 1500));
  const tiles = tilesToKeep(here, bboxAround(here, 2000));
  const fetched = (spot) => ["GET /squares", `GET /squares/spots?squares=${squareNameOf(spot)}`];

  expect(await callsOf(() => keepView(tilesToKeep(here), false))).toEqual(fetched(near));
  expect(await callsOf(() => keepView(tiles, false))).toEqual(fetched(far));
  expect(await callsOf(() => keepView(tiles, false))).toEqual([]);
  expect(await callsOf(() => keepView(tiles, true))).toEqual(["GET /squares"]);
  forgetSpot(near.id);
  expect(await callsOf(() => keepView(tiles, true))).toEqual(fetched(near));

  await rate(reader, far, 5);
  await editSpot(author, near, { visibility: "private" });
  expect(await callsOf(() => keepView(tiles, true))).toEqual(fetched(far));
  expect(spotsOnDevice()).toMatchObject([{ id: far.id, myStars: 5 }]);
});

test("nothing pushes a kept area out: looked-at spots go first, and one area too many is refused", async () => {
  const [seen, city, town] = [10, 20, 30].map((km) => offsetBy(here, 0, 1000 * km));
  const [kept, looked] = [await author.dropSpot(here), await author.dropSpot(seen)];
  expect(await refreshArea(addArea("Home", tilesAround(here)))).toBe(true);
  await keepView(tilesToKeep(seen), false);
  const { id } = addArea("City", tilesAround(city));
  await crowd({ ...kept, ...city }, 9999);
  expect(idsOnDevice()).toContain(looked.id);
  expect(useBrowsedTiles.getState().tiles).toContain(squareNameOf(looked));
  await expect(estimateArea(tilesAround(seen))).rejects.toThrow("10,000 spots in all");

  await crowd({ ...kept, ...town }, 3000);
  expect(idsOnDevice()).toHaveLength(13_000);
  expect(idsOnDevice()).not.toContain(looked.id);
  expect(useBrowsedTiles.getState().tiles).not.toContain(squareNameOf(looked));
  await removeArea(id);
  expect(idsOnDevice()).toHaveLength(3001);
  expect(idsOnDevice()).toContain(kept.id);
});

test("a guest's area outlasts a lost reply and a sign-in, leaves with the account, and returns with it", async () => {
  await author.dropSpot(here);
  const secret = await reader.dropSpot({ ...offsetBy(here, 900, 0), visibility: "private" });
  setPhonePosition(here);
  await renderApp("/");
  await screen.findByLabelText("Apple spot");
  await press("Keep this area");
  await see("1 spot, with streets and paths");
  await see(/^About [\d.]+ MB$/);
  loseReplies(/squares\?tiles=14/, 2);
  await pressText("Keep");
  await see("The rest is downloaded once you have a connection.");
  await pressText("Kept areas");
  await setAirplaneMode(false);
  await see("Refreshed just now");

  startSession(reader);
  await see(/^2 spots · /);
  endSession("expired");
  await waitFor(() => expect(streetFiles()).toEqual([]));
  expect(idsOnDevice()).not.toContain(secret.id);
  startSession(reader);
  await waitFor(() => expect(streetFiles()).not.toEqual([]));
  expect(idsOnDevice()).toContain(secret.id);
});

test("in a kept area, a pan does not wait for a signal that is too weak to answer", async () => {
  const there = offsetBy(here, 0, 4000);
  await author.dropSpot(here);
  await author.dropSpot({ ...there, snackType: "fig", description: "Over the far wall" });
  setPhonePosition(here);
  await renderApp("/", reader);
  await screen.findByLabelText("Apple spot");
  await refreshArea(addArea("Valley", tilesOfView(bboxAround(there, 3000))));
  stallReplies(/^GET \/(map|nearby|squares)/);
  panMapTo(there);
  await screen.findByLabelText("Fig spot");
  await see("Over the far wall");
  expect(screen.queryByText("Offline")).toBeNull();
});

test("offline, a phone draws the kept paths and water, and greys out what it lacks", async () => {
  const tile = tileAt(here, 14);
  const centre = middleOf(bboxOfTile(tile));
  setPhonePosition(centre);
  await renderApp("/", reader);
  await refreshArea(addArea("Wood", tilesOfView(bboxAround(centre, 3000))));
  const at = (right, down) => [2048 + right, 2048 + down];
  const ring = (side) => [
    at(-side, -side),
    at(side, -side),
    at(side, side),
    at(-side, side),
    at(-side, -side),
  ];
  const layers = {
    path: { features: [{ type: 2, geometry: [[at(0, 0), at(2048, 2048)]], tags: {} }] },
    water: { features: [{ type: 3, geometry: [ring(200), ring(50).reverse()], tags: {} }] },
  };
  await tileFiles.write(tileName(tile), fromGeojsonVt(layers as never));
  expect(screen.queryByTestId("kept path")).toBeNull();

  await setAirplaneMode(true);
  // The map may have opened on a wide view, and so know more than was kept.
  useBrowsedTiles.setState({ tiles: [] });
  const [, south, east] = bboxOfTile(tile);
  expect((await screen.findByTestId("kept path")).props.coordinates).toEqual([
    { latitude: expect.closeTo(centre.lat, 5), longitude: expect.closeTo(centre.lng, 5) },
    { latitude: south, longitude: east },
  ]);
  expect(screen.getByTestId("kept water").props.holes).toHaveLength(1);
  expect(screen.queryByText("Grey parts may have more spots.")).toBeNull();
  panMapTo(offsetBy(centre, 9000, 0));
  await see("Grey parts may have more spots.");
  expect(screen.getAllByTestId("shade")).toHaveLength(9);

  panMapTo(centre);
  await setAirplaneMode(false);
  await waitFor(() => expect(screen.queryAllByTestId(/^(kept |shade)/)).toHaveLength(0));
});
