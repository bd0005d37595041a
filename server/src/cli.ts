import { Command } from "commander";
import { loadCommands } from "./commands";
import { VERSION } from "./packageFiles";

const program = new Command("plumward")
  .description(
    "The server of Plumward, a community map of free fruit. Settings come from the environment.",
  )
  .version(VERSION);
for (const command of await loadCommands(process.argv[2])) program.addCommand(command);

try {
  await program.parseAsync();
} catch (thrown) {
  const { reasonOf } = await import("./db/sqlErrors");
  console.error(`plumward: ${reasonOf(thrown)}`);
  process.exit(1);
}
