import { date, index, numeric, pgEnum, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { HARVEST_UNITS } from "@/core/quantities";
import { instant } from "../columns";
import { owningUser } from "../userColumns";
import { snackType } from "./spots";

export const harvestUnit = pgEnum("harvest_unit", HARVEST_UNITS);

export const harvests = pgTable(
  "harvests",
  {
    userId: owningUser(),
    id: uuid().notNull(),
    /** No foreign key: a harvest outlives its spot, and still says that it had one. */
    spotId: uuid(),
    snackType: snackType().notNull(),
    quantity: numeric({ precision: 9, scale: 3, mode: "number" }).notNull(),
    unit: harvestUnit().notNull(),
    date: date({ mode: "string" }).notNull(),
    note: text(),
    createdAt: instant().notNull(),
  },
  (harvest) => [
    primaryKey({ columns: [harvest.userId, harvest.id] }),
    index("harvests_by_date").on(harvest.userId, harvest.date, harvest.createdAt, harvest.id),
    index("harvests_by_acceptance").on(harvest.userId, harvest.createdAt),
  ],
);
