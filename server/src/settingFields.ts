import { createPrivateKey } from "node:crypto";
import { readFileSync } from "node:fs";
import { z } from "zod";
import { parseSettings, type Environment } from "./settings";

export const neededSetting = z.string("It is needed with the related settings that are set.");

/** A setting that names a file, read once at start. `what` completes "Use the path of". */
export function fileSetting<Content>(
  what: string,
  read: (text: string) => Content,
): z.ZodType<Content, string> {
  return neededSetting.transform((path, context) => {
    try {
      return read(readFileSync(path, "utf8"));
    } catch {
      context.addIssue(`Use the path of ${what}.`);
      return z.NEVER;
    }
  });
}

export const appleKeySetting = fileSetting("the .p8 key from Apple", (pem) =>
  createPrivateKey(pem),
);

/** Settings that go together: null unless `switchName` is set, and then all are checked. */
export function parseSettingGroup<Parsed>(
  switchName: NoInfer<keyof Parsed & string>,
  schema: z.ZodType<Parsed>,
  environment: Environment,
): Parsed | null {
  return environment[switchName]?.trim() ? parseSettings(schema, environment) : null;
}
