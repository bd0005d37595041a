import { execFileSync } from "node:child_process";
import { sql } from "drizzle-orm";
import { test } from "vitest";
import { withDatabaseAt } from "@/server/src/db/openDatabase";
import { positionColumns } from "@/server/src/db/spotGrid";
import { halfRangeAt, TOP_SQUARES } from "@/server/src/features/map/squares";
import { squareAround, underEachMonth } from "@/server/src/features/map/squareSql";
import { referenceFor } from "../server/features/map/mapReference";
import { WHOLE_WORLD } from "../server/features/map/mapSupport";
import { LINZ } from "../support/factories";
import { realServers } from "../support/realServer";
import { storedFilesOf } from "../support/storedData";

const rig = realServers();

test("the tallies that release 1.0.0 kept by rating still count every filter exactly", async () => {
  const settings = await rig.installation("embedded");
  execFileSync("tar", ["-xJf", storedFilesOf("1.0.0").database, "-C", settings.DATA_DIR]);
  const { lat, lng, cell, x, y } = positionColumns(LINZ);
  const topSquare = squareAround(sql`cell`, sql`${halfRangeAt(TOP_SQUARES[0].level)}::int8`);
  await withDatabaseAt(settings, { migrations: null }, async ({ db }) => {
    await db.execute(sql`insert into spots (id, lat, lng, cell, x, y, created_at, updated_at, yield,
        visibility, description, season_mask, snack_type, rating_count, rating_sum)
      select gen_random_uuid(), ${lat}, ${lng}, ${cell}, ${x}, ${y}, now(), now(), 'medium', 'public',
        'Crowded', n % 7, (enum_range(null::snack_type))[1 + n % 5], sign(n % 6), n % 6
      from generate_series(1, 400) n`);
    await db.execute(sql`truncate map_changes, map_squares, map_tallies`);
    await db.execute(sql`insert into map_squares (id, count, sum_x, sum_y)
      select ${topSquare}, count(*), sum(x), sum(y) from spots where is_listed group by 1`);
    await db.execute(sql`insert into map_tallies (square_id, snack_type, month, rating_band, count, sum_x, sum_y)
      select ${topSquare}, snack_type, month, rating_band, count(*), sum(x), sum(y)
      from spots ${underEachMonth} where is_listed group by 1, 2, 3, 4`);
    // These changes are not yet folded when the upgrade comes.
    await db.execute(sql`update spots set rating_sum = 5 where rating_sum = 2 and season_mask = 3`);
  });

  await withDatabaseAt(settings, {}, async ({ db }) => {
    const { checkMap } = await referenceFor(db);
    const guest = { viewerId: null, origin: LINZ, now: new Date() };
    for (const minRating of [undefined, 1, 3, 5]) {
      for (const filters of [{ month: 2 }, { types: ["apple", "fig"] as const }])
        await checkMap({ ...guest, ...filters, minRating }, WHOLE_WORLD, 0);
    }
  });
});
