import { backupCommand } from "./backupCommand";
import { premiumCommand } from "./premiumCommand";
import { regionsCommand } from "./regionsCommand";
import { restoreCommand } from "./restoreCommand";
import { serveCommand } from "./serveCommand";
import { spotsCommand } from "./spotsCommand";

export const COMMANDS = [
  backupCommand,
  premiumCommand,
  regionsCommand,
  restoreCommand,
  serveCommand,
  spotsCommand,
];
