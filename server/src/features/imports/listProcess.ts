import { type ExecFileException } from "node:child_process";
import { Refusal } from "@/core/api/errors";
import { currentLanguage, t } from "@/core/i18n";
import { SECOND_MS } from "@/core/time";
import { packageFile } from "../../packageFiles";
import { runProgram } from "../../runProgram";
import type { MemberList } from "./listedSpots";
import type { ListAnswer } from "./listProgram";

export const LIST_PROGRAM = packageFile("dist/listProgram.js");

const HEAP_LIMIT = "--max-old-space-size=320";
/** The app waits 15 s. */
const TIME_LIMIT_MS = 12 * SECOND_MS;

/** In a process of its own, no file can hold up other callers or use up the server's memory. */
export async function readInOwnProcess(file: Buffer): Promise<MemberList> {
  const reading = runProgram([HEAP_LIMIT, LIST_PROGRAM, currentLanguage()], file, TIME_LIMIT_MS);
  const written = await reading.catch((error: ExecFileException) => {
    throw error.signal
      ? new Refusal(
          "too_large",
          t("That list takes too much to read. Split it, or save it as CSV."),
        )
      : error;
  });
  const answer = JSON.parse(written.toString()) as ListAnswer;
  if ("list" in answer) return answer.list;
  throw new Refusal(answer.code, answer.message);
}
