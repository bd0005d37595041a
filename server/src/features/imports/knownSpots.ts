import { and, eq, or, sql } from "drizzle-orm";
import { idField } from "@/core/api/fields";
import type { Spot } from "@/core/api/spots";
import { foldText } from "@/core/foldText";
import { positionColumns } from "../../db/spotGrid";
import { isAmong } from "../../db/statementValues";
import { spots } from "../../db/tables/spots";
import { groupsBy } from "../../groupsBy";
import { canSeeSpot } from "../../policy/spotSight";
import type { UserLock } from "../../policy/userLock";
import type { ListedSpot } from "./listedSpots";

/** The same for a row in any file, and whatever was answered for its name. */
export function importKeyOf(spot: Pick<Spot, "lat" | "lng" | "plantName" | "snackType">): string {
  return `${spot.lat.toFixed(6)} ${spot.lng.toFixed(6)} ${foldText(spot.plantName ?? spot.snackType)}`;
}

/** Leaves out each row that one of the member's spots stands for, even a spot that was edited since. */
export async function withoutKnown(
  { tx, user }: UserLock,
  listed: ListedSpot[],
): Promise<ListedSpot[]> {
  const { id, lat, lng, plantName, snackType, importKey } = spots;
  const ids = listed.flatMap(
    ({ ref }) => (ref?.length === 36 && idField.safeParse(ref).data) || [],
  );
  const mayBeListed = or(
    isAmong(id, ids),
    sql`${importKey} = any(${sql.param(listed.map(importKeyOf))}::text[])`,
    sql`${spots.cell} = any(${sql.param(listed.map((spot) => positionColumns(spot).cell))}::bigint[])`,
  );
  const own = await tx
    .select({ id, lat, lng, plantName, snackType, importKey })
    .from(spots)
    .where(and(eq(spots.authorId, user.id), canSeeSpot(user.id), mayBeListed));

  const unmatched = new Set(own);
  function without(
    rows: ListedSpot[],
    keyOfRow: (row: ListedSpot) => string | null,
    keyOfSpot: (spot: (typeof own)[number]) => string | null,
  ): ListedSpot[] {
    const byKey = groupsBy(unmatched, keyOfSpot);
    return rows.filter((row) => {
      const spot = byKey.get(keyOfRow(row))?.pop();
      return !(spot && unmatched.delete(spot));
    });
  }
  const notExported = without(
    listed,
    (row) => row.ref,
    (spot) => spot.id,
  );
  const notImported = without(notExported, importKeyOf, (spot) => spot.importKey);
  return without(notImported, importKeyOf, importKeyOf);
}
