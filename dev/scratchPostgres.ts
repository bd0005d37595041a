import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import pg from "pg";
import { freePort } from "./freePort";

/** A throw-away PostgreSQL server on loopback, for tests and benchmarks. */
export interface ScratchPostgres {
  url: string;
  start(): void;
  /** "immediate" stops it as a crash would. */
  stop(mode?: "fast" | "immediate"): void;
  /** Stops it and deletes its files. */
  remove(): void;
}

// PostgreSQL refuses to run as root.
const AS_SERVER_USER = process.getuid?.() === 0 ? ["runuser", "-u", "postgres", "--"] : [];

function runPostgresProgram(name: string, ...args: string[]): void {
  const programs = execFileSync("pg_config", ["--bindir"], { encoding: "utf8" }).trim();
  const [command, ...rest] = [...AS_SERVER_USER, path.join(programs, name), ...args];
  execFileSync(command, rest, { cwd: os.tmpdir(), stdio: ["ignore", "ignore", "inherit"] });
}

/** Needs PostgreSQL installed, with `pg_config` on the PATH. */
export async function startScratchPostgres(
  settings: Record<string, string> = {},
): Promise<ScratchPostgres> {
  const directory = path.join(os.tmpdir(), `plumward-postgres-${randomUUID()}`);
  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: "127.0.0.1",
    unix_socket_directories: directory,
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(" ");
  const control = (...args: string[]): void =>
    runPostgresProgram("pg_ctl", "-D", directory, "-w", ...args);
  const server: ScratchPostgres = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => control("-l", path.join(directory, "server.log"), "-o", options, "start"),
    stop: (mode = "fast") => control("-m", mode, "stop"),
    remove() {
      process.off("exit", server.remove);
      if (fs.existsSync(path.join(directory, "postmaster.pid"))) server.stop("immediate");
      fs.rmSync(directory, { recursive: true, force: true });
    },
  };
  process.on("exit", server.remove);
  runPostgresProgram(
    "initdb",
    "-D",
    directory,
    "-U",
    "postgres",
    "-A",
    "trust",
    "-E",
    "UTF8",
    "--no-locale",
    "--no-sync",
  );
  server.start();
  return server;
}

/** Makes an empty database on a server and returns its address. */
export async function createScratchDatabase(serverUrl: string): Promise<string> {
  const name = `plumward_${randomUUID().replaceAll("-", "")}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(`/${name}`, serverUrl).href;
}
