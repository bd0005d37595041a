import { randomUUID } from "node:crypto";
import { and, eq } from "drizzle-orm";
import { notFound } from "@/core/api/errors";
import {
  IMPORT_SKIP_REASONS,
  type ImportOutcome,
  type ImportQuery,
  type PreviewSpot,
} from "@/core/api/imports";
import type { Spot } from "@/core/api/spots";
import { withAnswers } from "@/core/importedNames";
import { toSeasonMask } from "@/core/seasons";
import type { Context } from "../../context";
import { positionColumns } from "../../db/spotGrid";
import { memberships } from "../../db/tables/groups";
import { memberImports } from "../../db/tables/imports";
import { spots } from "../../db/tables/spots";
import type { Upload } from "../../http/uploads";
import { makeOnce, wasDelivered } from "../../policy/clientWrites";
import { requireMembership } from "../../policy/membership";
import { drawOnQuota, quotaLeft } from "../../policy/quotas";
import { withUserLock, type UserLock } from "../../policy/userLock";
import { writerIn } from "../bulkChanges/staging";
import { importKeyOf, withoutKnown } from "./knownSpots";
import type { ListedSpot, MemberList } from "./listedSpots";
import { readInOwnProcess } from "./listProcess";

type Audience = Pick<Spot, "visibility" | "groupId">;

interface Plan {
  adding: ListedSpot[];
  counts: typeof memberImports.$inferSelect.counts;
}

/** What does not fit in today's quota is left for the same file to add tomorrow. */
async function planImport(
  context: Context,
  lock: UserLock,
  list: MemberList,
  { answers = [] }: ImportQuery,
): Promise<Plan> {
  const unknown = await withoutKnown(lock, list.spots);
  const wanted = withAnswers(unknown, Object.fromEntries(answers.map((each) => each.split(":"))));
  const adding = wanted.slice(0, await quotaLeft(lock, "spots", context.settings));
  const skipped = {
    ...list.skipped,
    already_there: list.spots.length - unknown.length,
    left_out: unknown.length - wanted.length,
    over_quota: wanted.length - adding.length,
  };
  return {
    adding,
    counts: {
      added: adding.length,
      skipped: IMPORT_SKIP_REASONS.map((reason) => ({
        reason,
        count: skipped[reason] ?? 0,
      })).filter(({ count }) => count > 0),
      shortenedNotes: adding.filter((spot) => spot.isNoteShortened).length,
      unreadSeasons: adding.filter((spot) => spot.isSeasonUnread).length,
    },
  };
}

/** The narrower of the row's mark and the member's choice. Two different groups share only the member. */
function audienceOf(
  { widestAudience, groupId }: ListedSpot,
  chosen: ImportQuery,
  ownGroupIds: string[],
): Audience {
  const audiences = [widestAudience, chosen.visibility];
  if (audiences.every((each) => each === "public")) return { visibility: "public", groupId: null };
  const named = [
    widestAudience === "group" && groupId,
    chosen.visibility === "group" && chosen.groupId,
  ].filter(Boolean);
  const group = ownGroupIds.find((id) => named.length > 0 && named.every((each) => each === id));
  return group && !audiences.includes("private")
    ? { visibility: "group", groupId: group }
    : { visibility: "private", groupId: null };
}

/** With no grant and no announcement: an import earns nothing and alerts nobody. */
async function insertSpots(
  { tx, user, now }: UserLock,
  importId: string,
  listed: ListedSpot[],
  query: ImportQuery,
): Promise<void> {
  const own = await tx
    .select()
    .from(memberships)
    .where(eq(memberships.userId, user.id))
    .for("key share");
  const ownGroupIds = own.map(({ groupId }) => groupId);
  const rows = listed.map((spot) => ({
    id: randomUUID(),
    authorId: user.id,
    importId,
    importKey: importKeyOf(spot),
    ...positionColumns(spot),
    ...audienceOf(spot, query, ownGroupIds),
    snackType: spot.snackType,
    plantId: spot.plantId,
    plantName: spot.plantName,
    description: spot.description,
    access: spot.access,
    yield: spot.yield,
    yieldIsKnown: spot.yieldIsKnown,
    seasonMask: toSeasonMask(spot.seasonMonths),
    seasonIsUsual: spot.seasonIsUsual,
    createdAt: now,
    updatedAt: now,
  }));
  await writerIn(tx).insert(spots, rows);
}

function toPreview(spot: ListedSpot): PreviewSpot {
  const { lat, lng, snackType, plantId, plantName, unknownName, widestAudience } = spot;
  return { lat, lng, snackType, plantId, plantName, unknownName, widestAudience };
}

export async function importSpots(
  context: Context,
  userId: string,
  query: ImportQuery,
  upload: Upload,
): Promise<ImportOutcome> {
  if (query.groupId) await requireMembership(context.db, query.groupId, userId);
  const list = await upload(readInOwnProcess);
  const { unknownNames } = list;

  return withUserLock(context, userId, async (lock) => {
    const { tx, now } = lock;
    if (query.id && !query.dryRun && (await wasDelivered(lock, query.id))) {
      const [made] = await tx
        .select()
        .from(memberImports)
        .where(and(eq(memberImports.id, query.id), eq(memberImports.userId, userId)));
      if (!made) throw notFound("import");
      return { id: made.id, ...made.counts, unknownNames };
    }

    const { adding, counts } = await planImport(context, lock, list, query);
    const outcome = { id: null, ...counts, unknownNames };
    if (query.dryRun) return { ...outcome, spots: adding.map(toPreview) };
    if (adding.length === 0 && !counts.skipped.some(({ reason }) => reason === "over_quota"))
      return outcome;

    const id = await makeOnce(lock, query.id, async (importId) => {
      await drawOnQuota(lock, "spots", context.settings, Math.max(1, adding.length));
      const made = await tx
        .insert(memberImports)
        .values({ id: importId, userId, fileName: query.fileName, counts, createdAt: now })
        .onConflictDoNothing()
        .returning({ id: memberImports.id });
      await insertSpots(lock, importId, adding, query);
      return made;
    });
    return { ...outcome, id };
  });
}
