import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useSocialSignIn, type AwaitedCode } from "@/hooks/auth/use-social-sign-in";
import { useIsOffline } from "@/hooks/use-is-offline";
import { Button } from "../ui/Button";

const labels = () => ({ apple: t("Continue with Apple"), google: t("Continue with Google") });

export function SocialButtons({
  onCodeSent,
}: {
  onCodeSent: (awaited: AwaitedCode) => void;
}): ReactNode {
  const isOffline = useIsOffline();
  const { providers, start, pendingProvider } = useSocialSignIn(onCodeSent);
  return providers.map((provider) => (
    <Button
      key={provider}
      label={labels()[provider]}
      icon={`logo-${provider}`}
      tone="tinted"
      disabled={isOffline}
      isBusy={provider === pendingProvider}
      onPress={() => start(provider)}
    />
  ));
}
