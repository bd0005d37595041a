import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { groupsApi } from "@/core/api/groups";
import { t } from "@/core/i18n";
import { INVITE_CODE_LENGTH } from "@/core/inviteCodes";
import { useApiWrite } from "@/hooks/use-api-write";
import { showFormFailure } from "@/lib/feedback/failures";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { TextField } from "../ui/TextField";
import type { GroupSheetProps } from "./CreateGroupSheet";

export function JoinGroupSheet({ onDone, ...sheet }: GroupSheetProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(groupsApi.joinGroup.body),
    defaultValues: { inviteCode: "" },
  });
  const join = useApiWrite(groupsApi.joinGroup, {
    onSuccess: (group) => {
      form.reset();
      onDone(group);
    },
    onError: (error) => showFormFailure(form, error),
  });
  const submit = form.handleSubmit((body) => join.send({ body }));

  return (
    <Sheet
      {...sheet}
      title={t("Join a group")}
      footer={<Button label={t("Join group")} onPress={submit} isBusy={join.isPending} />}
    >
      <AppText color="softInk">
        {t("Type the {count} characters that its owner gave you, or paste their link.", {
          count: INVITE_CODE_LENGTH,
        })}
      </AppText>
      <TextField
        control={form.control}
        name="inviteCode"
        label={t("Invite code")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
