import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { VISIBILITIES, type Spot } from "@/core/api/spots";
import type { CorrectedPart } from "@/core/corrections";
import { PICKING_ACCESSES } from "@/core/pickingAccess";
import { SNACK_TYPES, YIELDS } from "@/core/snacks";
import { VISIT_STATES } from "@/core/visits";
import { instant } from "../columns";
import { creditedUser } from "../userColumns";
import { groups } from "./groups";
import { memberImports } from "./imports";

export const snackType = pgEnum("snack_type", SNACK_TYPES);
export const spotYield = pgEnum("spot_yield", YIELDS);
export const visibility = pgEnum("visibility", VISIBILITIES);
export const spotStatus = pgEnum("spot_status", ["active", "hidden", "deleted"]);
export const pickingAccess = pgEnum("picking_access", PICKING_ACCESSES);
export const visitState = pgEnum("visit_state", VISIT_STATES);

/** Where imported spots came from, with their licence. */
export const spotSources = pgTable("spot_sources", {
  id: integer().primaryKey().generatedByDefaultAsIdentity(),
  credit: text().notNull().unique(),
});

/** Where and as what an inventory lists a tree. */
export type Listing = Pick<Spot, "lat" | "lng" | "plantId" | "snackType">;

export const spots = pgTable(
  "spots",
  {
    id: uuid().primaryKey(),
    authorId: creditedUser(),
    groupId: uuid().references(() => groups.id),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** With `x` and `y`, the position on the map's grid: see spotGrid.ts. */
    cell: bigint({ mode: "number" }).notNull(),
    x: integer().notNull(),
    y: integer().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    sourceId: integer().references(() => spotSources.id),
    snackType: snackType().notNull(),
    yield: spotYield().notNull(),
    visibility: visibility().notNull(),
    status: spotStatus().notNull().default("active"),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    likeCount: integer().notNull().default(0),
    /** The whole stars of the shown average, and 0 when unrated. */
    ratingBand: smallint()
      .notNull()
      .generatedAlwaysAs(
        sql`coalesce((20 * rating_sum + rating_count) / nullif(20 * rating_count, 0), 0)`,
      ),
    seasonMask: smallint().notNull(),
    seasonIsUsual: boolean().notNull().default(false),
    /** Everyone can see it. The visibility rule, the map's counts and their indexes all read this. */
    isListed: boolean()
      .notNull()
      .generatedAlwaysAs(sql`visibility = 'public' and status = 'active'`),
    yieldIsKnown: boolean().notNull().default(true),
    access: pickingAccess().notNull().default("unknown"),
    /** With `lastSeenOn`, a copy of the visit that counts, which the map filters on. */
    lastState: visitState(),
    lastSeenOn: date(),
    /** The fields that an accepted correction has set, which importing the spot again leaves alone. */
    correctedFields: text().$type<CorrectedPart>().array(),
    plantId: text(),
    plantName: text(),
    description: text().notNull(),
    /** The inventory's own id for the tree. */
    sourceRef: text(),
    /** Set once a correction or a deletion has parted the spot from its inventory's row. */
    listedAs: jsonb().$type<Listing>(),
    /** The status that it returns to. It counts as deleted while its inventory leaves it out. */
    withdrawnFrom: spotStatus(),
    importId: uuid().references(() => memberImports.id, { onDelete: "set null" }),
    /** Names the row of a member's file that it was made from. */
    importKey: text(),
  },
  (spot) => [
    index("spots_by_author")
      .on(spot.authorId, spot.createdAt, spot.id)
      .where(sql`author_id is not null`),
    index("spots_by_group")
      .on(spot.groupId, spot.cell)
      .where(sql`group_id is not null`),
    index("spots_unlisted_by_author")
      .on(spot.authorId, spot.cell)
      .where(sql`not is_listed and status <> 'deleted'`),
    index("spots_gone_without_author")
      .on(spot.createdAt, spot.id)
      .where(sql`last_state = 'gone' and author_id is null`),
    index("spots_by_source")
      .on(spot.sourceId, spot.id)
      .where(sql`source_id is not null`),
    index("spots_withdrawn")
      .on(spot.id)
      .where(sql`withdrawn_from is not null`),
    index("spots_by_import")
      .on(spot.importId)
      .where(sql`import_id is not null`),
    check("spots_group_matches_visibility", sql`(visibility = 'group') = (group_id is not null)`),
  ],
);

export type SpotRow = typeof spots.$inferSelect;

/** Shared spots that users have just dropped, as they were then, until watchers have been told. */
export const spotAnnouncements = pgTable("spot_announcements", {
  spotId: uuid()
    .primaryKey()
    .references(() => spots.id, { onDelete: "cascade" }),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  groupId: uuid().references(() => groups.id, { onDelete: "cascade" }),
  createdAt: instant().notNull(),
});
