import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { authApi } from "@/core/api/auth";
import { t } from "@/core/i18n";
import type { AwaitedCode } from "@/hooks/auth/use-social-sign-in";
import { useApiWrite } from "@/hooks/use-api-write";
import { useIsOffline } from "@/hooks/use-is-offline";
import { showFormFailure } from "@/lib/feedback/failures";
import { goBack } from "@/lib/navigation";
import { Button } from "../ui/Button";
import { TextField } from "../ui/TextField";
import { SocialButtons } from "./SocialButtons";

export function EmailStep({
  onCodeSent,
}: {
  onCodeSent: (awaited: AwaitedCode) => void;
}): ReactNode {
  const isOffline = useIsOffline();
  const form = useForm({
    resolver: zodResolver(authApi.requestCode.body),
    defaultValues: { email: "" },
  });
  const request = useApiWrite(authApi.requestCode, {
    onSuccess: (_, { body }) => onCodeSent(body),
    onError: (error) => showFormFailure(form, error),
  });
  const submit = form.handleSubmit((body) => request.send({ body }));

  return (
    <>
      <TextField
        control={form.control}
        name="email"
        label={t("Email")}
        summary={t("No password needed")}
        placeholder={t("name@example.com")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button
        label={t("Email me a code")}
        onPress={submit}
        isBusy={request.isPending}
        disabled={isOffline}
      />
      <SocialButtons onCodeSent={onCodeSent} />
      <Button label={t("Browse as guest")} tone="plain" isCompact onPress={goBack} />
    </>
  );
}
