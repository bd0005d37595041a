import path from "node:path";
import { z } from "zod";
import { emailField } from "@/core/api/auth";
import { urlList, urlNumber, wholeNumberWithin } from "@/core/api/fields";

export type Environment = Record<string, string | undefined>;

const settingsSchema = z
  .object({
    HOST: z.string().default("127.0.0.1"),
    PORT: urlNumber(
      wholeNumberWithin(0, 65535, () => "Use a port number from 0 to 65535."),
    ).default(4000),
    PUBLIC_URL: z
      .url({
        protocol: /^https?$/,
        error: "Use an address such as https://plumward.example.",
        abort: true,
      })
      .refine(
        (url) => new URL(url).pathname === "/",
        "Plumward needs a host to itself, with no path.",
      )
      .transform((url) => new URL(url).origin)
      .optional(),
    DATA_DIR: z.string().default("./plumward-data"),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, "Use postgres://USER:PASSWORD@HOST/NAME.")
      .optional(),
    BACKUPS_KEPT: urlNumber(
      wholeNumberWithin(0, 365, () => "Use a number of days from 0 to 365."),
    ).default(3),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: "Use an address such as smtp://127.0.0.1:2525." })
      .optional(),
    MAIL_FROM: z.string().includes("@", "Use the address that mail is sent from.").optional(),
    ADMIN_EMAILS: urlList(z.array(emailField)).default([]),
    TRUST_PROXY: urlNumber(
      wholeNumberWithin(0, 10, () => "Use the number of proxies in front."),
    ).default(0),
    RATE_LIMIT_FACTOR: urlNumber(
      z.number("Use a number above 0.").positive("Use a number above 0."),
    ).default(1),
    PHOTO_MB_PER_ACCOUNT: urlNumber(
      wholeNumberWithin(1, 1_000_000, () => "Use a whole number of megabytes."),
    ).default(250),
    OPERATOR_NAME: z.string().optional(),
    EVERYONE_PREMIUM: z.stringbool("Use true or false.").default(false),
    LOG_LEVEL: z
      .enum(["info", "warn", "error", "silent"], "Use info, warn, error or silent.")
      .default("info"),
  })
  .refine((settings) => !settings.SMTP_URL || settings.MAIL_FROM, {
    path: ["MAIL_FROM"],
    error: "It is needed with SMTP_URL.",
  })
  .transform((settings) => ({
    ...settings,
    DATA_DIR: path.resolve(settings.DATA_DIR),
    PUBLIC_URL: settings.PUBLIC_URL ?? httpUrl(settings.HOST, settings.PORT),
  }));

export type Settings = z.output<typeof settingsSchema>;

export function httpUrl(host: string, port: number): string {
  return `http://${host.includes(":") ? `[${host}]` : host}:${port}`;
}

/** Reads settings by their schema, taking a blank one as unset. A feature reads its own with this. */
export function parseSettings<Parsed>(schema: z.ZodType<Parsed>, environment: Environment): Parsed {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const parsed = schema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new Error(`Check the setting ${String(issue.path[0])}. ${issue.message}`);
}

export function readSettings(environment: Environment = process.env): Settings {
  return parseSettings(settingsSchema, environment);
}

export function regionsDirectory(settings: Pick<Settings, "DATA_DIR">): string {
  return path.join(settings.DATA_DIR, "regions");
}
