import { Duplex } from "node:stream";
import type { MessagePort } from "node:worker_threads";

/** One end of a connection that carries PostgreSQL's protocol. */
export interface Line {
  send(bytes: Uint8Array): void;
  close(): void;
}

/** Opens a connection: given the caller's end, it returns the database's. */
export type Dial = (caller: Line) => Line;

/** The far side of a port between threads, as a line. */
export function lineThrough(port: MessagePort): Line {
  return { send: (bytes) => port.postMessage(bytes), close: () => port.close() };
}

export function forward(port: MessagePort, line: Line): void {
  port.on("message", line.send).on("close", line.close);
}

/** A line with as much of a network socket as node-postgres uses. */
export class LineSocket extends Duplex {
  private readonly line: Line;

  constructor(dial: Dial) {
    super();
    this.line = dial({ send: (bytes) => this.push(bytes), close: () => this.destroy() });
    this.once("finish", () => this.destroy());
  }

  override _read(): void {}

  override _writev(writes: { chunk: Buffer }[], done: () => void): void {
    this.line.send(Buffer.concat(writes.map(({ chunk }) => chunk)));
    done();
  }

  override _destroy(error: Error | null, done: (error: Error | null) => void): void {
    this.line.close();
    done(error);
  }

  connect(): void {
    process.nextTick(() => this.emit("connect"));
  }

  setNoDelay(): void {}

  ref(): void {}
}
