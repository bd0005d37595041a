import { execFileSync } from "node:child_process";
import path from "node:path";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { backUp } from "@/server/src/backup/backUp";
import { restore } from "@/server/src/backup/restore";
import { queryRows } from "@/server/src/db/database";
import { withDatabaseAt } from "@/server/src/db/openDatabase";
import { realServers } from "../support/realServer";
import { storedFilesOf } from "../support/storedData";

const rig = realServers();
const LISTED = "Listed in a tree inventory as";
const OWN_WORDS = `${LISTED} Malus. But a user wrote this.`;

/** The type, name and description that release 1.0.0 stored, then the plant, name and description now. */
const IMPORTED = [
  [
    "elderberry",
    "Elder",
    `${LISTED} Sambucus nigra. Cook the fruit before eating it.`,
    "sambucus-nigra",
    "Elder",
    `${LISTED} Sambucus nigra.`,
  ],
  [
    "other",
    "Hawthorn",
    `${LISTED} Crataegus laevigata 'St. Paul's Scarlet'. Do not eat the seeds.`,
    "crataegus",
    "Hawthorn",
    `${LISTED} Crataegus laevigata 'St. Paul's Scarlet'.`,
  ],
  [
    "apple",
    "Crab apple",
    `${LISTED} Malus baccata.`,
    "malus-baccata",
    "Siberian crab apple",
    `${LISTED} Malus baccata.`,
  ],
  [
    "plum",
    "Plum",
    `${LISTED} Prunus 'Victoria'.`,
    "prunus",
    "Plum",
    `${LISTED} Prunus 'Victoria'.`,
  ],
];
/** A user's type and plant name, and the plant that they leave no doubt of. */
const WRITTEN = [
  ["nut", "echte WALNUSS", "juglans-regia"],
  ["other", "Cornus mas", "cornus-mas"],
  ["herb", "Eibe", "taxus"],
  ["nut", "Kastanie", null],
  ["mushroom", "Orange", null],
  ["nut", "Walnut by the school", null],
];

const spotsIn = (settings) =>
  withDatabaseAt(settings, {}, async ({ db }) => {
    const rows = await queryRows<Record<string, unknown>>(
      db,
      sql`select plant_id, plant_name, description, yield_is_known from spots where lat = 1 order by lng`,
    );
    return rows.map(Object.values);
  });

test("the spots of release 1.0.0 gain their plants once, in its database and from its backup", async () => {
  const settings = await rig.installation("embedded");
  execFileSync("tar", ["-xJf", storedFilesOf("1.0.0").database, "-C", settings.DATA_DIR]);
  await withDatabaseAt(settings, { migrations: null }, async ({ db }) => {
    await db.execute(sql`insert into spot_sources (id, credit) values (99, 'A town')`);
    for (const [place, [type, name, description]] of [...IMPORTED, ...WRITTEN].entries()) {
      const isImported = place < IMPORTED.length;
      await db.execute(sql`insert into spots (id, lat, lng, cell, x, y, created_at, updated_at, yield,
          visibility, season_mask, source_id, snack_type, plant_name, description)
        values (gen_random_uuid(), 1, ${place}, 0, 0, 0, now(), now(), 'medium', 'public', 0,
          ${isImported ? 99 : null}, ${type}, ${name}, ${isImported ? description : OWN_WORDS})`);
    }
  });
  const backup = path.join(settings.DATA_DIR, "before");
  expect((await backUp(settings, backup)).migrationLevel).toBe(3);
  const restored = await rig.installation("PostgreSQL");
  await restore(restored, backup);

  const upgraded = [
    ...IMPORTED.map((row) => [...row.slice(3), false]),
    ...WRITTEN.map(([, name, plantId]) => [plantId, name, OWN_WORDS, true]),
  ];
  expect(await spotsIn(settings)).toEqual(upgraded);
  expect(await spotsIn(restored)).toEqual(upgraded);

  await withDatabaseAt(restored, {}, ({ db }) => db.execute(sql`update spots set plant_id = null`));
  expect((await spotsIn(restored)).filter(([plantId]) => plantId)).toEqual([]);
});
