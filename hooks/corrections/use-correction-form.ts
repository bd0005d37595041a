import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState, type UseFormReturn } from "react-hook-form";
import { Keyboard } from "react-native";
import { z } from "zod";
import { correctionsApi, newCorrectionSchema } from "@/core/api/corrections";
import type { Spot } from "@/core/api/spots";
import { differingFacts, nothingChangedMessage, partsOf } from "@/core/corrections";
import { t } from "@/core/i18n";
import { shownPlantName } from "@/core/plants/spotPlant";
import { showFormFailure } from "@/lib/feedback/failures";
import { showToast } from "@/lib/feedback/toast";
import { goBack } from "@/lib/navigation";
import type { SpotDraft } from "@/lib/spotForm/spotDraft";
import { useApiWrite } from "../use-api-write";
import { useDiscardGuard } from "../use-discard-guard";
import { useUser } from "../use-user";

const reasonSchema = z.object({ reason: newCorrectionSchema.shape.reason });

export interface CorrectionFormState {
  /** A spot's own form, so that its fields serve here too. */
  form: UseFormReturn<SpotDraft>;
  reasonForm: UseFormReturn<z.output<typeof reasonSchema>>;
  /** An admin's correction of a public spot needs neither a reason nor a decision. */
  isDirect: boolean;
  isSending: boolean;
  send: (onInvalid: (errors: object) => void) => void;
}

export function useCorrectionForm(spot: Spot): CorrectionFormState {
  const shownName = shownPlantName(spot) ?? "";
  const form = useForm<SpotDraft>({
    defaultValues: { ...spot, plantName: shownName, photos: [] },
  });
  const reasonForm = useForm({
    resolver: zodResolver(reasonSchema),
    defaultValues: { reason: "" },
  });
  const hasChanges = useFormState({ control: form.control }).isDirty;
  const hasReason = useFormState({ control: reasonForm.control }).isDirty;
  const allowLeaving = useDiscardGuard(hasChanges || hasReason);
  const isDirect = useUser()?.isAdmin === true && spot.visibility === "public";

  const leave = (message: string): void => {
    showToast(message);
    allowLeaving();
    goBack();
  };
  const onError = (error: unknown): void => showFormFailure(form, error);
  const direct = useApiWrite(correctionsApi.correctSpot, {
    onSuccess: () => leave(t("Spot corrected.")),
    onError,
  });
  const proposal = useApiWrite(correctionsApi.createCorrection, {
    onSuccess: () => leave(t("Correction sent. The answer will come to your inbox.")),
    onError,
  });

  return {
    form,
    reasonForm,
    isDirect,
    isSending: direct.isPending || proposal.isPending,
    send(onInvalid) {
      Keyboard.dismiss();
      const typed = form.getValues();
      const plantName =
        typed.plantName === shownName ? spot.plantName : typed.plantName?.trim() || null;
      const changes = differingFacts(spot, { ...typed, plantName });
      const params = { id: spot.id };
      if (partsOf(changes).length === 0) showToast(nothingChangedMessage(), "info");
      else if (isDirect) direct.send({ params, body: changes });
      else
        void reasonForm.handleSubmit(
          (why) => proposal.send({ params, body: { ...changes, ...why } }),
          onInvalid,
        )();
    },
  };
}
