import { z } from "zod";
import { t, type Words } from "../i18n";
import { SNACK_TYPES } from "../snacks";

export const idField = z.guid({ error: () => t("That is not a valid id.") }).toLowerCase();
export const idParams = z.object({ id: idField });

/** In the body of every call that makes something. */
export const callerIdField = idField
  .optional()
  .describe("The caller's uuid for it. Sending the same one again makes no second");

export const timeField = z.iso.datetime();

/** A time that a caller gives, in UTC or with its offset. */
export const givenTimeField = z.iso.datetime({
  offset: true,
  abort: true,
  error: () => t("Give the time as in 2027-09-01T14:30:00+02:00."),
});

/** Intl takes any case and old names too, and answers with the proper one. */
function properTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
  } catch {
    return "";
  }
}

const notATimeZone = { error: () => t("Name a time zone, such as Europe/Vienna.") };
export const timeZoneField = z.string(notATimeZone).overwrite(properTimeZone).min(1, notATimeZone);

export function numberWithin(min: number, max: number, error: Words): z.ZodNumber {
  return z.number({ error }).min(min, { error }).max(max, { error });
}

export function wholeNumberWithin(min: number, max: number, error: Words): z.ZodNumber {
  return numberWithin(min, max, error).int({ error });
}

export const latField = numberWithin(-90, 90, () => t("Latitude must be between -90 and 90."));
export const lngField = numberWithin(-180, 180, () => t("Longitude must be between -180 and 180."));
export const positionSchema = z.object({ lat: latField, lng: lngField });

export const snackTypeField = z.enum(SNACK_TYPES, { error: () => t("Choose a snack type.") });
export const monthField = wholeNumberWithin(1, 12, () => t("A month is a number from 1 to 12."));

const notAPlantId = {
  error: () => t("A plant's id is its botanical name, written as in juglans-regia."),
};
export const plantIdField = z
  .string(notAPlantId)
  .max(80, notAPlantId)
  .regex(/^[a-z]+(-[a-z]+)*$/, notAPlantId);

/** A yes or no in a query, where it travels as text. */
export const urlFlag = z.union([z.boolean(), z.stringbool()], {
  error: () => t("That is either true or false."),
});

/** A number in a path or query, where it travels as text. */
export function urlNumber<Schema extends z.ZodType<number>>(
  schema: Schema,
): z.ZodType<z.output<Schema>, number | string> {
  return z.preprocess(
    (value: number | string) => (typeof value === "string" && value.trim() ? Number(value) : value),
    schema,
  );
}

/** A list in a query, where it travels joined by commas. */
export function urlList<Schema extends z.ZodType<readonly unknown[]>>(
  schema: Schema,
): z.ZodType<z.output<Schema>, Readonly<z.output<Schema>> | string> {
  return z.preprocess(
    (value: Readonly<z.output<Schema>> | string) =>
      typeof value === "string"
        ? value
            .split(",")
            .map((item) => item.trim())
            .filter(Boolean)
        : value,
    schema,
  );
}
