import { Command } from "commander";
import { countOf } from "@/core/text";
import { rowCountOf } from "../backup/backupFile";
import { restore } from "../backup/restore";
import { readSettings } from "../settings";
import { withProgressBar } from "./progressBar";

async function load(file: string): Promise<void> {
  const heading = await withProgressBar((show) =>
    restore(readSettings(), file, (share) => show("Restoring the database", share)),
  );
  console.log(`Restored ${countOf(rowCountOf(heading), "row")}, as saved at ${heading.madeAt}.`);
}

export const restoreCommand = new Command("restore")
  .description("fill an empty database, embedded or PostgreSQL, from a backup of either kind")
  .argument("<file>", "made by plumward backup")
  .action(load);
