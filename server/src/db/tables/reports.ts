import { sql } from "drizzle-orm";
import { boolean, check, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { creditedUser } from "../userColumns";
import { comments } from "./reactions";
import { spots } from "./spots";
import { users } from "./users";

export const reports = pgTable(
  "reports",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The reporter. */
    userId: creditedUser(),
    spotId: uuid().references(() => spots.id, { onDelete: "cascade" }),
    commentId: uuid().references(() => comments.id, { onDelete: "cascade" }),
    reportedUserId: uuid().references(() => users.id, { onDelete: "cascade" }),
    reason: text().notNull(),
    /** False once an admin has dealt with it. */
    isOpen: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  (report) => [
    uniqueIndex("reports_of_spot").on(report.spotId, report.userId),
    uniqueIndex("reports_of_comment").on(report.commentId, report.userId),
    uniqueIndex("reports_of_user").on(report.reportedUserId, report.userId),
    index("reports_by_user").on(report.userId),
    index("reports_open")
      .on(report.createdAt)
      .where(sql`is_open`),
    check("reports_have_one_target", sql`num_nonnulls(spot_id, comment_id, reported_user_id) = 1`),
  ],
);
