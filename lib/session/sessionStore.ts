import type { User } from "@/core/api/account";
import type { SignedIn } from "@/core/api/auth";
import { createStoredState } from "../storage/storedState";

export type SessionEnd = "signed out" | "expired" | "account deleted";

interface Session {
  token: string | null;
  /** As last heard from the server. */
  user: User | null;
  lastEnd: SessionEnd | null;
}

export const useSession = createStoredState<Session>("session", {
  token: null,
  user: null,
  lastEnd: null,
});

/** Null for a guest. */
export function currentAccountId(): string | null {
  return useSession.getState().user?.id ?? null;
}

export function startSession({ token, user }: SignedIn): void {
  useSession.setState({ token, user, lastEnd: null });
}

export function endSession(why: SessionEnd): void {
  useSession.setState({ token: null, user: null, lastEnd: why });
}

/** Ignores an answer that arrives after its account has signed out. */
export function updateSessionUser(user: User): void {
  if (user.id === currentAccountId()) useSession.setState({ user });
}

/**
 * For whatever is kept per account. It also fires at launch, from null to the stored account.
 * Returns a stop.
 */
export function onAccountChange(
  listener: (
    accountId: string | null,
    previous: { accountId: string | null; end: SessionEnd | null },
  ) => void,
): () => void {
  return useSession.subscribe(({ user, lastEnd }, before) => {
    if (user?.id !== before.user?.id)
      listener(user?.id ?? null, { accountId: before.user?.id ?? null, end: lastEnd });
  });
}
