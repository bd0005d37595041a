import type { User } from "@/core/api/account";
import { useSession } from "@/lib/session/sessionStore";

export type SignedInForager = User & { handle: string };

function hasHandle(user: User | null): user is SignedInForager {
  return Boolean(user?.handle);
}

/** Null for a guest, and for an account that has not chosen its handle yet. */
export function useUser(): SignedInForager | null {
  return useSession(({ user }) => (hasHandle(user) ? user : null));
}

export function useAccountId(): string | null {
  return useSession(({ user }) => user?.id ?? null);
}

export function useIsForager(): boolean {
  return useSession(({ user }) => hasHandle(user));
}
