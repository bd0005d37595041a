import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import {
  collectionsApi,
  MAX_COLLECTION_NAME_LENGTH,
  newCollectionSchema,
  type Collection,
} from "@/core/api/collections";
import { t } from "@/core/i18n";
import { useApiWrite } from "@/hooks/use-api-write";
import { showFormFailure } from "@/lib/feedback/failures";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { SegmentedControl, type Segment } from "../ui/SegmentedControl";
import { Sheet } from "../ui/Sheet";
import { TextField } from "../ui/TextField";

const audiences = (): Segment<boolean>[] => [
  { value: false, label: t("Private"), icon: "lock-closed-outline" },
  { value: true, label: t("Public"), icon: "globe-outline" },
];

interface CollectionSheetProps {
  /** The collection to change. Without it the form makes a new one. */
  collection?: Collection;
  firstSpotId?: string;
  onClose: () => void;
}

export function CollectionSheet({
  collection,
  firstSpotId,
  onClose,
}: CollectionSheetProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(newCollectionSchema),
    defaultValues: { name: collection?.name ?? "", isPublic: collection?.isPublic ?? false },
  });
  const outcome = { onSuccess: onClose, onError: (error: unknown) => showFormFailure(form, error) };
  const create = useApiWrite(collectionsApi.createCollection, outcome);
  const update = useApiWrite(collectionsApi.updateCollection, outcome);
  const isBusy = create.isPending || update.isPending;
  const submit = form.handleSubmit((body) => {
    if (isBusy) return;
    if (collection) update.send({ params: { id: collection.id }, body });
    else create.send({ body: { ...body, firstSpotId } });
  });

  return (
    <Sheet
      title={collection ? t("Edit collection") : t("New collection")}
      isOpen
      onClose={onClose}
      isChanged={form.formState.isDirty}
      footer={
        <Button
          label={collection ? t("Save changes") : t("Create collection")}
          onPress={submit}
          isBusy={isBusy}
        />
      }
    >
      <TextField
        control={form.control}
        name="name"
        label={t("Name")}
        countsTo={MAX_COLLECTION_NAME_LENGTH}
        autoFocus={!collection}
        onSubmitEditing={submit}
      />
      <Controller
        control={form.control}
        name="isPublic"
        render={({ field }) => (
          <Field
            label={t("Who can see it")}
            summary={field.value ? t("Anyone, from your profile") : t("Only you")}
          >
            <SegmentedControl
              label={t("Who can see it")}
              segments={audiences()}
              value={field.value === true}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
    </Sheet>
  );
}
