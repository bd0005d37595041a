import { useEffect } from "react";
import { goBack } from "@/lib/navigation";
import { noteSignInClosed } from "@/lib/session/signInGate";
import { useAccountId, useIsForager } from "../use-user";

/** Leaves the sign-in screen once it has done its job, and resumes whatever asked for it. */
export function useSignIn(): { needsHandle: boolean } {
  const isForager = useIsForager();
  useEffect(() => {
    if (isForager) goBack();
  }, [isForager]);
  useEffect(() => noteSignInClosed, []);
  return { needsHandle: useAccountId() !== null };
}
