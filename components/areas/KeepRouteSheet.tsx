import type { ReactNode } from "react";
import type { LatLng } from "@/core/geo";
import { t } from "@/core/i18n";
import { tilesAlong } from "@/lib/areas/areaOutline";
import { KeepAreaSheet } from "./KeepAreaSheet";

interface KeepRouteSheetProps {
  /** Not empty. */
  line: LatLng[];
  name?: string;
  onClose: () => void;
}

export function KeepRouteSheet({ line, ...sheet }: KeepRouteSheetProps): ReactNode {
  return (
    <KeepAreaSheet
      {...sheet}
      tiles={tilesAlong(line)}
      // Never its start, which may be where the user stands.
      place={line[Math.floor(line.length / 2)]}
      intro={t("The map along this route will work on this device without a signal.")}
      tooLargeMessage={t("This route is too long to keep. Keep its parts from the Map tab.")}
    />
  );
}
