import { backupCommand } from "./backupCommand";
import { regionsCommand } from "./regionsCommand";
import { restoreCommand } from "./restoreCommand";
import { serveCommand } from "./serveCommand";
import { spotsCommand } from "./spotsCommand";

export const COMMANDS = [backupCommand, regionsCommand, restoreCommand, serveCommand, spotsCommand];
