import { navigationRef } from "../navigation";
import { useSession } from "./sessionStore";

let pending: { outcome: Promise<boolean>; settle: (isForager: boolean) => void } | null = null;

function isForager(): boolean {
  return Boolean(useSession.getState().user?.handle);
}

/**
 * Resolves true once the user is signed in with a handle, and false if they back out. Sign-in
 * opens over the current screen, so whatever was typed there is still there afterwards.
 */
export function requireForager(): Promise<boolean> {
  if (isForager()) return Promise.resolve(true);
  if (!pending) {
    let settle: (isForager: boolean) => void = () => {};
    const outcome = new Promise<boolean>((resolve) => (settle = resolve));
    pending = { outcome, settle };
    navigationRef.navigate("SignIn");
  }
  return pending.outcome;
}

export function noteSignInClosed(): void {
  pending?.settle(isForager());
  pending = null;
}
