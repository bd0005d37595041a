import { sql } from "drizzle-orm";
import { index, jsonb, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { CORRECTION_STATUSES, type FactChanges } from "@/core/api/corrections";
import { instant } from "../columns";
import { owningSpot } from "../spotColumns";
import { owningUser } from "../userColumns";

export const correctionStatus = pgEnum("correction_status", CORRECTION_STATUSES);

export const corrections = pgTable(
  "corrections",
  {
    id: uuid().primaryKey(),
    spotId: owningSpot(),
    /** The proposer. */
    userId: owningUser(),
    changes: jsonb().$type<FactChanges>().notNull(),
    reason: text().notNull(),
    status: correctionStatus().notNull().default("open"),
    createdAt: instant().notNull(),
  },
  (correction) => [
    index("corrections_by_spot").on(correction.spotId),
    index("corrections_by_user").on(correction.userId),
    index("corrections_open")
      .on(correction.createdAt, correction.id)
      .where(sql`status = 'open'`),
  ],
);
