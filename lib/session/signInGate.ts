import { CommonActions } from "@react-navigation/native";
import { z } from "zod";
import { navigationRef } from "../navigation";
import { createStoredState } from "../storage/storedState";
import { useSession } from "./sessionStore";

let pending: { outcome: Promise<boolean>; settle: (isForager: boolean) => void } | null = null;

const askerSchema = z.object({
  name: z.enum(["Spot", "Route", "Invite", "Forager"]),
  params: z.looseObject({}),
});

/** The page that asked for the sign-in. A phone may reload the app while its user reads their mail. */
const useAsker = createStoredState({
  name: "signInAsker",
  scope: "device",
  schema: z.object({ screen: askerSchema.optional() }),
  initial: {},
});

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
    useAsker.setState({ screen: askerSchema.safeParse(navigationRef.getCurrentRoute()).data });
    navigationRef.navigate("SignIn");
  }
  return pending.outcome;
}

export function noteSignInClosed(): void {
  const { screen } = useAsker.getState();
  useAsker.setState({ screen: undefined });
  if (screen && !pending)
    navigationRef.dispatch(CommonActions.navigate(screen.name, screen.params));
  pending?.settle(isForager());
  pending = null;
}
