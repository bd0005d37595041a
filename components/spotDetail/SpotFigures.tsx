import type { ReactNode } from "react";
import type { Spot } from "@/core/api/spots";
import { distanceM } from "@/core/geo";
import { averageRating } from "@/core/ratings";
import { countOf } from "@/core/text";
import { useDistanceFormat } from "@/hooks/use-distance-format";
import { useLocation } from "@/hooks/use-location";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";

/** "4.6 · 12 ratings · 180 m". The distance follows the user as they walk. */
export function SpotFigures({ spot }: { spot: Spot }): ReactNode {
  const { fix } = useLocation();
  const formatDistance = useDistanceFormat();
  const average = averageRating(spot);
  return (
    <AppText variant="secondary" color="softInk">
      {average === null ? (
        "No ratings"
      ) : (
        <>
          <Icon name="star" size={13} color="star" />{" "}
          <AppText variant="strong">{average.toFixed(1)}</AppText> ·{" "}
          {countOf(spot.ratingCount, "rating")}
        </>
      )}
      {fix && ` · ${formatDistance(distanceM(fix, spot)).replace(" ", "\u00A0")}`}
    </AppText>
  );
}
