import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactNode } from "react";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/core/i18n";
import { useToastClearance } from "@/lib/feedback/toast";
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
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (!isFocused) return;
    useToastClearance.setState({ top: height });
    return () => useToastClearance.setState({ top: 0 });
  }, [isFocused, height]);
  return (
    <Row
      role="group"
      aria-label={t("Directions")}
      gap={space.md}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.banner, { paddingTop, backgroundColor: colors[fill] }]}
    >
      {isFocused && !isAlarm && <StatusBar style="light" />}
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
