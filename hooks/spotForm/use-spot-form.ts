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
import { findDuplicate, needsDuplicateCheck } from "@/lib/spotForm/duplicateCheck";
import type { PinOrigin } from "@/lib/spotForm/pinOrigin";
import { noteAudience, spotDraftSchema, type SpotDraft } from "@/lib/spotForm/spotDraft";
import { saveSpot } from "@/lib/spotForm/spotSaving";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { useDiscardGuard } from "../use-discard-guard";
import { useScreenOwner } from "../use-screen-owner";
import { usePhotoPicking, type PhotoPicking } from "./use-photo-picking";
import { useKeptForm } from "./use-unfinished-spot";

export interface Duplicate {
  spot: ShownSpot;
  distanceM: number;
}

export interface SpotFormState {
  form: UseFormReturn<SpotDraft>;
  picking: PhotoPicking;
  isSaving: boolean;
  duplicate: Duplicate | null;
  /** For `form.handleSubmit`. */
  checkAndSave: (draft: SpotDraft) => Promise<void>;
  saveAnyway: () => void;
  dismissDuplicate: () => void;
}

/** `before` is the spot as it was, when one is being edited. A new one has an `origin`. */
export function useSpotForm(
  defaultValues: DefaultValues<SpotDraft>,
  before?: SpotDraft,
  origin?: PinOrigin,
): SpotFormState {
  const form = useForm<SpotDraft>({
    resolver: zodResolver(spotDraftSchema),
    defaultValues,
    shouldFocusError: false,
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const owner = useScreenOwner();
  const isRestored = before ? defaultValues !== before : origin?.source === "restored";
  const isChanged = isDirty || isRestored;
  const picking = usePhotoPicking(form, isRestored);
  const awaitsPhoto = picking.isPicking || picking.isShrinking;
  const finish = useKeptForm(form, before ?? origin, isChanged || awaitsPhoto);
  const allowLeaving = useDiscardGuard(isChanged || picking.isShrinking, finish);
  const [duplicate, setDuplicate] = useState<Duplicate | null>(null);

  const save = (draft: SpotDraft, waitMs: number): Promise<void> => {
    const wasQueued = isQueued(draft.id);
    return saveSpot(draft, before, waitMs).then(
      (receipt) => {
        if (owner.isReplaced()) return;
        finish();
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
    picking,
    isSaving: isSubmitting,
    duplicate,
    async checkAndSave(draft) {
      Keyboard.dismiss();
      if (!(await owner.require())) return;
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
