import { zonesApi } from "@/core/api/zones";
import { HOUR_MS } from "@/core/time";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { deleteOldPushes, listPushes, listPushSpots, markPushesShown } from "./pushQueries";
import { sendZoneAlerts } from "./zoneAlerts";
import { createZone, deleteZone, listZones, updateZone } from "./zoneQueries";

export function zonesFeature(context: Context): Feature {
  const { db } = context;
  return {
    routes: [
      route(zonesApi.listZones, ({ viewerId, query }) => listZones(db, viewerId, query)),
      route(zonesApi.createZone, ({ viewerId, body }) => createZone(context, viewerId, body)),
      route(zonesApi.updateZone, ({ viewerId, params, body }) =>
        updateZone(db, viewerId, params.id, body),
      ),
      route(zonesApi.deleteZone, ({ viewerId, params }) => deleteZone(db, viewerId, params.id)),
      route(zonesApi.listPushes, ({ viewerId, query }) => listPushes(db, viewerId, query)),
      route(zonesApi.markPushesShown, ({ viewerId, body }) =>
        markPushesShown(db, viewerId, body.ids),
      ),
      route(zonesApi.listPushSpots, ({ viewerId, params, query }) =>
        listPushSpots(db, viewerId, params.id, query),
      ),
    ],
    jobs: [
      { name: "send zone alerts", everyMs: 500, run: () => sendZoneAlerts(context) },
      { name: "forget old pushes", everyMs: HOUR_MS, run: () => deleteOldPushes(context) },
    ],
  };
}
