import { useState, type ReactNode } from "react";
import { t } from "@/core/i18n";
import { tilesOfView } from "@/lib/areas/areaOutline";
import type { MapView } from "@/lib/map/camera";
import { areaToList } from "@/lib/map/mapArea";
import { IconButton } from "../ui/IconButton";
import { KeepAreaSheet } from "./KeepAreaSheet";

export function KeepViewButton({ view }: { view: MapView | null }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="cloud-download-outline"
        label={t("Keep this area")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && view && (
        <KeepAreaSheet
          tiles={tilesOfView(areaToList(view))}
          place={view.centre}
          intro={t("The map in view will work on this device without a signal.")}
          tooLargeMessage={t("That is too much of the map to keep. Zoom in, and try again.")}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
