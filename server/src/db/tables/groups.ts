import type { NotNull } from "drizzle-orm";
import {
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
  type PgUUIDBuilderInitial,
} from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { owningUser } from "../userColumns";
import { users } from "./users";

export const groups = pgTable(
  "groups",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** A member's role follows from this, so a group has exactly one owner. */
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    inviteCode: text().notNull().unique(),
    createdAt: instant().notNull(),
  },
  (group) => [index("groups_by_owner").on(group.ownerId)],
);

export type GroupRow = typeof groups.$inferSelect;

function owningGroup(): NotNull<PgUUIDBuilderInitial<"">> {
  return uuid()
    .notNull()
    .references(() => groups.id, { onDelete: "cascade" });
}

export const memberships = pgTable(
  "memberships",
  {
    userId: owningUser(),
    groupId: owningGroup(),
    joinedAt: instant().notNull(),
  },
  (membership) => [
    primaryKey({ columns: [membership.userId, membership.groupId] }),
    index("memberships_by_group").on(membership.groupId, membership.joinedAt, membership.userId),
  ],
);

/** Who has been removed since the group's invite code was made, and so cannot use it. */
export const groupRemovals = pgTable(
  "group_removals",
  { groupId: owningGroup(), userId: owningUser() },
  (removal) => [
    primaryKey({ columns: [removal.groupId, removal.userId] }),
    index("group_removals_by_user").on(removal.userId),
  ],
);
