import { and, eq } from "drizzle-orm";
import { notFound, Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";
import type { Tx } from "../../db/database";
import { groups, type GroupRow } from "../../db/tables/groups";
import { hasMember } from "./groupReads";

/** Every change of a group's owner, code or members holds its row. Lock any user first. */
export async function lockGroup(tx: Tx, viewerId: string, id: string): Promise<GroupRow> {
  const [group] = await tx
    .select()
    .from(groups)
    .where(and(eq(groups.id, id), hasMember(viewerId)))
    .for("no key update");
  if (!group) throw notFound("group");
  return group;
}

export function requireOwner(group: GroupRow, viewerId: string): void {
  if (group.ownerId !== viewerId)
    throw new Refusal("forbidden", t("Only the group's owner can do that."));
}

export async function lockOwnGroup(tx: Tx, viewerId: string, id: string): Promise<GroupRow> {
  const group = await lockGroup(tx, viewerId, id);
  requireOwner(group, viewerId);
  return group;
}
