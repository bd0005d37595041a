import { useState } from "react";
import { routesApi } from "@/core/api/routes";
import { t } from "@/core/i18n";
import { showFailure } from "@/lib/feedback/failures";
import { showToast } from "@/lib/feedback/toast";
import { useDraft } from "@/lib/routes/draftStore";
import { noteRouteChanged } from "@/lib/routes/keptRoutes";
import { hasUnsavedChanges, savableFields } from "@/lib/routes/routeDraft";
import { canBeTravelled } from "@/lib/routes/waypoints";
import { useApiWrite } from "../use-api-write";
import { useIsOffline } from "../use-is-offline";

export interface DraftSaving {
  canSave: boolean;
  label: string;
  /** Updates the saved route that the draft came from, or else asks for a name. */
  save: () => void;
  isPending: boolean;
  isNaming: boolean;
  setIsNaming: (isNaming: boolean) => void;
}

export function useDraftSaving(): DraftSaving {
  const draft = useDraft();
  const isOffline = useIsOffline();
  const [isNaming, setIsNaming] = useState(false);
  const { saved } = draft;
  const update = useApiWrite(routesApi.updateRoute, {
    onSuccess: (route) => {
      noteRouteChanged(route);
      showToast(t("Route saved"));
    },
    // The route was deleted on another device, so it is saved anew.
    onError: (error) => (error.kind === "not_found" ? setIsNaming(true) : showFailure(error)),
  });
  return {
    canSave: !isOffline && canBeTravelled(draft) && hasUnsavedChanges(draft),
    label: saved ? t("Save changes") : t("Save route"),
    save: () =>
      saved
        ? update.send({ params: { id: saved.id }, body: savableFields(draft) })
        : setIsNaming(true),
    isPending: update.isPending,
    isNaming,
    setIsNaming,
  };
}
