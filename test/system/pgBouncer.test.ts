import { spawn } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { freePort } from "@/dev/freePort";
import { writeInventory } from "@/dev/madeUpInventory";
import { runPlumward } from "@/dev/serverProcess";
import { PATIENTLY, realServers } from "../support/realServer";
import { countOnWorldMap } from "../support/worldCount";

const rig = realServers();

test("the server and its commands work behind PgBouncer in session mode", async () => {
  const direct = await rig.installation("PostgreSQL");
  const [config, inventory, backup] = ["pgbouncer.ini", "trees.csv", "backup"].map((name) =>
    path.join(direct.DATA_DIR, name),
  );
  const url = new URL(direct.DATABASE_URL);
  const port = await freePort();
  const lines = [
    "[databases]",
    `* = host=127.0.0.1 port=${url.port} user=postgres`,
    "[pgbouncer]",
    "listen_addr = 127.0.0.1",
    `listen_port = ${port}`,
    "unix_socket_dir =",
    "auth_type = any",
    "pool_mode = session",
  ];
  fs.writeFileSync(config, lines.join("\n"));
  // It refuses to run as root.
  const bouncer = spawn("pgbouncer", [
    ...(process.getuid() === 0 ? ["-u", "postgres"] : []),
    config,
  ]);
  onTestFinished(() => void bouncer.kill("SIGKILL"));
  let log = "";
  bouncer.stderr.on("data", (text) => (log += text));
  await vi.waitFor(() => expect(log).toContain("process up"), PATIENTLY);

  url.port = String(port);
  const settings = { ...direct, DATABASE_URL: url.href };
  const forager = await rig.signIn((await rig.serve(settings)).url, "bramble");
  await forager.dropSpot();
  await writeInventory(inventory, 10);
  for (const args of [
    ["spots", "import", inventory, "--credit", "Made up"],
    ["backup", backup],
  ]) {
    expect(await runPlumward(args, settings)).toMatchObject({ exitCode: 0 });
  }
  expect(await countOnWorldMap(forager)).toBe(11);
});
