import type { ReactNode } from "react";
import { View } from "react-native";
import type { GlyphSubject } from "@/core/plants/glyphs";
import { themedStyles, useColors } from "@/lib/theme/theme";
import { radii, space, type ColorName } from "@/lib/theme/tokens";
import { GlyphTile } from "../spots/GlyphTile";
import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";
import { Row } from "../ui/Row";
import { Touchable } from "../ui/Touchable";

export interface RailEnds {
  isFirst?: boolean;
  isLast?: boolean;
}

interface RailRowProps extends RailEnds {
  mark: number | IconName;
  markColor: ColorName;
  picture: GlyphSubject | { icon: IconName };
  title: string;
  /** Follows the title on its line. */
  aside?: string;
  /** The line under the title. */
  children: ReactNode;
  onPress?: () => void;
  hint?: string;
  trailing?: ReactNode;
}

const TILE_SIZE = 40;

/** A place on a route, joined to its neighbours by a thin rail. */
export function RailRow(props: RailRowProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const { mark, markColor, picture, title, aside, isFirst, isLast, onPress } = props;
  const content = (
    <>
      {"icon" in picture ? (
        <View style={styles.iconTile}>
          <Icon name={picture.icon} color="softInk" />
        </View>
      ) : (
        <GlyphTile {...picture} size={TILE_SIZE} />
      )}
      <View style={styles.fill}>
        <AppText variant="label" numberOfLines={1}>
          {title}
          {aside ? (
            <AppText variant="secondary" color="softInk">
              {`  ${aside}`}
            </AppText>
          ) : null}
        </AppText>
        <Row wraps>{props.children}</Row>
      </View>
    </>
  );

  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.track, isFirst && styles.unseen]} />
        <View style={[styles.mark, { backgroundColor: colors[markColor] }]}>
          {typeof mark === "number" ? (
            <AppText variant="pill" color="surface" maxFontSizeMultiplier={1.2}>
              {mark}
            </AppText>
          ) : (
            <Icon name={mark} size={14} color="surface" />
          )}
        </View>
        <View style={[styles.track, isLast && styles.unseen]} />
      </View>
      <Row gap={0} style={styles.fill}>
        {!isFirst && <View style={styles.hairline} />}
        {onPress ? (
          <Touchable accessibilityHint={props.hint} onPress={onPress} style={styles.content}>
            {content}
          </Touchable>
        ) : (
          <View style={styles.content}>{content}</View>
        )}
        {props.trailing}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    backgroundColor: colors.surface,
  },
  rail: { alignItems: "center", gap: 4 },
  track: { flex: 1, width: 2, backgroundColor: colors.halo },
  unseen: { opacity: 0 },
  mark: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  hairline: {
    position: "absolute",
    top: 0,
    left: 0,
    right: space.sm,
    height: 1,
    backgroundColor: colors.hairline,
  },
  content: {
    flex: 1,
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: space.xs,
  },
  iconTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: TILE_SIZE / 4,
    backgroundColor: colors.page,
  },
  fill: { flex: 1 },
}));
