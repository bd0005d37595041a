import { z } from "zod";

// With the u flag a surrogate pair is one code point, so only a lone half falls in this range.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** The length that every text limit counts: code points after trimming and NFC. */
export function textLength(text: string): number {
  return Array.from(text.trim().normalize("NFC")).length;
}

/** Text typed by a user, trimmed and normalised. `label` starts its messages, as in "The name". */
export function userText(label: string, min: number, max: number): z.ZodString {
  const tooShort =
    min > 1 ? `${label} needs at least ${min} characters.` : `${label} can't be empty.`;
  return z
    .string({ error: ({ input }) => (input == null ? tooShort : `${label} must be text.`) })
    .trim()
    .normalize("NFC")
    .refine((text) => !UNSTORABLE.test(text), `${label} has a character that can't be saved.`)
    .refine((text) => textLength(text) >= min, tooShort)
    .refine((text) => textLength(text) <= max, `${label} can have at most ${max} characters.`)
    .meta({ minLength: min, maxLength: max });
}

/** Text that may be left out. A blank one becomes null. */
export function optionalUserText(
  label: string,
  max: number,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return userText(label, 0, max)
    .nullable()
    .transform((text) => text || null)
    .optional();
}

/** "1 spot", "1,825 spots". */
export function countOf(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${count.toLocaleString("en")} ${count === 1 ? singular : plural}`;
}
