import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useDistanceFormat } from "@/hooks/use-distance-format";
import { useWhereabouts } from "@/lib/location/locationStore";
import { GOOD_ACCURACY_M, type PinSource } from "@/lib/spotForm/pinOrigin";
import { Notice } from "../ui/Notice";
import { Pill } from "../ui/Pill";

export function AccuracyPill({ accuracyM }: { accuracyM: number }): ReactNode {
  const label = t("Within {distance}", { distance: useDistanceFormat()(accuracyM) });
  return accuracyM > GOOD_ACCURACY_M ? (
    <Pill label={label} tone="caution" icon="warning" />
  ) : (
    <Pill label={label} tone="night" icon="navigate" />
  );
}

/** Warns of a pin that may not be where the plant is. */
export function PinNotice({ source, accuracyM = 0 }: PinSource): ReactNode {
  const isDenied = useWhereabouts(({ status }) => status === "denied");
  if (source === "restored")
    return (
      <Notice
        tone="quiet"
        icon="time-outline"
        text={t("Here is the spot that you had not finished.")}
      />
    );
  if (source === "centre" && !isDenied) {
    return (
      <Notice
        icon="locate-outline"
        text={t(
          "Still looking for you, so the pin is at the map's centre. Wait a moment, or move it to the plant.",
        )}
      />
    );
  }
  if (source === "centre") {
    return (
      <Notice
        icon="locate-outline"
        text={t(
          "Your location isn't available, so the pin starts at the map's centre. Move it to the plant.",
        )}
      />
    );
  }
  return (
    accuracyM > GOOD_ACCURACY_M && (
      <Notice
        icon="warning-outline"
        text={t("Your location is rough. Check that the pin is on the plant.")}
      />
    )
  );
}
