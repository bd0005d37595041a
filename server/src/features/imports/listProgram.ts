import { buffer } from "node:stream/consumers";
import type { ErrorCode } from "@/core/api/errors";
import type { Language } from "@/core/i18n";
import { inLanguage } from "../../language";
import { ListFault } from "../lists/ListFault";
import { readMemberList, type MemberList } from "./listedSpots";

export type ListAnswer = { list: MemberList } | { code: ErrorCode; message: string };

// `readMemberList` as a process, from stdin to stdout.
const file = await buffer(process.stdin);
const answer: ListAnswer = await inLanguage(process.argv[2] as Language, () =>
  readMemberList(file),
).then(
  (list) => ({ list }),
  (error: unknown) => {
    if (error instanceof ListFault) return { code: error.code, message: error.message };
    throw error;
  },
);
process.stdout.write(JSON.stringify(answer));
