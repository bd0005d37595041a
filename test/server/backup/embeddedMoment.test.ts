import { sql } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";
import { withEmbeddedMoment } from "@/server/src/backup/embeddedMoment";
import { withPostgresMoment } from "@/server/src/backup/moment";
import { plainPicture } from "@/test/support/pictures";
import { serverPerTest } from "@/test/support/serverPerTest";
import { addPhoto, comment, deleteSpot, rate } from "@/test/support/spotActs";

const server = serverPerTest();

async function contentsOf({ heading, shapes, batchesOf }, afterBatch?) {
  const rows = heading.tables.map(({ name, rowCount }) => `${rowCount} in ${name}`);
  for (const shape of shapes) {
    for await (const batch of batchesOf(shape)) {
      rows.push(...batch.map((row) => `${shape.name} ${row}`));
      await afterBatch?.();
    }
  }
  return rows.sort();
}

test("a moment read in pieces, among writes and vacuums, equals one read in a transaction", async () => {
  const { db } = server;
  const [ada, ben] = [await server.forager(), await server.forager()];
  const spot = await ada.dropSpot({ description: '("ripe", \\N)\n{} 🍐', lat: 0.1 + 0.2 });
  await addPhoto(ada, spot, await plainPicture().jpeg().toBuffer());
  await comment(ben, spot, "Plenty left");
  await db.execute(
    sql`create table churn as select n, repeat('x', 400) as filling from generate_series(1, 3000) n`,
  );
  onTestFinished(() => db.execute(sql`drop table churn`));
  const before = await withPostgresMoment(db, contentsOf);

  let round = 0;
  const during = await withEmbeddedMoment(db, async (moment) => {
    await rate(ben, spot, 4);
    await deleteSpot(ada, spot);
    await ben.dropSpot();
    return contentsOf(moment, async () => {
      await db.execute(sql`update churn set n = n + 1 where n % 11 = ${round}`);
      await db.execute(sql`delete from churn where n % 17 = ${round++} or n > 2800`);
      await db.execute(sql`vacuum churn`);
      await db.execute(sql`insert into churn select n, 'new' from generate_series(1, 50) n`);
    });
  });

  expect(during).toEqual(before);
  expect(await db.$count(sql`pg_trigger`, sql`tgname = 'keep_row'`)).toBe(0);
});
