import type { ImagePickerAsset } from "expo-image-picker";
import { useEffect, useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { MAX_PHOTOS } from "@/core/api/photos";
import { t } from "@/core/i18n";
import { newClientId } from "@/lib/clientId";
import { showToast } from "@/lib/feedback/toast";
import {
  photosPickedMeanwhile,
  pickPhotos,
  shrinkPhoto,
  type PhotoSource,
} from "@/lib/spotForm/photoPicking";
import type { DraftPhoto, SpotDraft } from "@/lib/spotForm/spotDraft";
import { useSteadyHandler } from "../use-steady";

const unreadable = (): string => t("That file could not be opened as a picture.");

export interface PhotoPicking {
  /** The camera or the library is open. */
  isPicking: boolean;
  isShrinking: boolean;
  add: (source: PhotoSource) => void;
  remove: (id: string) => void;
}

export function usePhotoPicking(form: UseFormReturn<SpotDraft>, isRestored: boolean): PhotoPicking {
  const [isPicking, setIsPicking] = useState(false);
  const [isShrinking, setIsShrinking] = useState(false);
  const photos = (): DraftPhoto[] => form.getValues("photos");
  const setPhotos = (next: DraftPhoto[]): void =>
    form.setValue("photos", next, { shouldDirty: true });

  const takeIn = useSteadyHandler(async (picked: ImagePickerAsset[]): Promise<void> => {
    setIsShrinking(true);
    // One at a time: a full-size picture takes tens of megabytes once decoded.
    for (const asset of picked) {
      if (photos().length >= MAX_PHOTOS) {
        showToast(t("A spot has room for {count} photos.", { count: MAX_PHOTOS }), "info");
        break;
      }
      await shrinkPhoto(asset).then(
        (uri) => setPhotos([...photos(), { id: newClientId(), uri }]),
        () => showToast(unreadable(), "danger"),
      );
    }
    setIsShrinking(false);
  });
  useEffect(() => {
    if (isRestored) photosPickedMeanwhile().then(takeIn, () => showToast(unreadable(), "danger"));
  }, [isRestored, takeIn]);

  const add = async (source: PhotoSource): Promise<void> => {
    setIsPicking(true);
    const picked = await pickPhotos(source, MAX_PHOTOS - photos().length).finally(() =>
      setIsPicking(false),
    );
    if (picked) takeIn(picked);
    else showToast(t("Allow the camera in the phone's settings to take a photo."), "info");
  };

  return {
    isPicking,
    isShrinking,
    add: (source) =>
      void add(source).catch(() =>
        showToast(source === "camera" ? t("The camera isn't available.") : unreadable(), "danger"),
      ),
    remove: (id) => setPhotos(photos().filter((photo) => photo.id !== id)),
  };
}
