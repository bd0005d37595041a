import { Image, type ImageProps } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { PhotoSize } from "@/core/api/photos";
import type { Spot } from "@/core/api/spots";
import { midSentence, t } from "@/core/i18n";
import { themedStyles } from "@/lib/theme/theme";
import { radii } from "@/lib/theme/tokens";
import { SpotPhoto } from "../spots/SpotPhoto";
import { Icon } from "../ui/Icon";
import { Sheet } from "../ui/Sheet";
import { Touchable } from "../ui/Touchable";

interface CoverPhotoProps {
  spot: Pick<Spot, "id" | "visibility">;
  /** It has a `uri` while it is still only on this device. */
  photo: { id: string; uri?: string };
  label: string;
  size?: PhotoSize;
}

/** A photo cropped to fill its parent, which a tap shows whole. */
export function CoverPhoto({
  spot,
  photo: { id, uri },
  label,
  size = "full",
}: CoverPhotoProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const draw = (drawnSize: PhotoSize, look: Pick<ImageProps, "style" | "contentFit">): ReactNode =>
    uri ? (
      <Image source={{ uri }} accessibilityLabel={label} {...look} />
    ) : (
      <SpotPhoto spot={spot} photoId={id} size={drawnSize} label={label} {...look} />
    );
  return (
    <>
      <Touchable
        aria-label={t("Enlarge {photo}", { photo: midSentence(label) })}
        onPress={() => setIsOpen(true)}
        style={styles.frame}
      >
        <Icon name="image-outline" size={32} color="fieldEdge" />
        {draw(size, { style: StyleSheet.absoluteFill })}
      </Touchable>
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {draw("full", { style: styles.whole, contentFit: "contain" })}
      </Sheet>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, alignItems: "center", justifyContent: "center" },
  whole: { aspectRatio: 3 / 4, borderRadius: radii.card, backgroundColor: colors.letterbox },
}));
