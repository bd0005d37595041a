import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { appCode } from "../lib/device/appCode";
import { TestDevice } from "../lib/device/TestDevice";
import { LINZ } from "./factories";
import { plainPicture } from "./pictures";
import { dropRow, saveRoute } from "./routeActs";
import type { TestServer } from "./testServer";

const PICKED = "file:///picked.jpg";

/** Uses the app on a phone, at last without a signal, and keeps what it stored and what it showed. */
export async function writeStoredDevice(server: TestServer, file: string) {
  const forager = await server.forager();
  const route = await saveRoute(forager, await dropRow(forager, LINZ, [100, 300]));
  const device = new TestDevice(await appCode("phone"), server.url);
  device.files.set(PICKED, await plainPicture().jpeg().toBuffer());
  const app = await device.openTab();
  app.startSession(forager);
  app.usePreferences.setState({ units: "imperial" });
  app.useDraft.setState({ mode: route.mode, stops: route.stops, legs: route.legs });
  app.useKeptAreas.setState({
    areas: [{ id: randomUUID(), name: "Linz", tiles: ["15/17685/11349"] }],
  });
  app.lookAround(LINZ);
  await device.settle();

  device.link = "down";
  const spot = {
    ...app.draftAt(LINZ),
    snackType: "fig",
    plantId: "ficus-carica",
    description: "Behind the old wall",
    visibility: "private",
    photos: [{ id: randomUUID(), uri: PICKED }],
  };
  const writes = Object.entries({
    harvest: { snackType: "fig", quantity: 1.5, unit: "kg", date: "2026-09-01", note: "For jam" },
    visit: { state: "ripe", seenAt: "2026-09-01T10:00:00+02:00" },
  }).map(([kind, body]) => ({
    kind,
    body: { id: randomUUID(), spotId: spot.id, ...body },
    spotTitle: "Fig",
  }));
  for (const save of [() => app.saveSpot(spot, undefined, 0), () => app.submit({ writes })])
    await Promise.all([save(), device.settle()]);
  device.files.delete(PICKED);

  const stored = {
    accountId: forager.id,
    token: forager.token,
    phone: {
      entries: Object.fromEntries(device.entries),
      files: Object.fromEntries(
        [...device.files].map(([uri, bytes]) => [uri, Buffer.from(bytes).toString("base64")]),
      ),
    },
    shown: app.everythingShown(),
  };
  fs.writeFileSync(file, JSON.stringify(stored), { flag: "wx" });
}
