import { z } from "zod";
import { deviceStorage } from "./deviceStorage";
import type { Change } from "./deviceStorageTypes";
import { parseStored } from "./parseStored";
import { recordKey, type Scope } from "./recordKeys";

const OF_THE_DEVICE = ["session", "unrevokedTokens", "preferences", "pushDevice"];
const OF_THE_ROUTE_OWNER = ["routeDraft", "savedRoutes"];
const OTHERS = ["routeOwner", "lastCamera", "lastAudiences", "shownPushes"];

const oldSchema = z.object({ state: z.record(z.string(), z.unknown()) });
const userSchema = z.object({ id: z.string() });

/** Release 1.0.0 had one key a store, whoever it belonged to. Each becomes version 1 of a record. */
export async function adoptFirstReleaseRecords(): Promise<void> {
  const old = new Map<string, Record<string, unknown>>();
  await Promise.all(
    [...OF_THE_DEVICE, ...OF_THE_ROUTE_OWNER, ...OTHERS].map(async (name) => {
      const stored = parseStored(oldSchema, await deviceStorage.get(`plumward.${name}`));
      if (stored) old.set(name, stored.state);
    }),
  );
  if (old.size === 0) return;

  const changes = [...old.keys()].map((name): Change => [`plumward.${name}`, null]);
  function adopt(scope: Scope, owner: string | null, name: string, state: unknown): void {
    if (state) changes.push([recordKey(scope, owner, name), JSON.stringify({ version: 1, state })]);
  }
  const accountId = userSchema.safeParse(old.get("session")?.user).data?.id ?? null;
  for (const name of OF_THE_DEVICE) adopt("device", null, name, old.get(name));
  if ((old.get("routeOwner")?.accountId ?? null) === accountId)
    for (const name of OF_THE_ROUTE_OWNER) adopt("signIn", accountId, name, old.get(name));
  adopt("signIn", accountId, "lastCamera", old.get("lastCamera"));
  for (const [owner, audience] of Object.entries(old.get("lastAudiences") ?? {}))
    adopt("account", owner, "lastAudience", audience);
  for (const [owner, ids] of Object.entries(old.get("shownPushes") ?? {}))
    adopt("account", owner, "shownPushes", { ids });
  await deviceStorage.write(changes);
}
