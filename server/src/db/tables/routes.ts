import { boolean, index, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { TRAVEL_MODES } from "@/core/travelModes";
import { instant } from "../columns";
import { owningUser } from "../userColumns";

export const travelMode = pgEnum("travel_mode", TRAVEL_MODES);

/** Holds no position, line or total: each read works them out from the spots that can be seen then. */
export const routes = pgTable(
  "routes",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owningUser(),
    name: text().notNull(),
    mode: travelMode().notNull(),
    roundTrip: boolean().notNull().default(false),
    startFromHere: boolean().notNull().default(false),
    stopSpotIds: uuid().array().notNull(),
    createdAt: instant().notNull(),
  },
  (route) => [index("routes_by_user").on(route.userId, route.createdAt, route.id)],
);

export type RouteRow = typeof routes.$inferSelect;
