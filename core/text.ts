import { z } from "zod";
import { t, type Words } from "./i18n";

// With the u flag a surrogate pair is one code point, so only a lone half falls in this range.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** The length that every text limit counts: code points after trimming and NFC. */
export function textLength(text: string): number {
  return Array.from(text.trim().normalize("NFC")).length;
}

/** Text typed by a user, trimmed and normalised. `label` starts its messages, as in "The name". */
export function userText(label: Words, min: number, max: number): z.ZodString {
  const tooShort = (): string =>
    min > 1
      ? t("{field} needs at least {min} characters.", { field: label(), min })
      : t("{field} can't be empty.", { field: label() });
  return z
    .string({
      error: ({ input }) =>
        input == null ? tooShort() : t("{field} must be text.", { field: label() }),
    })
    .trim()
    .normalize("NFC")
    .refine((text) => !UNSTORABLE.test(text), {
      error: () => t("{field} has a character that can't be saved.", { field: label() }),
    })
    .refine((text) => textLength(text) >= min, { error: tooShort })
    .refine((text) => textLength(text) <= max, {
      error: () => t("{field} can have at most {max} characters.", { field: label(), max }),
    })
    .meta({ minLength: min, maxLength: max });
}

/** Text that may be left out. A blank one becomes null. */
export function optionalUserText(
  label: Words,
  max: number,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return userText(label, 0, max)
    .nullable()
    .transform((text) => text || null)
    .optional();
}

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const MAX_SHOWN_LINES = 12;

/** Text as it is shown: one blank line at most in a row, and lines past the twelfth run on. */
export function withFewBreaks(text: string): string {
  if (!LINE_BREAK.test(text)) return text;
  const lines = text
    .split(LINE_BREAK)
    .filter((line, at, all) => line.trim() || all[at - 1]?.trim());
  return [lines.slice(0, MAX_SHOWN_LINES).join("\n"), ...lines.slice(MAX_SHOWN_LINES)].join(" ");
}

/** "1 spot", "1,825 spots": for the command line and the log, which stay English. */
export function countOf(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${count.toLocaleString("en")} ${count === 1 ? singular : plural}`;
}
