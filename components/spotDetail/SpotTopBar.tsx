import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/core/i18n";
import { spotTitle } from "@/core/snacks";
import { useIsPastFirstFrame } from "@/hooks/use-first-frame";
import { goBack } from "@/lib/navigation";
import { shareText } from "@/lib/sharing/shareText";
import { spotMessage } from "@/lib/sharing/spotMessage";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { themedStyles } from "@/lib/theme/theme";
import { shadows, space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";
import { SpotMenu } from "./SpotMenu";

/** Buttons that float over the cover, and turn into a solid bar once the page scrolls under them. */
export function SpotTopBar({ spot, isSolid }: { spot: ShownSpot; isSolid: boolean }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const look = isSolid ? "bare" : "floating";
  const isWhole = useIsPastFirstFrame();
  const message = isWhole ? spotMessage(spot) : null;
  return (
    <Row
      gap={space.sm}
      style={[
        styles.bar,
        isSolid && styles.solid,
        { paddingTop: Math.max(insets.top, space.xs) + 4 },
      ]}
    >
      <IconButton icon="arrow-back" label={t("Back")} look={look} onPress={goBack} />
      <View style={styles.title}>
        {isSolid && (
          <AppText variant="panelTitle" numberOfLines={1} maxFontSizeMultiplier={1.4} aria-hidden>
            {spotTitle(spot)}
          </AppText>
        )}
      </View>
      {message !== null && (
        <IconButton
          icon="share-outline"
          label={t("Share")}
          look={look}
          onPress={() => shareText(message)}
        />
      )}
      {isWhole && <SpotMenu spot={spot} look={look} />}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
    pointerEvents: "box-none",
  },
  solid: { backgroundColor: colors.surface, boxShadow: shadows.soft, pointerEvents: "auto" },
  title: { flex: 1 },
}));
