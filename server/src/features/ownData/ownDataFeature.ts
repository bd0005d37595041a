import { ownDataApi } from "@/core/api/ownData";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { getUser } from "../account/accountQueries";
import { deleteAccount } from "./accountDeletion";
import { exportHarvests, exportSpots } from "./dataExports";
import { GEO_JSON, GPX } from "./spotFormats";

export function ownDataFeature(context: Context): Feature {
  return {
    routes: [
      route(ownDataApi.exportSpots, ({ viewerId }) => exportSpots(context.db, viewerId, GEO_JSON)),
      route(ownDataApi.exportSpotsAsGpx, ({ viewerId }) => exportSpots(context.db, viewerId, GPX)),
      route(ownDataApi.exportHarvests, ({ viewerId }) => exportHarvests(context.db, viewerId)),
      route(ownDataApi.deleteMe, async ({ viewer }) => {
        const user = await getUser(context, viewer);
        await deleteAccount(context, viewer.id);
        return user;
      }),
    ],
  };
}
