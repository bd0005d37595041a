import type { ReactNode } from "react";
import type { Remedies } from "@/core/api/suggestions";
import { formatDuration } from "@/core/format/duration";
import { t } from "@/core/i18n";
import { monthName } from "@/core/seasons";
import type { TravelMode } from "@/core/travelModes";
import { travelModeLooks } from "../routes/travelModeLooks";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { Sheet } from "../ui/Sheet";
import { OFFERED_MINUTES } from "./loopMinutes";

interface NoLoopSheetProps {
  minutes: number;
  remedies: Remedies;
  onTry: (minutes: number, mode?: TravelMode) => void;
  onClose: () => void;
}

function causeOf({ hasRoads, minutes, mode, month }: Remedies): string {
  if (!hasRoads) {
    return t(
      "This server knows no streets here. You can still pick spots and get estimated times.",
    );
  }
  if (minutes || mode) return t("What is ripe now lies farther away.");
  return month
    ? t("Too little is ripe around here just now.")
    : t("Too few spots with a known season are near here. Pin the ones you know on the map.");
}

/** Says why nothing fits, and offers what would. */
export function NoLoopSheet({ minutes, remedies, onTry, onClose }: NoLoopSheetProps): ReactNode {
  const { mode, month } = remedies;
  const duration = formatDuration(60 * minutes);
  const longer = OFFERED_MINUTES.find((offered) => offered >= (remedies.minutes ?? Infinity));
  return (
    <Sheet title={t("No loop fits {duration}", { duration })} isOpen onClose={onClose}>
      <AppText color="softInk">{causeOf(remedies)}</AppText>
      {month !== null && (
        <Notice
          tone="ripe"
          icon="calendar-outline"
          text={t("Enough ripens near here in {month}.", { month: monthName(month) })}
        />
      )}
      {longer !== undefined && (
        <Button
          label={t("Take {duration}", { duration: formatDuration(60 * longer) })}
          icon="time-outline"
          onPress={() => onTry(longer)}
        />
      )}
      {mode && (
        <Button
          label={
            mode === "cycle"
              ? t("Cycle for {duration}", { duration })
              : t("Drive for {duration}", { duration })
          }
          icon={travelModeLooks()[mode].icon}
          tone={longer ? "tinted" : "filled"}
          onPress={() => onTry(minutes, mode)}
        />
      )}
    </Sheet>
  );
}
