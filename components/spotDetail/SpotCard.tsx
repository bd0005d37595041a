import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { foldText } from "@/core/foldText";
import { t } from "@/core/i18n";
import { rankLabel } from "@/core/snackberries";
import { snackLabel, spotTitle, yieldPhrase } from "@/core/snacks";
import { descriptionOf } from "@/core/spotDescription";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { useSidePanelWidth } from "@/lib/theme/layout";
import { themedStyles } from "@/lib/theme/theme";
import { radii, shadows, space, TOUCH_SIZE } from "@/lib/theme/tokens";
import { ForagerName } from "../foragers/ForagerName";
import { AccessLine } from "../spots/AccessLine";
import { GlyphTile } from "../spots/GlyphTile";
import { SpotPills } from "../spots/SpotPills";
import { YieldBars } from "../spots/YieldBars";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Pill } from "../ui/Pill";
import { Row } from "../ui/Row";
import { SightingLine } from "../visits/SightingLine";
import { LIKE_WIDTH, LikeButton } from "./LikeButton";
import { SpotFigures } from "./SpotFigures";
import { SpotPlace } from "./SpotPlace";

const LONG_TITLE_LENGTH = 14;
const NARROW_WIDTH = 360;

/** Until `isWhole`, it has no controls and ends with the description. */
export function SpotCard({ spot, isWhole }: { spot: ShownSpot; isWhole: boolean }): ReactNode {
  const styles = useStyles();
  const title = spotTitle(spot);
  const type = snackLabel(spot.snackType);
  const { width } = useWindowDimensions();
  const isNarrow = (useSidePanelWidth() || width) < NARROW_WIDTH;
  return (
    <Card style={styles.card}>
      <Row gap={12} style={styles.heading}>
        <View style={styles.tile}>
          <GlyphTile {...spot} size={isNarrow ? 54 : 76} />
        </View>
        <View style={styles.titles}>
          <Row wraps gap={8}>
            <AppText
              role="heading"
              variant={isNarrow || title.length > LONG_TITLE_LENGTH ? "panelTitle" : "cardTitle"}
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </AppText>
            {!foldText(title).includes(foldText(type)) && spot.snackType !== "other" && (
              <Pill label={type} tone="quiet" />
            )}
            <SpotPills spot={spot} />
          </Row>
          <SpotFigures spot={spot} />
        </View>
        {!spot.isWaiting &&
          (isWhole ? <LikeButton spot={spot} /> : <View style={styles.likeRoom} />)}
      </Row>
      {spot.lastVisit && (
        <SightingLine sighting={spot.lastVisit} variant="label" isMuted={spot.isPoisonous} />
      )}
      <AppText selectable>{descriptionOf(spot)}</AppText>
      {isWhole && <Particulars spot={spot} />}
    </Card>
  );
}

function Particulars({ spot }: { spot: ShownSpot }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <AccessLine access={spot.access} isSpelledOut />
      <SpotPlace spot={spot} />
      <Row spreads wraps gap={12} style={styles.origin}>
        {spot.credit ? (
          <AppText variant="secondary" color="softInk" style={[styles.source, styles.credit]}>
            {t("Source: {credit}", { credit: spot.credit })}
          </AppText>
        ) : (
          <ForagerName
            forager={spot.author}
            detail={spot.author ? rankLabel(spot.author.rank) : undefined}
            avatarSize={26}
            style={styles.source}
          />
        )}
        {spot.yieldIsKnown && (
          <Row>
            <YieldBars size={spot.yield} />
            <AppText variant="strong">{yieldPhrase(spot.yield)}</AppText>
          </Row>
        )}
      </Row>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 8, paddingTop: 12, paddingBottom: space.xs, boxShadow: shadows.soft },
  heading: { alignItems: "flex-start" },
  tile: {
    marginTop: -34,
    padding: 3,
    borderRadius: radii.card + 4,
    backgroundColor: colors.surface,
    boxShadow: shadows.soft,
  },
  titles: { flex: 1, gap: 2 },
  title: { maxWidth: "100%" },
  likeRoom: { width: LIKE_WIDTH },
  origin: {
    minHeight: TOUCH_SIZE,
    alignContent: "center",
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  source: { flex: 1, minWidth: 120 },
  credit: { paddingVertical: space.xs },
}));
