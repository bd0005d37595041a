import { sql } from "drizzle-orm";
import { boolean, date, index, pgTable, uuid } from "drizzle-orm/pg-core";
import { audienceColumns } from "../audienceColumns";
import { instant } from "../columns";
import { owningSpot } from "../spotColumns";
import { creditedUser } from "../userColumns";
import { visitState } from "./spots";

/** The audience is that of its photo. Its state and day are for all who can see the spot. */
export const visits = pgTable(
  "visits",
  {
    id: uuid().primaryKey(),
    spotId: owningSpot(),
    userId: creditedUser(),
    state: visitState().notNull(),
    /** Puts visits in order, and is in no answer. */
    seenAt: instant().notNull(),
    /** The date where the visitor stood. */
    seenOn: date().notNull(),
    /** A "gone" that was answered with "still there", and so no longer counts. */
    isDenied: boolean().notNull().default(false),
    ...audienceColumns,
    createdAt: instant().notNull(),
  },
  (visit) => [
    index("visits_by_spot").on(visit.spotId, visit.seenAt, visit.createdAt, visit.id),
    index("visits_by_user").on(visit.userId),
    index("visits_by_audience")
      .on(visit.audienceGroupId)
      .where(sql`audience_group_id is not null`),
  ],
);
