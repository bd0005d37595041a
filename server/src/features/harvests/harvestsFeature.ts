import { harvestsApi } from "@/core/api/harvests";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { getHarvest, getHarvestStats, getHarvestYear, listHarvests } from "./harvestReads";
import { createHarvest, deleteHarvest, updateHarvest } from "./harvestWrites";

export function harvestsFeature(context: Context): Feature {
  const { db } = context;
  return {
    routes: [
      route(harvestsApi.createHarvest, ({ viewerId, body }) =>
        createHarvest(context, viewerId, body),
      ),
      route(harvestsApi.listHarvests, ({ viewerId, query }) => listHarvests(db, viewerId, query)),
      route(harvestsApi.getHarvestStats, ({ viewerId, query }) =>
        getHarvestStats(db, viewerId, query.month),
      ),
      route(harvestsApi.getHarvestYear, ({ viewerId, query }) =>
        getHarvestYear(db, viewerId, query.year),
      ),
      route(harvestsApi.getHarvest, ({ viewerId, params }) => getHarvest(db, viewerId, params.id)),
      route(harvestsApi.updateHarvest, ({ viewerId, params, body }) =>
        updateHarvest(context, viewerId, params.id, body),
      ),
      route(harvestsApi.deleteHarvest, ({ viewerId, params }) =>
        deleteHarvest(context, viewerId, params.id),
      ),
    ],
  };
}
