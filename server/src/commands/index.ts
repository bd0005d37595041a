import type { Command } from "commander";

const LOADERS = new Map<string, () => Promise<Command>>([
  ["backup", async () => (await import("./backupCommand")).backupCommand],
  ["premium", async () => (await import("./premiumCommand")).premiumCommand],
  ["regions", async () => (await import("./regionsCommand")).regionsCommand],
  ["restore", async () => (await import("./restoreCommand")).restoreCommand],
  ["serve", async () => (await import("./serveCommand")).serveCommand],
  ["spots", async () => (await import("./spotsCommand")).spotsCommand],
]);

/** Only the named command, since loading all takes a second. Help, or a wrong name, needs all. */
export function loadCommands(name: string): Promise<Command[]> {
  const named = LOADERS.get(name);
  return Promise.all(Array.from(named ? [named] : LOADERS.values(), (load) => load()));
}
