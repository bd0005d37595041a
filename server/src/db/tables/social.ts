import { index, pgTable, primaryKey } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { owningUser } from "../userColumns";

export const follows = pgTable(
  "follows",
  { followerId: owningUser(), followeeId: owningUser(), createdAt: instant().notNull() },
  (follow) => [
    primaryKey({ columns: [follow.followerId, follow.followeeId] }),
    index("follows_by_followee").on(follow.followeeId, follow.createdAt, follow.followerId),
  ],
);

export const blocks = pgTable(
  "blocks",
  { blockerId: owningUser(), blockedId: owningUser(), createdAt: instant().notNull() },
  (block) => [
    primaryKey({ columns: [block.blockerId, block.blockedId] }),
    index("blocks_by_blocked").on(block.blockedId),
  ],
);
