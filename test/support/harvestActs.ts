import { randomUUID } from "node:crypto";
import { harvestsApi, type NewHarvest } from "@/core/api/harvests";

export function newHarvest(fields: Partial<NewHarvest> = {}): NewHarvest {
  return {
    id: randomUUID(),
    snackType: "blackberry",
    quantity: 500,
    unit: "g",
    date: "2027-05-03",
    ...fields,
  };
}

export const logHarvest = (forager, fields: Partial<NewHarvest> = {}) =>
  forager.call(harvestsApi.createHarvest, { body: newHarvest(fields) });

export const harvestsOf = async (forager) =>
  (await forager.call(harvestsApi.listHarvests, { query: { limit: 100 } })).items;
