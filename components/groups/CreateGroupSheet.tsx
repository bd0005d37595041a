import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { groupsApi, MAX_GROUP_NAME_LENGTH, type Group } from "@/core/api/groups";
import { t } from "@/core/i18n";
import { useApiWrite } from "@/hooks/use-api-write";
import { showFormFailure } from "@/lib/feedback/failures";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Sheet, type SheetProps } from "../ui/Sheet";
import { TextField } from "../ui/TextField";

export interface GroupSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  onDone: (group: Group) => void;
}

export function CreateGroupSheet({ onDone, ...sheet }: GroupSheetProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(groupsApi.createGroup.body),
    defaultValues: { name: "" },
  });
  const create = useApiWrite(groupsApi.createGroup, {
    onSuccess: (group) => {
      form.reset();
      onDone(group);
    },
    onError: (error) => showFormFailure(form, error),
  });
  const submit = form.handleSubmit((body) => create.isPending || create.send({ body }));

  return (
    <Sheet
      {...sheet}
      title={t("New group")}
      footer={<Button label={t("Create group")} onPress={submit} isBusy={create.isPending} />}
    >
      <AppText color="softInk">{t("You get a code and a link to invite the others with.")}</AppText>
      <TextField
        control={form.control}
        name="name"
        label={t("Name")}
        countsTo={MAX_GROUP_NAME_LENGTH}
        autoFocus
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
