import { useState, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import type { Spot } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { usePhotoIntake } from "@/hooks/spotForm/use-photo-intake";
import { showFailure } from "@/lib/feedback/failures";
import { addVisitPhoto } from "@/lib/visits/visitSaving";
import { PhotoSourceSheet } from "../spotForm/PhotoSourceSheet";
import { Button } from "../ui/Button";

interface AddVisitPhotoProps {
  spot: Spot;
  visitId: string;
  style?: StyleProp<ViewStyle>;
}

export function AddVisitPhoto({ spot, visitId, style }: AddVisitPhotoProps): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const { isShrinking, add } = usePhotoIntake({
    room: () => 1,
    noRoomMessage: () => t("A visit can have one photo."),
    onPhoto: (uri) => addVisitPhoto(spot, visitId, uri).catch(showFailure),
  });
  return (
    <>
      <Button
        label={t("Add a photo")}
        icon="camera-outline"
        tone="tinted"
        isCompact
        isBusy={isShrinking}
        onPress={() => setIsChoosing(true)}
        style={style}
      />
      <PhotoSourceSheet isOpen={isChoosing} onClose={() => setIsChoosing(false)} onChoose={add} />
    </>
  );
}
