/**
 * Whose a record is, and how long it lasts. A guest counts as an account that ends at sign-in.
 * - `device`: everyone's, for good.
 * - `signIn`: one account's, until its sign-in ends.
 * - `account`: one account's, waiting for its next sign-in, until the account is deleted.
 */
export type Scope = "device" | "signIn" | "account";

export const RECORD_PREFIX = "plumward.records.";

export function ownerName(accountId: string | null): string {
  return accountId ?? "guest";
}

/** Without a name, it is how all the keys of that scope and account start. */
export function recordKey(scope: Scope, accountId: string | null, name = ""): string {
  return `${RECORD_PREFIX}${scope}.${scope === "device" ? "" : `${ownerName(accountId)}.`}${name}`;
}
