import type { ReactNode } from "react";
import type { Spot } from "@/core/api/spots";
import { distanceM } from "@/core/geo";
import { t } from "@/core/i18n";
import { formatAverage } from "@/core/ratings";
import { useDistanceFormat } from "@/hooks/use-distance-format";
import { useLocation } from "@/hooks/use-location";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";

/** "4.6 · 12 ratings · 180 m". The distance follows the user as they walk. */
export function SpotFigures({ spot }: { spot: Spot }): ReactNode {
  const { fix } = useLocation();
  const formatDistance = useDistanceFormat();
  const average = formatAverage(spot);
  return (
    <AppText variant="secondary" color="softInk">
      {average === null ? (
        t("No ratings")
      ) : (
        <>
          <Icon name="star" size={13} color="star" /> <AppText variant="strong">{average}</AppText>{" "}
          · {t("{count, plural, one {# rating} other {# ratings}}", { count: spot.ratingCount })}
        </>
      )}
      {fix && ` · ${formatDistance(distanceM(fix, spot)).replace(" ", "\u00A0")}`}
    </AppText>
  );
}
