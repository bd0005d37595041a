import type { ImagePickerAsset } from "expo-image-picker";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { t, type Words } from "@/core/i18n";
import { showToast } from "@/lib/feedback/toast";
import {
  photosPickedMeanwhile,
  pickPhotos,
  shrinkPhoto,
  type PhotoSource,
} from "@/lib/spotForm/photoPicking";
import { useSteadyHandler } from "../use-steady";

const unreadable = (): string => t("That file could not be opened as a picture.");

export interface PhotoIntake {
  /** The camera or the library is open. */
  isPicking: boolean;
  isShrinking: boolean;
  add: (source: PhotoSource) => void;
}

interface PhotoTaker {
  /** How many more it takes. */
  room: () => number;
  noRoomMessage: Words;
  onPhoto: (uri: string) => unknown;
  /** Its screen has come back after the system closed the app, perhaps behind the camera. */
  isRestored?: boolean;
}

/** Takes or picks photos, and hands each on once it is small enough to send. */
export function usePhotoIntake({
  room,
  noRoomMessage,
  onPhoto,
  isRestored,
}: PhotoTaker): PhotoIntake {
  const [isPicking, setIsPicking] = useState(false);
  const [isShrinking, setIsShrinking] = useState(false);

  const takeIn = useSteadyHandler(async (picked: ImagePickerAsset[]): Promise<void> => {
    setIsShrinking(true);
    let left = room();
    // One at a time: a full-size picture takes tens of megabytes once decoded.
    for (const asset of picked) {
      if (left <= 0) {
        showToast(noRoomMessage(), "info");
        break;
      }
      const uri = await shrinkPhoto(asset).catch(() => showToast(unreadable(), "danger"));
      if (!uri) continue;
      left -= 1;
      await onPhoto(uri);
    }
    setIsShrinking(false);
  });
  useEffect(() => {
    if (isRestored) photosPickedMeanwhile().then(takeIn, () => showToast(unreadable(), "danger"));
  }, [isRestored, takeIn]);

  useEffect(() => {
    if (!isShrinking || Platform.OS !== "web") return;
    // Until it is stored, a photo lives only in this page, so the browser asks before leaving it.
    const ask = (event: Event): void => event.preventDefault();
    addEventListener("beforeunload", ask);
    return () => removeEventListener("beforeunload", ask);
  }, [isShrinking]);

  const add = async (source: PhotoSource): Promise<void> => {
    setIsPicking(true);
    const picked = await pickPhotos(source, room()).finally(() => setIsPicking(false));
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
  };
}
