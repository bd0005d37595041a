import { and, eq, inArray } from "drizzle-orm";
import { VISIBILITIES } from "@/core/api/spots";
import { bboxAround, type LatLng } from "@/core/geo";
import { fromSeasonMask } from "@/core/seasons";
import { DAY_MS, shiftedBy, utcDayOf } from "@/core/time";
import { phoneView } from "@/dev/phoneView";
import type { Dice } from "@/dev/town/Dice";
import type { Db } from "@/server/src/db/database";
import { positionColumns } from "@/server/src/db/spotGrid";
import { groups, memberships } from "@/server/src/db/tables/groups";
import { spots } from "@/server/src/db/tables/spots";
import { users } from "@/server/src/db/tables/users";
import { eraseSpots } from "@/server/src/features/spots/spotDeletion";
import { LINZ } from "../../../support/factories";
import { referenceFor } from "./mapReference";
import { plant, scatter } from "./mapSupport";

/** A town, one point, the antimeridian, the grid's main crossing, the far north and everywhere. */
const HAUNTS: [LatLng, number][] = [
  [LINZ, 2000],
  [LINZ, 2000],
  [LINZ, 0],
  [{ lat: -16.8, lng: 180 }, 3000],
  [{ lat: 0, lng: 0 }, 40],
  [{ lat: 85, lng: 20 }, 30_000],
  [{ lat: 0, lng: 0 }, 11_000_000],
];
const TYPES = ["apple", "apple", "apple", "plum", "plum", "fig"] as const;
const PLANTS = ["prunus", "prunus-avium", "prunus-avium", "prunus-spinosa", "prunella", "malus"];

/** Random writes and checked reads among three users and a group. */
export async function startHistory(db: Db, dice: Dice) {
  const now = new Date();
  const people = await db
    .insert(users)
    .values(Array(3).fill({ createdAt: now }))
    .returning();
  const userIds = people.map(({ id }) => id);
  const [{ id: groupId }] = await db
    .insert(groups)
    .values({ ownerId: userIds[0], name: "Pickers", inviteCode: userIds[0], createdAt: now })
    .returning();
  const batches: string[][] = [];

  const somewhere = () => scatter(dice, ...dice.pick(HAUNTS), 1)[0];
  const sometimes = <Value>(value: Value) => (dice.chance(0.35) ? value : undefined);
  const someSpots = () => dice.pick(batches).slice(dice.roll(0, 20), dice.roll(21, 400));
  const change = (fields: Partial<typeof spots.$inferInsert>) =>
    db.update(spots).set(fields).where(inArray(spots.id, someSpots()));

  function sharing() {
    const visibility = dice.chance(0.7) ? "public" : dice.pick(VISIBILITIES);
    return { visibility, groupId: visibility === "group" ? groupId : null };
  }

  function rating() {
    const ratingCount = dice.pick([0, 1, 20]);
    return { ratingCount, ratingSum: dice.roll(ratingCount, 5 * ratingCount) };
  }

  function sighting() {
    const lastState = dice.pick([null, "ripe", "ripe", "gone"] as const);
    const seenAt = shiftedBy(now, -dice.pick([0, 10, 11]) * DAY_MS);
    return { lastState, lastSeenOn: lastState && utcDayOf(seenAt) };
  }

  async function add(count: number, haunt = dice.pick(HAUNTS)) {
    const plantings = scatter(dice, ...haunt, count).map((position) => ({
      ...position,
      ...sharing(),
      ...rating(),
      ...sighting(),
      plantId: dice.pick([null, ...PLANTS]),
      authorId: dice.pick(userIds),
      snackType: dice.pick(TYPES),
      seasonMonths: fromSeasonMask(dice.pick([0, 0b11, 0b1110, 0b1000_0000_0001])),
    }));
    batches.push(await plant(db, plantings));
  }

  const writes = [
    () => add(dice.roll(1, 300)),
    () => change(positionColumns(somewhere())),
    () => change({ snackType: dice.pick(TYPES), seasonMask: dice.roll(0, 15) }),
    () => change(rating()),
    () => change(sharing()),
    () => change(sighting()),
    () => change({ plantId: dice.pick([null, ...PLANTS]) }),
    () => change({ status: dice.pick(["hidden", "active", "active"] as const) }),
    () => db.transaction((tx) => eraseSpots(tx, [dice.pick(dice.pick(batches))], now)),
    () => db.delete(spots).where(inArray(spots.id, someSpots().slice(0, 100))),
    () =>
      db
        .insert(memberships)
        .values({ groupId, userId: dice.pick(userIds), joinedAt: now })
        .onConflictDoNothing(),
    () =>
      db
        .delete(memberships)
        .where(and(eq(memberships.groupId, groupId), eq(memberships.userId, userIds[1]))),
  ];

  async function check(reader: Db, reads: number) {
    const reference = await referenceFor(reader);
    for (let read = 0; read < reads; read++) {
      const search = {
        viewerId: dice.pick([null, ...userIds]),
        origin: somewhere(),
        types: sometimes([dice.pick(TYPES), "nut" as const]),
        month: sometimes(dice.pick([1, 2, 4, 12])),
        minRating: sometimes(dice.roll(1, 5)),
        radiusM: sometimes(dice.pick([15, 1000, 2500, 25_000, 9_000_000])),
        groupId: dice.chance(0.1) ? groupId : undefined,
        plant: sometimes(dice.pick(PLANTS)),
        ripe: dice.chance(0.15),
        mine: dice.chance(0.15),
        now,
      };
      const zoom = dice.roll(0, 20);
      const bbox = sometimes(bboxAround(somewhere(), dice.pick([0, 1500, 4_000_000])));
      await reference.checkMap(search, phoneView(search.origin, zoom), zoom);
      await reference.checkNearby({ ...search, bbox }, dice.pick([1, 5, 30]));
    }
    // A plant's tallies are read only on a wide view, with no other filter but the month.
    const byPlant = { viewerId: null, origin: LINZ, plant: dice.pick(PLANTS), now };
    const zoom = dice.roll(0, 7);
    for (const month of [undefined, dice.pick([1, 2, 4, 12])])
      await reference.checkMap({ ...byPlant, month }, phoneView(LINZ, zoom), zoom);
    for (const types of [undefined, ["plum", "fig"] as const]) {
      const byRating = { viewerId: null, origin: LINZ, types, minRating: 1 + (zoom % 5), now };
      await reference.checkMap(byRating, phoneView(LINZ, zoom), zoom);
    }
  }

  await db.insert(memberships).values({ groupId, userId: userIds[0], joinedAt: now });
  await add(900, HAUNTS[0]);
  for (const haunt of HAUNTS.slice(2)) await add(dice.roll(100, 400), haunt);
  return { write: async () => void (await dice.pick(writes)()), check };
}
