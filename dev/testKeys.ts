import { generateKeyPairSync } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { cached } from "./cache";

const PEM = { type: "pkcs8", format: "pem" } as const;

/** A throw-away key in the form that Apple hands out. */
export function appleKeyFile(): Promise<string> {
  return cached("keys/apple.p8", (file) =>
    writeFile(file, generateKeyPairSync("ec", { namedCurve: "P-256" }).privateKey.export(PEM)),
  );
}

/** A throw-away key in the form of a Google service account. */
export function playKeyFile(): Promise<string> {
  return cached("keys/play.json", (file) => {
    const key = generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey.export(PEM);
    return writeFile(
      file,
      JSON.stringify({ client_email: "billing@plumward.test", private_key: key }),
    );
  });
}
