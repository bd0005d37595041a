import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useStartFromHere } from "@/hooks/routes/use-start-from-here";
import { useDistanceFormat } from "@/hooks/use-distance-format";
import { useIsOffline } from "@/hooks/use-is-offline";
import { Button } from "../ui/Button";
import { RailRow } from "./RailRow";
import { RowNote } from "./StopRow";

/** The start stays where it was set, so that a round trip leads back there, until the user moves it. */
export function StartRow(): ReactNode {
  const formatDistance = useDistanceFormat();
  const isOffline = useIsOffline();
  const { awayM, isPlaced, isLocating, moveHere } = useStartFromHere();
  const isHere = awayM === null;
  const hereNote = isPlaced ? t("Starting point") : t("Not known yet");
  return (
    <RailRow
      isFirst
      mark="navigate"
      markColor="location"
      picture={{ icon: "locate-outline" }}
      title={isHere ? t("Your position") : t("Where you started")}
      trailing={
        (!isPlaced || (!isHere && !isOffline)) && (
          <Button
            label={isPlaced ? t("Move here") : t("Find me")}
            tone="plain"
            isCompact
            isBusy={isLocating}
            onPress={moveHere}
          />
        )
      }
    >
      <RowNote
        text={isHere ? hereNote : t("{distance} from you", { distance: formatDistance(awayM) })}
      />
    </RailRow>
  );
}
