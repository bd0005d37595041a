import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { authApi, SIGN_IN_CODE_LENGTH } from "@/core/api/auth";
import { socialSignInApi } from "@/core/api/socialSignIn";
import { t } from "@/core/i18n";
import { setAwaitedCode } from "@/hooks/auth/use-awaited-code";
import type { AwaitedCode } from "@/hooks/auth/use-social-sign-in";
import { useApiWrite } from "@/hooks/use-api-write";
import { showFormFailure } from "@/lib/feedback/failures";
import { showToast } from "@/lib/feedback/toast";
import { startSession } from "@/lib/session/sessionStore";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { TextField } from "../ui/TextField";

export function CodeStep({
  email,
  claim,
  onChangeEmail,
}: AwaitedCode & { onChangeEmail: () => void }): ReactNode {
  const form = useForm({
    resolver: zodResolver(authApi.verifyCode.body),
    defaultValues: { email, code: "" },
  });
  const verify = useApiWrite(authApi.verifyCode, {
    onSuccess: startSession,
    onError: (error) => showFormFailure(form, error),
  });
  const redeem = useApiWrite(socialSignInApi.redeemTicket, {
    onSuccess: (answer) => "token" in answer && startSession(answer),
    onError: (error) => showFormFailure(form, error),
  });
  const resend = useApiWrite(authApi.requestCode, {
    onSuccess: () => {
      form.reset();
      setAwaitedCode({ email, claim });
      showToast(t("We sent a new code."));
    },
  });
  const submit = form.handleSubmit((body) =>
    claim ? redeem.send({ body: { ...claim, code: body.code } }) : verify.send({ body }),
  );

  return (
    <>
      <AppText color="softInk">
        {t("We sent a {count}-digit code to {email}.", { count: SIGN_IN_CODE_LENGTH, email })}
      </AppText>
      <TextField
        control={form.control}
        name="code"
        label={t("Code")}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
      />
      <Button
        label={t("Continue")}
        onPress={submit}
        isBusy={verify.isPending || redeem.isPending}
      />
      <Button
        label={t("Send a new code")}
        tone="tinted"
        isCompact
        isBusy={resend.isPending}
        onPress={() => resend.send({ body: { email } })}
      />
      <Button label={t("Use another address")} tone="plain" isCompact onPress={onChangeEmail} />
    </>
  );
}
