import { writeSync } from "node:fs";
import { Dice } from "@/dev/town/Dice";
import { ListFault } from "@/server/src/features/lists/ListFault";
import { TARGETS } from "./targets";

// Arguments: target, folder, first seed and last seed. It writes a line as each run ends.
const [target, folder, first, last] = process.argv.slice(2);
const run = await TARGETS[target](folder);

/** A clear refusal is in our own words, which name the file or what is wrong with it. */
const isClear = (error) =>
  error instanceof ListFault ||
  [folder, "The backup's"].some((start) => error.message?.startsWith(start));

for (let seed = Number(first); seed <= Number(last); seed++) {
  const outcome = await run(new Dice(seed)).then(
    () => "read",
    (error) => (isClear(error) ? "refused" : String(error.stack ?? error).slice(0, 500)),
  );
  const megabytes = Math.round(process.memoryUsage.rss() / 1e6);
  writeSync(1, `${JSON.stringify({ seed, outcome, megabytes })}\n`);
}
process.exit();
