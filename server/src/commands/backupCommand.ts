import { Command } from "commander";
import { countOf } from "@/core/text";
import { backUp } from "../backup/backUp";
import { rowCountOf } from "../backup/backupFile";
import { readSettings } from "../settings";
import { withProgressBar } from "./progressBar";
import { stopSignal } from "./stopSignal";

async function save(file: string): Promise<void> {
  const heading = await withProgressBar((show) =>
    backUp(readSettings(), file, {
      onProgress: (share) => show("Saving the database", share),
      signal: stopSignal(),
    }),
  );
  console.log(`Saved ${countOf(rowCountOf(heading), "row")} in ${file}. Regions are not included.`);
}

export const backupCommand = new Command("backup")
  .description("save the whole database, photos included; the server can keep running")
  .argument("<file>", "a file that does not exist yet")
  .action(save);
