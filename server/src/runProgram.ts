import { execFile } from "node:child_process";
import { promisify } from "node:util";

/** Pipes `input` through a Node process of its own, and gives what that writes. */
export async function runProgram(
  nodeArguments: string[],
  input: Buffer,
  timeLimitMs: number,
): Promise<Buffer> {
  const running = promisify(execFile)(process.execPath, nodeArguments, {
    encoding: "buffer",
    maxBuffer: Infinity,
    timeout: timeLimitMs,
  });
  // Its exit reports a process that died before it had read everything.
  running.child.stdin?.on("error", () => {}).end(input);
  return (await running).stdout;
}
