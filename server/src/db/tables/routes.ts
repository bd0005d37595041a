import { sql } from "drizzle-orm";
import { boolean, check, index, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { ROUTE_VISIBILITIES } from "@/core/api/routes";
import { TRAVEL_MODES } from "@/core/travelModes";
import { instant } from "../columns";
import { owningUser } from "../userColumns";
import { groups } from "./groups";

export const travelMode = pgEnum("travel_mode", TRAVEL_MODES);
export const routeVisibility = pgEnum("route_visibility", ROUTE_VISIBILITIES);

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
    visibility: routeVisibility().notNull().default("private"),
    groupId: uuid().references(() => groups.id),
    startsAt: instant(),
    /** A page with no script cannot ask its reader's clock. */
    timeZone: text().notNull().default("UTC"),
    createdAt: instant().notNull(),
  },
  (route) => [
    index("routes_by_user").on(route.userId, route.createdAt, route.id),
    index("routes_by_group")
      .on(route.groupId)
      .where(sql`group_id is not null`),
    check("routes_group_matches_visibility", sql`(visibility = 'group') = (group_id is not null)`),
  ],
);

export type RouteRow = typeof routes.$inferSelect;
