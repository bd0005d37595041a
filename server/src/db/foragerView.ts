import type { Forager } from "@/core/api/foragers";
import { rankFor } from "@/core/snackberries";
import { users, type UserRow } from "./tables/users";

/** Select these from `users` for `toForager`. */
export const foragerColumns = {
  id: users.id,
  handle: users.handle,
  earnedTotal: users.earnedTotal,
  avatarFrameId: users.avatarFrameId,
  titleId: users.titleId,
  badgeIds: users.badgeIds,
};

export function toForager(user: Pick<UserRow, keyof typeof foragerColumns>): Forager {
  return {
    id: user.id,
    // Nothing that others see can be written before choosing a handle.
    handle: user.handle ?? "",
    rank: rankFor(user.earnedTotal),
    avatarFrameId: user.avatarFrameId,
    titleId: user.titleId,
    badgeIds: user.badgeIds,
  };
}
