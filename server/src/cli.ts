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
  const { driverError, errorCode } = await import("./db/sqlErrors");
  const error = driverError(thrown);
  const reason = (error instanceof Error && error.message) || errorCode(error) || String(error);
  console.error(`plumward: ${reason.split("\n")[0]}`);
  process.exit(1);
}
