import type { UseFormReturn } from "react-hook-form";
import { MAX_PHOTOS } from "@/core/api/photos";
import { t } from "@/core/i18n";
import { newClientId } from "@/lib/clientId";
import type { DraftPhoto, SpotDraft } from "@/lib/spotForm/spotDraft";
import { usePhotoIntake, type PhotoIntake } from "./use-photo-intake";

export interface PhotoPicking extends PhotoIntake {
  remove: (id: string) => void;
}

export function usePhotoPicking(form: UseFormReturn<SpotDraft>, isRestored: boolean): PhotoPicking {
  const photos = (): DraftPhoto[] => form.getValues("photos");
  const setPhotos = (next: DraftPhoto[]): void =>
    form.setValue("photos", next, { shouldDirty: true });
  const intake = usePhotoIntake({
    room: () => MAX_PHOTOS - photos().length,
    noRoomMessage: () => t("A spot has room for {count} photos.", { count: MAX_PHOTOS }),
    onPhoto: (uri) => setPhotos([...photos(), { id: newClientId(), uri }]),
    isRestored,
  });
  return { ...intake, remove: (id) => setPhotos(photos().filter((photo) => photo.id !== id)) };
}
