import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/core/i18n";
import { goBack } from "@/lib/navigation";
import { columns } from "@/lib/theme/layout";
import { themedStyles } from "@/lib/theme/theme";
import { space } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { BesideMap, type BesideMapProps } from "./BesideMap";
import { Footer } from "./Footer";
import { IconButton } from "./IconButton";
import { FieldScroll, KeyboardRoom } from "./KeyboardRoom";
import { OfflineBanner } from "./OfflineBanner";
import { Row } from "./Row";

interface ScreenProps extends BesideMapProps {
  title: string;
  /** Buttons at the header's right. */
  actions?: ReactNode;
  /** False when the children scroll by themselves, as a list does. */
  scrolls?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** For a later step of one screen, in place of leaving it. */
  onBack?: () => void;
}

/** A page with its title, a way back, the offline banner and room for the system's bars. */
export function Screen({
  title,
  actions,
  scrolls = true,
  footer,
  onBack = goBack,
  map,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <BesideMap map={map}>
      <KeyboardRoom style={[styles.screen, { paddingTop: insets.top }]}>
        <View style={columns.page}>
          <Row style={styles.header}>
            {!isTab && (
              <IconButton
                icon="arrow-back"
                label={t("Back")}
                onPress={onBack}
                style={styles.back}
              />
            )}
            <AppText
              role="heading"
              variant={isTab ? "screenTitle" : "cardTitle"}
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </AppText>
            {actions}
          </Row>
          <OfflineBanner style={styles.banner} />
        </View>
        <View
          style={[styles.body, !scrolls && columns.page, !footer && { paddingBottom: bottomInset }]}
        >
          {scrolls ? (
            <FieldScroll contentContainerStyle={[columns.page, styles.content]}>
              {children}
            </FieldScroll>
          ) : (
            children
          )}
        </View>
        {footer && <Footer bottomInset={bottomInset}>{footer}</Footer>}
      </KeyboardRoom>
    </BesideMap>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { backgroundColor: colors.page },
  header: { minHeight: 64, paddingHorizontal: space.md, paddingVertical: space.sm },
  back: { marginLeft: -space.sm },
  title: { flex: 1 },
  banner: { marginHorizontal: space.md, marginBottom: space.xs },
  body: { flex: 1 },
  content: { gap: space.md, padding: space.md, paddingTop: space.xs },
}));
