import { useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { MAX_PHOTOS } from "@/core/api/photos";
import { t } from "@/core/i18n";
import { newClientId } from "@/lib/clientId";
import type { DraftPhoto, SpotDraft } from "@/lib/spotForm/spotDraft";
import { formPhotosStored } from "@/lib/spotForm/unfinishedSpots";
import { usePhotoIntake, type PhotoIntake } from "./use-photo-intake";

export interface PhotoPicking extends PhotoIntake {
  /** In the form, but not to be shown while a reload would still lose it. */
  arrivingId: string | undefined;
  remove: (id: string) => void;
}

export function usePhotoPicking(form: UseFormReturn<SpotDraft>, isRestored: boolean): PhotoPicking {
  const photos = (): DraftPhoto[] => form.getValues("photos");
  const setPhotos = (next: DraftPhoto[]): void =>
    form.setValue("photos", next, { shouldDirty: true });
  const [arrivingId, setArrivingId] = useState<string>();
  const intake = usePhotoIntake({
    room: () => MAX_PHOTOS - photos().length,
    noRoomMessage: () => t("A spot has room for {count} photos.", { count: MAX_PHOTOS }),
    async onPhoto(uri) {
      const id = newClientId();
      setArrivingId(id);
      setPhotos([...photos(), { id, uri }]);
      await formPhotosStored();
      setArrivingId(undefined);
    },
    isRestored,
  });
  return {
    ...intake,
    arrivingId,
    remove: (id) => setPhotos(photos().filter((photo) => photo.id !== id)),
  };
}
