import { expect, test } from "vitest";
import { readInviteCode } from "@/core/inviteCodes";
import { withoutSentenceEnd } from "@/core/pastedLinks";

test.each(["", ".", ").", ",", "!", "%E2%80%9D", "…"])(
  "a link followed by %j is the link",
  (end) => {
    expect(withoutSentenceEnd(`/s/0a-1B${end}`)).toBe("/s/0a-1B");
    for (const page of ["join", "invite"])
      expect(readInviteCode(`Come! https://plums.test/${page}/abcdefgh${end}`)).toBe("ABCDEFGH");
  },
);

test("a code may be pasted with its quotes and full stop", () => {
  expect(readInviteCode("“ABCD–EFGH”.")).toBe("ABCDEFGH");
});
