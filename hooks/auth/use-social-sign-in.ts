import { useMutation } from "@tanstack/react-query";
import { authApi } from "@/core/api/auth";
import { socialSignInApi, type ProviderName, type TicketClaim } from "@/core/api/socialSignIn";
import { callApi } from "@/lib/api/client";
import { visitProvider } from "@/lib/auth/providerSignIn";
import { showFailure } from "@/lib/feedback/failures";
import { startSession } from "@/lib/session/sessionStore";
import { useApiQuery } from "../use-api-query";

/** An address that has been mailed a code, and the social sign-in that waits for it, if any. */
export interface AwaitedCode {
  email: string;
  claim?: TicketClaim;
}

interface SocialSignIn {
  providers: ProviderName[];
  start: (provider: ProviderName) => void;
  pendingProvider: ProviderName | undefined;
}

export function useSocialSignIn(onCodeSent: (awaited: AwaitedCode) => void): SocialSignIn {
  const { data } = useApiQuery(socialSignInApi.listProviders, {});
  const { mutate, isPending, variables } = useMutation({
    async mutationFn(provider: ProviderName) {
      const claim = await visitProvider(provider);
      if (!claim) return;
      const answer = await callApi(socialSignInApi.redeemTicket, { body: claim });
      if ("token" in answer) return startSession(answer);
      const email = answer.emailToConfirm;
      await callApi(authApi.requestCode, { body: { email } });
      onCodeSent({ email, claim });
    },
    onError: showFailure,
  });
  return {
    providers: data?.items ?? [],
    start: mutate,
    pendingProvider: isPending ? variables : undefined,
  };
}
