import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { accountApi } from "@/core/api/account";
import { t } from "@/core/i18n";
import { useApiWrite } from "@/hooks/use-api-write";
import { signOut } from "@/lib/auth/signOut";
import { showFormFailure } from "@/lib/feedback/failures";
import { openServerPage } from "@/lib/serverPages";
import { updateSessionUser } from "@/lib/session/sessionStore";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { TextField } from "../ui/TextField";

export function HandleStep(): ReactNode {
  const form = useForm({
    resolver: zodResolver(accountApi.updateMe.body),
    defaultValues: { handle: "" },
  });
  const choose = useApiWrite(accountApi.updateMe, {
    onSuccess: updateSessionUser,
    onError: (error) => showFormFailure(form, error),
  });
  const submit = form.handleSubmit((body) => choose.send({ body }));

  return (
    <>
      <AppText color="softInk">
        {t("Other foragers see your handle beside your spots, never your email.")}
      </AppText>
      <TextField
        control={form.control}
        name="handle"
        label={t("Handle")}
        summary={t("3–20 letters, digits or _")}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={submit}
      />
      <Notice
        tone="quiet"
        icon="document-text-outline"
        text={t("Choosing a handle accepts the terms of use.")}
        action={{ label: t("Read the terms"), onPress: () => openServerPage("/terms") }}
      />
      <Button label={t("Start foraging")} onPress={submit} isBusy={choose.isPending} />
      <Button label={t("Sign out")} tone="plain" isCompact onPress={signOut} />
    </>
  );
}
