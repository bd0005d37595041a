import { hash } from "node:crypto";

/** What is stored in place of a token, code or address that only needs to be recognised. */
export function digest(secret: string): string {
  return hash("sha256", secret, "base64url");
}
