import { execFile, type ExecFileException } from "node:child_process";
import { promisify } from "node:util";
import { Refusal } from "@/core/api/errors";
import { currentLanguage, t } from "@/core/i18n";
import { SECOND_MS } from "@/core/time";
import { packageFile } from "../../packageFiles";
import type { MemberList } from "./listedSpots";
import type { ListAnswer } from "./listProgram";

export const LIST_PROGRAM = packageFile("dist/listProgram.js");

const HEAP_LIMIT = "--max-old-space-size=320";
/** The app waits 15 s. */
const TIME_LIMIT_MS = 12 * SECOND_MS;

/** In a process of its own, no file can hold up other callers or use up the server's memory. */
export async function readInOwnProcess(file: Buffer): Promise<MemberList> {
  const reading = promisify(execFile)(
    process.execPath,
    [HEAP_LIMIT, LIST_PROGRAM, currentLanguage()],
    { maxBuffer: Infinity, timeout: TIME_LIMIT_MS },
  );
  // Its exit reports a process that died before it had read everything.
  reading.child.stdin?.on("error", () => {}).end(file);
  const { stdout } = await reading.catch((error: ExecFileException) => {
    throw error.signal
      ? new Refusal(
          "too_large",
          t("That list takes too much to read. Split it, or save it as CSV."),
        )
      : error;
  });
  const answer = JSON.parse(stdout) as ListAnswer;
  if ("list" in answer) return answer.list;
  throw new Refusal(answer.code, answer.message);
}
