import { z } from "zod";
import type { User } from "@/core/api/account";
import type { SignedIn } from "@/core/api/auth";
import { deviceStorage } from "../storage/deviceStorage";
import { createStoredState, handRecordsTo, isStoredStateLoaded } from "../storage/storedState";

// A field that a later release adds must sign nobody out, and comes with the next read.
const storedUserSchema = z.object({ id: z.string(), handle: z.string().nullable() });

const sessionSchema = z.object({
  token: z.string().nullable(),
  /** As last heard from the server. */
  user: z.custom<User>((user) => storedUserSchema.safeParse(user).success).nullable(),
  lastEnd: z.enum(["signed out", "expired", "account deleted"]).nullable(),
});

export type SessionEnd = NonNullable<z.output<typeof sessionSchema>["lastEnd"]>;

export const useSession = createStoredState({
  name: "session",
  scope: "device",
  schema: sessionSchema,
  initial: { token: null, user: null, lastEnd: null },
});

// The first listener, so that every other finds the new account's records in place.
useSession.subscribe(({ user, lastEnd }, before) => {
  if (user?.id !== before.user?.id) handRecordsTo(user?.id ?? null, lastEnd === "account deleted");
});

/** Null for a guest. */
export function currentAccountId(): string | null {
  return useSession.getState().user?.id ?? null;
}

export function startSession({ token, user }: SignedIn): void {
  useSession.setState({ token, user, lastEnd: null });
  deviceStorage.protect();
}

/** Leaves alone a sign-in that another tab has begun meanwhile. */
export function endSession(why: SessionEnd): void {
  const ended = useSession.getState().token;
  useSession.setState(({ token }) =>
    token === ended ? { token: null, user: null, lastEnd: why } : {},
  );
}

/** Ignores an answer that arrives after its account has signed out. */
export function updateSessionUser(user: User): void {
  useSession.setState((session) => (session.user?.id === user.id ? { user } : {}));
}

/** Finding the stored account at launch is no change. Returns a stop. */
export function onAccountChange(
  listener: (
    accountId: string | null,
    previous: { accountId: string | null; end: SessionEnd | null },
  ) => void,
): () => void {
  return useSession.subscribe(({ user, lastEnd }, before) => {
    if (isStoredStateLoaded() && user?.id !== before.user?.id)
      listener(user?.id ?? null, { accountId: before.user?.id ?? null, end: lastEnd });
  });
}
