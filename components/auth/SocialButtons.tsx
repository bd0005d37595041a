import type { ReactNode } from "react";
import { useSocialSignIn, type AwaitedCode } from "@/hooks/auth/use-social-sign-in";
import { useIsOffline } from "@/hooks/use-is-offline";
import { ProviderButton } from "./ProviderButton";

export function SocialButtons({
  onCodeSent,
}: {
  onCodeSent: (awaited: AwaitedCode) => void;
}): ReactNode {
  const isOffline = useIsOffline();
  const { providers, start, pendingProvider } = useSocialSignIn(onCodeSent);
  return providers.map((provider) => (
    <ProviderButton
      key={provider}
      provider={provider}
      disabled={isOffline}
      isBusy={provider === pendingProvider}
      onPress={() => start(provider)}
    />
  ));
}
