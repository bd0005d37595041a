import { sql } from "drizzle-orm";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { owningSpot } from "../spotColumns";
import { owningUser } from "../userColumns";

export const LAT_BANDS_PER_DEGREE = 20;

export const watchZones = pgTable(
  "watch_zones",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owningUser(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** With `lng`, finds the zones near a point through an ordinary index. */
    latBand: integer()
      .notNull()
      .generatedAlwaysAs(sql.raw(`floor(lat * ${LAT_BANDS_PER_DEGREE})::int`)),
    radiusM: integer().notNull(),
    active: boolean().notNull().default(true),
    lastPushAt: instant(),
    createdAt: instant().notNull(),
  },
  (zone) => [
    index("watch_zones_by_user").on(zone.userId, zone.createdAt, zone.id),
    index("watch_zones_by_place").on(zone.latBand, zone.lng),
  ],
);

/** A new spot that a zone's owner has not been told of yet. */
export const heldAlerts = pgTable(
  "held_alerts",
  {
    zoneId: uuid()
      .notNull()
      .references(() => watchZones.id, { onDelete: "cascade" }),
    spotId: owningSpot(),
    dueAt: instant().notNull(),
  },
  (alert) => [
    primaryKey({ columns: [alert.zoneId, alert.spotId] }),
    index("held_alerts_by_spot").on(alert.spotId),
    index("held_alerts_by_due_time").on(alert.dueAt),
  ],
);

export const pushes = pgTable(
  "pushes",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owningUser(),
    zoneId: uuid()
      .notNull()
      .references(() => watchZones.id, { onDelete: "cascade" }),
    spotIds: uuid().array().notNull(),
    wasShown: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (push) => [
    index("pushes_by_user").on(push.userId, push.createdAt, push.id),
    index("pushes_by_zone").on(push.zoneId),
  ],
);
