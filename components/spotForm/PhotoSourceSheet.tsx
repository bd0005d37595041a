import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import type { PhotoSource } from "@/lib/spotForm/photoPicking";
import { MenuSheet } from "../ui/MenuSheet";
import type { SheetProps } from "../ui/Sheet";

interface PhotoSourceSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  onChoose: (source: PhotoSource) => void;
}

export function PhotoSourceSheet({ onChoose, ...sheet }: PhotoSourceSheetProps): ReactNode {
  return (
    <MenuSheet
      {...sheet}
      title={t("Add a photo")}
      actions={[
        { icon: "camera-outline", title: t("Take a photo"), onPress: () => onChoose("camera") },
        {
          icon: "images-outline",
          title: t("Choose from library"),
          onPress: () => onChoose("library"),
        },
      ]}
    />
  );
}
