import polyline from "@mapbox/polyline";
import { XMLParser, XMLValidator } from "fast-xml-parser";
import { expect, test } from "vitest";
import { routesApi } from "@/core/api/routes";
import { TOWN_CENTRE } from "@/dev/town/town";
import { dropRow, saveRoute } from "@/test/support/routeActs";
import { townServerPerTest } from "./townServer";

const server = townServerPerTest();
const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: "" });

async function exported(forager, route) {
  const { body: xml, headers } = await forager.request("get", `/routes/${route.id}/gpx`);
  expect(headers["content-type"]).toContain("application/gpx+xml");
  expect(XMLValidator.validate(xml)).toBe(true);
  return { xml, gpx: parser.parse(xml).gpx };
}

test("a route exports as GPX 1.1, with its stops in order and its line as a track", async () => {
  const forager = await server.forager();
  const spots = await dropRow(forager, TOWN_CENTRE, [0, 400, 200]);
  const route = await saveRoute(forager, spots);
  const { xml, gpx } = await exported(forager, route);

  expect(gpx).toMatchObject({
    xmlns: "http://www.topografix.com/GPX/1/1",
    version: "1.1",
    creator: "Plumward",
  });
  expect(Object.keys(gpx).slice(0, 4)).toEqual(["metadata", "wpt", "rte", "trk"]);
  expect(gpx.rte.rtept.map(({ name, lon }) => [name, lon])).toEqual(
    ["1. Apple", "2. Pear", "3. Plum"].map((name, index) => [name, spots[index].lng.toFixed(6)]),
  );
  const [out, on] = route.legs.map(({ line }) => polyline.decode(line, 6));
  expect(gpx.trk.trkseg.trkpt.map(({ lat, lon }) => [+lat, +lon])).toEqual([
    ...out,
    ...on.slice(1),
  ]);
  const heightsM = gpx.trk.trkseg.trkpt.map(({ ele }) => ele);
  const riseM = route.legs.reduce((sum, leg) => sum + leg.ascentM - leg.descentM, 0);
  expect(Math.min(...heightsM)).toBeGreaterThan(210);
  expect(riseM).toBeGreaterThan(3);
  expect(Math.abs(heightsM.at(-1) - heightsM[0] - riseM)).toBeLessThan(1.1);
  const { name, mode, stopSpotIds } = route;
  expect(
    String(await forager.call(routesApi.exportItinerary, { body: { name, mode, stopSpotIds } })),
  ).toBe(xml);
});

test("users' text stays text, and what XML cannot hold is replaced", async () => {
  const forager = await server.forager();
  const markup = `</desc><a b='c'>&nbsp;&amp;&#1;]]>"🍐`;
  const description = `${markup}\u0001\u000e\u001f\uffff\nend`;
  const spots = await dropRow(forager, TOWN_CENTRE, [0, 100], { description, plantName: markup });
  const { gpx } = await exported(
    forager,
    await saveRoute(forager, spots, { name: `\u0008${markup}` }),
  );

  expect(gpx.metadata.name).toBe(`\ufffd${markup}`);
  expect(gpx.wpt[0]).toMatchObject({
    name: `1. ${markup}`,
    desc: `${markup}${"\ufffd".repeat(4)}\nend`,
  });
});

test("positions are plain decimals, with the antimeridian as -180", async () => {
  const forager = await server.forager();
  const spots = [
    await forager.dropSpot({ lat: 1e-7, lng: 180 }),
    await forager.dropSpot({ lat: 0, lng: 179.9999999 }),
  ];
  const { gpx } = await exported(forager, await saveRoute(forager, spots));
  expect([...gpx.wpt, ...gpx.trk.trkseg.trkpt]).toMatchObject(
    Array(4).fill({ lat: "0.000000", lon: "-180.000000" }),
  );
});
