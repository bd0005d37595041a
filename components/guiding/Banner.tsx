import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/core/i18n";
import { useColors } from "@/lib/theme/theme";
import { space, type ColorName } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";
import { Row } from "../ui/Row";

export const SIGN_SIZE = 60;

interface BannerProps {
  sign: IconName | ((ink: ColorName) => ReactNode);
  headline: string;
  /** A screen reader says it whenever it changes, so it holds no distance. */
  advice: string;
  isAlarm?: boolean;
}

/** To be read at arm's length, in the sun. */
export function Banner({ sign, headline, advice, isAlarm }: BannerProps): ReactNode {
  const colors = useColors();
  const paddingTop = useSafeAreaInsets().top + space.sm;
  const [fill, ink]: ColorName[] = isAlarm ? ["cautionTint", "caution"] : ["band", "onBand"];
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(advice);
  }, [advice]);
  return (
    <Row
      role="group"
      aria-label={t("Directions")}
      gap={space.md}
      style={[styles.banner, { paddingTop, backgroundColor: colors[fill] }]}
    >
      {useIsFocused() && !isAlarm && <StatusBar style="light" />}
      {typeof sign === "string" ? <Icon name={sign} size={SIGN_SIZE} color={ink} /> : sign(ink)}
      <View style={styles.words}>
        <AppText variant="screenTitle" color={ink} maxFontSizeMultiplier={1.3}>
          {headline}
        </AppText>
        <AppText variant="button" color={ink} maxFontSizeMultiplier={1.4} aria-live="polite">
          {advice}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.md, paddingBottom: space.sm },
  // Room for two lines of advice, so that the map keeps its size from turn to turn.
  words: { flex: 1, minHeight: 80, justifyContent: "center" },
});
