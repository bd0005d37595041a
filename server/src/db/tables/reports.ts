import { sql } from "drizzle-orm";
import { boolean, check, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { creditedUser } from "../userColumns";
import { groups } from "./groups";
import { comments } from "./reactions";
import { spots } from "./spots";
import { users } from "./users";
import { visits } from "./visits";

export const reports = pgTable(
  "reports",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The account that sent it. */
    userId: creditedUser(),
    /** The reporter, who stays the same through any number of accounts. */
    mailboxHash: text().notNull(),
    spotId: uuid().references(() => spots.id, { onDelete: "cascade" }),
    commentId: uuid().references(() => comments.id, { onDelete: "cascade" }),
    visitId: uuid().references(() => visits.id, { onDelete: "cascade" }),
    reportedUserId: uuid().references(() => users.id, { onDelete: "cascade" }),
    /** The group whose owner it went to, until they have dealt with it. */
    groupId: uuid().references(() => groups.id, { onDelete: "set null" }),
    reason: text().notNull(),
    /** False once an admin has dealt with it. */
    isOpen: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  (report) => [
    index("reports_of_spot").on(report.spotId),
    index("reports_of_comment").on(report.commentId),
    index("reports_of_visit").on(report.visitId),
    index("reports_of_user").on(report.reportedUserId),
    index("reports_by_user").on(report.userId),
    index("reports_by_mailbox").on(report.mailboxHash),
    index("reports_by_group").on(report.groupId),
    index("reports_open")
      .on(report.createdAt)
      .where(sql`is_open`),
    check(
      "reports_have_one_target",
      sql`num_nonnulls(spot_id, comment_id, visit_id, reported_user_id) = 1`,
    ),
  ],
);

/** What a mailbox cannot shed by deleting its account. A trusted one is forgotten after its day. */
export const reporters = pgTable("reporters", {
  mailboxHash: text().primaryKey(),
  day: instant().notNull(),
  spotsThatDay: integer().notNull().default(0),
  /** False once an admin has undone its reports. Later ones are read, but hide nothing. */
  isTrusted: boolean().notNull().default(true),
});
