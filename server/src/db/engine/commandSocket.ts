import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import path from "node:path";
import { pipeline } from "node:stream";
import { LineSocket, type Dial } from "./line";

// How a command reaches the embedded database of a running server. The socket's folder admits
// only the user who owns the database's files.

/** The system cuts a longer address short. */
const MAX_ADDRESS_BYTES = 103;

function folderIn(dataDir: string): string {
  return path.join(dataDir, "commands");
}

function addressIn(dataDir: string): string {
  const address = path.join(folderIn(dataDir), "socket");
  return Buffer.byteLength(address) <= MAX_ADDRESS_BYTES
    ? address
    : `/proc/self/fd/${fs.openSync(folderIn(dataDir), "r")}/socket`;
}

/** The caller holds the database's lock. Returns what stops the listening. */
export async function listenForCommands(dataDir: string, dial: Dial): Promise<() => void> {
  fs.rmSync(folderIn(dataDir), { recursive: true, force: true });
  fs.mkdirSync(folderIn(dataDir), { mode: 0o700 });
  const server = net.createServer((socket) => {
    pipeline(socket, new LineSocket(dial), socket, () => socket.destroy());
  });
  await once(server.listen(addressIn(dataDir)), "listening");
  return () => server.close();
}

/** Null when no server listens there. */
export async function findServer(dataDir: string): Promise<Dial | null> {
  if (!fs.existsSync(folderIn(dataDir))) return null;
  const address = addressIn(dataDir);
  const knock = net.connect(address);
  try {
    await once(knock, "connect");
  } catch {
    return null;
  }
  knock.destroy();
  return (caller) => {
    const socket = net.connect(address);
    socket.on("data", caller.send).on("error", caller.close).on("close", caller.close);
    return { send: (bytes) => socket.write(bytes), close: () => socket.destroy() };
  };
}
