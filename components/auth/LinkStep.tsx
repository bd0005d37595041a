import { openURL } from "expo-linking";
import { useState, type ReactNode } from "react";
import { Platform } from "react-native";
import type { User } from "@/core/api/account";
import {
  authApi,
  brokenLinkMessage,
  readSignInLink,
  signInLinkPath,
  type SignInLink,
} from "@/core/api/auth";
import { t } from "@/core/i18n";
import { useApiWrite } from "@/hooks/use-api-write";
import { useIsOffline } from "@/hooks/use-is-offline";
import { signOut } from "@/lib/auth/signOut";
import { showFailure } from "@/lib/feedback/failures";
import { startSession, useSession } from "@/lib/session/sessionStore";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";

interface LinkStepProps {
  query: Partial<SignInLink>;
  onDone: () => void;
}

function Address({ lead, email }: { lead: string; email: string }): ReactNode {
  return (
    <>
      <AppText color="softInk">{lead}</AppText>
      <AppText variant="label">{email}</AppText>
    </>
  );
}

function AlreadySignedIn({ user, query, onDone }: LinkStepProps & { user: User }): ReactNode {
  const link = readSignInLink(query);
  const otherEmail = link?.email === user.email ? undefined : link?.email;
  return (
    <>
      <Address lead={t("You are already signed in with this address:")} email={user.email ?? ""} />
      {otherEmail && (
        <Notice
          icon="alert-circle-outline"
          text={t("The link is for {email}. To use it, sign out first.", { email: otherEmail })}
        />
      )}
      <Button label={t("Stay signed in")} onPress={onDone} />
      {otherEmail && <Button label={t("Sign out")} tone="plain" isCompact onPress={signOut} />}
    </>
  );
}

/** Asks first, so that a mail scanner uses nothing up and a stranger's link fools nobody. */
export function LinkStep({ query, onDone }: LinkStepProps): ReactNode {
  const link = readSignInLink(query);
  const user = useSession((session) => session.user);
  const isOffline = useIsOffline();
  const [refusal, setRefusal] = useState<string>();
  const verify = useApiWrite(authApi.verifyLink, {
    onSuccess: (signedIn) => {
      startSession(signedIn);
      onDone();
    },
    onError: (error) => (error.kind === "invalid" ? setRefusal(error.message) : showFailure(error)),
  });

  if (user) return <AlreadySignedIn user={user} query={query} onDone={onDone} />;
  if (!link || refusal) {
    return (
      <>
        <Notice tone="error" icon="alert-circle-outline" text={refusal ?? brokenLinkMessage()} />
        <Button label={t("Sign in another way")} onPress={onDone} />
      </>
    );
  }
  return (
    <>
      <Address lead={t("Continue only if this address is yours:")} email={link.email} />
      <Button
        label={t("Yes, sign me in")}
        onPress={() => verify.send({ body: link })}
        isBusy={verify.isPending}
        disabled={isOffline}
      />
      {Platform.OS === "web" && (
        <Button
          label={t("Open in the phone app")}
          tone="tinted"
          isCompact
          onPress={() => openURL(`plumward:/${signInLinkPath(link)}`)}
        />
      )}
      <Button label={t("That isn't my address")} tone="plain" isCompact onPress={onDone} />
    </>
  );
}
