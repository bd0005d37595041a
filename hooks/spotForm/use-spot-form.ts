import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useFormState, type DefaultValues, type UseFormReturn } from "react-hook-form";
import { Keyboard } from "react-native";
import { distanceM } from "@/core/geo";
import { savedMessage } from "@/lib/edits/editMessages";
import { SAVE_WAIT_MS } from "@/lib/edits/editSending";
import { isQueued } from "@/lib/edits/queuedEdits";
import { showFormFailure } from "@/lib/feedback/failures";
import { tick } from "@/lib/feedback/haptics";
import { showToast } from "@/lib/feedback/toast";
import { showSpotOnMap } from "@/lib/map/mapFocus";
import { goBack, openMap } from "@/lib/navigation";
import { requireForager } from "@/lib/session/signInGate";
import { findDuplicate, needsDuplicateCheck } from "@/lib/spotForm/duplicateCheck";
import { noteAudience, spotDraftSchema, type SpotDraft } from "@/lib/spotForm/spotDraft";
import { saveSpot } from "@/lib/spotForm/spotSaving";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { useDiscardGuard } from "../use-discard-guard";

export interface Duplicate {
  spot: ShownSpot;
  distanceM: number;
}

export interface SpotFormState {
  form: UseFormReturn<SpotDraft>;
  isSaving: boolean;
  duplicate: Duplicate | null;
  /** For `form.handleSubmit`. */
  checkAndSave: (draft: SpotDraft) => Promise<void>;
  saveAnyway: () => void;
  dismissDuplicate: () => void;
}

/** `before` is the spot as it was, when one is being edited. */
export function useSpotForm(
  defaultValues: DefaultValues<SpotDraft>,
  before?: SpotDraft,
): SpotFormState {
  const form = useForm<SpotDraft>({
    resolver: zodResolver(spotDraftSchema),
    defaultValues,
    shouldFocusError: false,
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const allowLeaving = useDiscardGuard(isDirty);
  const [duplicate, setDuplicate] = useState<Duplicate | null>(null);

  const save = (draft: SpotDraft, waitMs: number): Promise<void> => {
    const wasQueued = isQueued(draft.id);
    return saveSpot(draft, before, waitMs).then(
      (receipt) => {
        tick();
        showToast(savedMessage("spot", receipt, !before || wasQueued));
        if (!before) noteAudience(draft);
        allowLeaving();
        if (wasQueued) return goBack();
        showSpotOnMap(receipt?.spot ?? draft);
        openMap();
      },
      (error) => showFormFailure(form, error),
    );
  };

  return {
    form,
    isSaving: isSubmitting,
    duplicate,
    async checkAndSave(draft) {
      Keyboard.dismiss();
      if (!(await requireForager())) return;
      const deadlineMs = Date.now() + SAVE_WAIT_MS;
      const spot = needsDuplicateCheck(draft, before) && (await findDuplicate(draft));
      if (spot) setDuplicate({ spot, distanceM: distanceM(draft, spot) });
      else await save(draft, deadlineMs - Date.now());
    },
    saveAnyway() {
      setDuplicate(null);
      void form.handleSubmit((draft) => save(draft, SAVE_WAIT_MS))();
    },
    dismissDuplicate: () => setDuplicate(null),
  };
}
