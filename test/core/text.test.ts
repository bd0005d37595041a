import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { countOf, optionalUserText, textLength, userText, withFewBreaks } from "@/core/text";

describe("users' text", () => {
  const note = userText(() => "The note", 2, 5);
  const messageFor = (input) => note.safeParse(input).error?.issues[0].message;

  test.each([
    ["🍐", 1],
    [" ".repeat(10), 0],
    ["e\u0301", 1],
    ["\u00a0 a b\n", 3],
  ])("%j counts %i", (text, length) => {
    expect(textLength(text)).toBe(length);
  });

  test("it is stored trimmed and composed", () => {
    expect(note.parse("  cafe\u0301 ")).toBe("caf\u00e9");
  });

  test.each([
    [" a ", "The note needs at least 2 characters."],
    [undefined, "The note needs at least 2 characters."],
    ["🍐".repeat(6), "The note can have at most 5 characters."],
    ["a\0b", "The note has a character that can't be saved."],
    ["a\ud83cb", "The note has a character that can't be saved."],
    [12, "The note must be text."],
  ])("%j is refused with its cause", (input, message) => {
    expect(messageFor(input)).toBe(message);
  });

  test("the count shown while typing agrees with the limit that is enforced", () => {
    const printable = fc.string({ unit: "grapheme", maxLength: 7 });
    const agrees = (text) =>
      note.safeParse(text).success === (textLength(text) >= 2 && textLength(text) <= 5);
    fc.assert(fc.property(printable, agrees), { seed: 7 });
  });

  test("blank optional text becomes null", () => {
    expect(optionalUserText(() => "The name", 5).parse("  ")).toBeNull();
  });

  test("line breaks cannot make a text tall, and no word is lost", () => {
    expect(withFewBreaks(`Ripe${"\r\n \n".repeat(100)}now`)).toBe("Ripe\n \nnow");
    expect(withFewBreaks("a\u2028".repeat(14).trim())).toBe(`${"a\n".repeat(11)}a a a`);
    expect(withFewBreaks("One\n\nTwo\nThree")).toBe("One\n\nTwo\nThree");
  });

  test("counts read as English", () => {
    expect([0, 1, 1825].map((count) => countOf(count, "spot"))).toEqual([
      "0 spots",
      "1 spot",
      "1,825 spots",
    ]);
  });
});
