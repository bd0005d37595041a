import { regionsCommand } from "./regionsCommand";
import { serveCommand } from "./serveCommand";

export const COMMANDS = [regionsCommand, serveCommand];
