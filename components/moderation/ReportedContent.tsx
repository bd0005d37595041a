import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ReviewCase } from "@/core/api/review";
import type { Spot } from "@/core/api/spots";
import { formatCoordinates } from "@/core/geo";
import { t } from "@/core/i18n";
import { spotTitle } from "@/core/snacks";
import { descriptionOf } from "@/core/spotDescription";
import { space } from "@/lib/theme/tokens";
import { PhotoThumb } from "../spotDetail/PhotoThumb";
import { GlyphTile } from "../spots/GlyphTile";
import { AppText } from "../ui/AppText";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";
import { VisitSummary } from "../visits/VisitSummary";

function OpenSpotButton({ id }: { id: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-forward"
      label={t("Open the spot")}
      look="tinted"
      onPress={() => navigation.navigate("Spot", { id })}
    />
  );
}

/** Shown whole, since an admin cannot open a hidden spot anywhere else. */
export function ReportedSpot({ spot }: { spot: Spot }): ReactNode {
  return (
    <>
      <Row gap={12}>
        <GlyphTile {...spot} size={44} />
        <View style={styles.fill}>
          <AppText variant="label">{spotTitle(spot)}</AppText>
          <AppText variant="secondary" color="softInk" selectable>
            {formatCoordinates(spot)}
          </AppText>
        </View>
        {spot.status === "active" && <OpenSpotButton id={spot.id} />}
      </Row>
      <AppText>{descriptionOf(spot)}</AppText>
      {spot.photoIds.length > 0 && (
        <Row>
          {spot.photoIds.map((id, index) => (
            <PhotoThumb
              key={id}
              spot={spot}
              photo={{ id }}
              label={t("Photo {number}", { number: index + 1 })}
            />
          ))}
        </Row>
      )}
    </>
  );
}

export function ReportedComment({ text, spotId }: NonNullable<ReviewCase["comment"]>): ReactNode {
  return (
    <Row gap={space.sm}>
      <AppText style={styles.fill}>{text}</AppText>
      {spotId !== null && <OpenSpotButton id={spotId} />}
    </Row>
  );
}

export function ReportedVisit(visit: NonNullable<ReviewCase["visit"]>): ReactNode {
  return (
    <VisitSummary visit={visit}>
      {visit.isSpotInSight && <OpenSpotButton id={visit.spotId} />}
    </VisitSummary>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
