import type { ReactNode } from "react";
import { formatDuration } from "@/core/format/duration";
import { t } from "@/core/i18n";
import { useDistanceFormat } from "@/hooks/use-distance-format";
import { AppText } from "../ui/AppText";
import { Pill } from "../ui/Pill";

interface TravelTextProps {
  durationS: number;
  distanceM: number;
  estimated: boolean;
}

/** "8 min · 650 m", for a wrapping row. */
export function TravelText({ durationS, distanceM, estimated }: TravelTextProps): ReactNode {
  const formatDistance = useDistanceFormat();
  return (
    <>
      <AppText variant="secondary" color="softInk">
        {durationS === 0 && distanceM > 0 ? t("<1 min") : formatDuration(durationS)} ·{" "}
        {formatDistance(distanceM)}
      </AppText>
      {estimated && <Pill label={t("Estimate")} tone="caution" />}
    </>
  );
}
