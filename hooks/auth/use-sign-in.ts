import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { goBack } from "@/lib/navigation";
import { noteSignInClosed } from "@/lib/session/signInGate";
import { useAccountId, useIsForager } from "../use-user";

/** Leaves the sign-in screen once it has done its job, and resumes whatever asked for it. */
export function useSignIn(hasLink: boolean): { needsHandle: boolean; dropLink: () => void } {
  const navigation = useNavigation();
  const isForager = useIsForager();
  useEffect(() => {
    if (isForager && !hasLink) goBack();
  }, [isForager, hasLink]);
  useEffect(() => noteSignInClosed, []);
  return {
    needsHandle: useAccountId() !== null,
    dropLink: () => navigation.dispatch(CommonActions.replaceParams({})),
  };
}
