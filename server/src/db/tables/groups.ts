import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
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

export const memberships = pgTable(
  "memberships",
  {
    userId: owningUser(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: "cascade" }),
    joinedAt: instant().notNull(),
  },
  (membership) => [
    primaryKey({ columns: [membership.userId, membership.groupId] }),
    index("memberships_by_group").on(membership.groupId, membership.joinedAt, membership.userId),
  ],
);
