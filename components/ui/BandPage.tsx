import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/core/i18n";
import { goBack } from "@/lib/navigation";
import { columns } from "@/lib/theme/layout";
import { themedStyles, useColors } from "@/lib/theme/theme";
import { space, TOUCH_SIZE, type ColorName } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { BesideMap, type BesideMapProps } from "./BesideMap";
import { IconButton } from "./IconButton";
import { Row } from "./Row";

function useIsTab(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** Holds a scrolling page that starts with a band or cover, and keeps the status bar legible over it. */
export function BandPage({
  statusBarColor = "band",
  map,
  children,
}: BesideMapProps & { statusBarColor?: ColorName }): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <BesideMap map={map}>
      <View style={[styles.page, columns.page, { paddingBottom: useIsTab() ? 0 : insets.bottom }]}>
        {children}
        <View
          style={[
            styles.statusBar,
            { height: insets.top, backgroundColor: colors[statusBarColor] },
          ]}
        />
      </View>
    </BesideMap>
  );
}

/** A band's heading: a way back, the title and at most one button. */
export function BandTitle({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.heading}>
      {!useIsTab() && (
        <IconButton
          icon="arrow-back"
          label={t("Back")}
          color="onBand"
          onPress={goBack}
          style={styles.back}
        />
      )}
      <AppText
        role="heading"
        variant="screenTitle"
        color="onBand"
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      {action}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  statusBar: { position: "absolute", width: "100%" },
  heading: { minHeight: TOUCH_SIZE },
  back: { marginLeft: -space.sm },
  title: { flex: 1 },
}));
