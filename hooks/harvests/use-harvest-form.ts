import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState, type DefaultValues, type UseFormReturn } from "react-hook-form";
import { Keyboard } from "react-native";
import { t } from "@/core/i18n";
import { askToDelete } from "@/lib/feedback/confirmation";
import { showFailure, showFormFailure } from "@/lib/feedback/failures";
import { tick } from "@/lib/feedback/haptics";
import { showToast } from "@/lib/feedback/toast";
import { monthOf } from "@/lib/format/calendar";
import { showMonth } from "@/lib/harvests/calendarStore";
import {
  harvestDraftSchema,
  type CheckedHarvest,
  type HarvestDraft,
} from "@/lib/harvests/harvestDraft";
import { deleteHarvest, editHarvest, logHarvest } from "@/lib/harvests/harvestSaving";
import { goBack } from "@/lib/navigation";
import { useDiscardGuard } from "../use-discard-guard";
import { useScreenOwner } from "../use-screen-owner";

export type HarvestFormControls = UseFormReturn<HarvestDraft, unknown, CheckedHarvest>;

export interface HarvestFormState {
  form: HarvestFormControls;
  isSaving: boolean;
  save: () => void;
  confirmDelete: () => void;
}

export function useHarvestForm(
  defaultValues: DefaultValues<HarvestDraft>,
  isNew: boolean,
): HarvestFormState {
  const form = useForm<HarvestDraft, unknown, CheckedHarvest>({
    resolver: zodResolver(harvestDraftSchema),
    defaultValues,
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const owner = useScreenOwner();
  const allowLeaving = useDiscardGuard(isDirty);

  const leave = (message: string): void => {
    tick();
    showToast(message);
    allowLeaving();
    goBack();
  };
  return {
    form,
    isSaving: isSubmitting,
    save: form.handleSubmit(async (harvest) => {
      Keyboard.dismiss();
      if (!(await owner.require())) return;
      const saving = isNew
        ? logHarvest(harvest)
        : editHarvest(harvest, harvestDraftSchema.parse(defaultValues));
      await saving.then(
        (message) => {
          if (owner.isReplaced()) return;
          showMonth(monthOf(harvest.date));
          leave(message);
        },
        (error) => showFormFailure(form, error),
      );
    }),
    async confirmDelete() {
      const isConfirmed = await askToDelete(
        t("Delete this harvest?"),
        t("Any Snackberries that it earned are taken back."),
      );
      if (isConfirmed)
        await deleteHarvest(form.getValues("id")).then(
          () => leave(t("Harvest deleted")),
          showFailure,
        );
    },
  };
}
