import { eq, sql, type SQL } from "drizzle-orm";
import { foldText } from "@/core/foldText";
import { plantOfBotanicalName } from "@/core/plants/plantNames";
import { plantMeantBy } from "@/core/plants/spotPlant";
import type { SnackType } from "@/core/snacks";
import { queryRows, type Db, type Tx } from "./database";
import { pendingUpgrades } from "./tables/pendingUpgrades";

// Release 1.0.0 described an imported spot as "Listed in a tree inventory as Genus species
// 'Cultivar'.", and then gave any caution in English.
const LISTING = String.raw`^(Listed in a tree inventory as [^'.]+(?: '.*')?\.)`;
const listing = sql`substring(description from ${LISTING})`;

function tableOf(rows: object[], columns: string): SQL {
  return sql`json_to_recordset(${JSON.stringify(rows)}::text::json) as named (${sql.raw(columns)})`;
}

async function upgradeImportedSpots(tx: Tx): Promise<void> {
  const found = await queryRows<{ sentence: string; type: SnackType }>(
    tx,
    sql`select distinct ${listing} as sentence, snack_type as type from spots
      where source_id is not null and description ~ ${LISTING}`,
  );
  const rows = found.map((row) => {
    const botanicalName = row.sentence.replace("Listed in a tree inventory as ", "");
    const [withCultivar, without] = [botanicalName, botanicalName.split("'")[0]].map((name) =>
      foldText(name).split(" "),
    );
    // After a species, a cultivar may name a lower rank, as in Prunus domestica 'Syriaca'.
    const plant = plantOfBotanicalName(without.length > 1 ? withCultivar : without);
    // A bare Prunus keeps the "Plum" or "Cherry" that its inventory called it.
    const name = plant?.snackType === row.type ? plant.names.en[0] : null;
    return { ...row, plant: plant?.id, name };
  });
  await tx.execute(sql`update spots
    set plant_id = plant, plant_name = coalesce(name, plant_name), description = sentence
    from ${tableOf(rows, "sentence text, type snack_type, plant text, name text")}
    where source_id is not null and ${listing} = sentence and snack_type = type`);
}

async function upgradeUsersSpots(tx: Tx): Promise<void> {
  const found = await queryRows<{ name: string; type: SnackType }>(
    tx,
    sql`select distinct plant_name as name, snack_type as type from spots
      where source_id is null and plant_name is not null`,
  );
  const rows = found.map((row) => ({ ...row, plant: plantMeantBy(row.name, row.type)?.id }));
  await tx.execute(sql`update spots set plant_id = plant
    from ${tableOf(
      rows.filter(({ plant }) => plant),
      "name text, type snack_type, plant text",
    )}
    where source_id is null and plant_id is null and plant_name = name and snack_type = type`);
}

/** Gives the spots of release 1.0.0 their plants, once. It needs the catalogue, which SQL lacks. */
export async function upgradeSpotPlants(db: Db): Promise<void> {
  const isThisUpgrade = eq(pendingUpgrades.name, "spot_plants");
  if (!(await db.$count(pendingUpgrades, isThisUpgrade))) return;
  await db.transaction(async (tx) => {
    const claimed = await tx.delete(pendingUpgrades).where(isThisUpgrade).returning();
    if (claimed.length === 0) return;
    await upgradeImportedSpots(tx);
    await upgradeUsersSpots(tx);
  });
}
