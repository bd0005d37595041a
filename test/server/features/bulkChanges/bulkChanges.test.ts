import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { positionColumns } from "@/server/src/db/spotGrid";
import { mapChanges } from "@/server/src/db/tables/mapCounts";
import { spots } from "@/server/src/db/tables/spots";
import { stagedWrites } from "@/server/src/db/tables/stagedWrites";
import {
  changeSpotsInBulk,
  settleAbandonedChange,
} from "@/server/src/features/bulkChanges/bulkChanges";
import { eraseSpots } from "@/server/src/features/spots/spotDeletion";
import { serverPerTest } from "@/test/support/serverPerTest";
import { readSpot } from "@/test/support/spotActs";
import { countOnWorldMap } from "@/test/support/worldCount";

const server = serverPerTest();
const onMap = () => countOnWorldMap(server.guest);
const TREES = Array.from({ length: 450 }, (_, index) => ({
  id: randomUUID(),
  ...positionColumns({ lat: 48 + index / 1e4, lng: 14 }),
  snackType: "apple",
  yield: "medium",
  visibility: "public",
  seasonMask: 0,
  description: 'It\'s "ripe" \\ 🍐',
  createdAt: new Date(),
  updatedAt: new Date(),
}));
const plantAll = (stage) => stage.insert(spots, TREES);

describe.each([
  ["in one transaction", false],
  ["in turns with members", true],
])("a bulk change %s", (_how, takesTurnsWithMembers) => {
  const change = (plan, onProgress?) =>
    changeSpotsInBulk({ ...server.database, takesTurnsWithMembers }, plan, onProgress);

  test("adds, moves, removes and restores, and spares what has changed meanwhile", async () => {
    await change(async (stage) => {
      await plantAll(stage);
      expect(await onMap()).toBe(0);
    });
    expect(await onMap()).toBe(450);

    const [moved, ...others] = TREES;
    const withStatus = (status) => others.map(({ id }) => ({ id, status }));
    const move = { id: moved.id, ...positionColumns({ lat: 0.1 + 0.2, lng: 5 }) };
    await change((stage) => stage.update(spots, [move, ...withStatus("hidden")]));
    expect(await onMap()).toBe(1);
    expect(await readSpot(server.guest, moved)).toMatchObject({
      lat: 0.1 + 0.2,
      description: moved.description,
    });

    await change(async (stage) => {
      await stage.update(spots, withStatus("active"), { status: "hidden" });
      await server.db.transaction((tx) => eraseSpots(tx, [others[0].id], new Date()));
    });
    expect(await onMap()).toBe(449);
    expect(await server.db.$count(mapChanges)).toBe(0);
    expect(await server.db.$count(stagedWrites)).toBe(0);
  });

  test.each([{ lat: NaN }, { description: null }, { snackType: "brick" }, { description: "\0" }])(
    "changes nothing when its last row has %j",
    async (fault) => {
      const rows = [...TREES, { ...TREES[0], id: randomUUID(), ...fault }];
      await expect(change((stage) => stage.insert(spots, rows))).rejects.toThrow();
      await change(async () => {});
      expect([await onMap(), await server.db.$count(stagedWrites)]).toEqual([0, 0]);
    },
  );

  test("ends as all or nothing when it is cut short in the writing", async () => {
    const cutShort = change(plantAll, () => {
      throw new Error("Cut short");
    });
    await expect(cutShort).rejects.toThrow("Cut short");
    await expect
      .poll(
        () => settleAbandonedChange(server.database).then(() => server.db.$count(stagedWrites)),
        { timeout: 30_000 },
      )
      .toBe(0);
    expect(await onMap()).toBe(takesTurnsWithMembers ? 450 : 0);
  });

  test("is left alone while its command lives, and the next one plans after it", async () => {
    let next;
    await change(async (stage) => {
      await plantAll(stage);
      await settleAbandonedChange(server.database);
      next = change(onMap);
    });
    expect(await next).toBe(450);
  });
});
