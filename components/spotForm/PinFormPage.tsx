import type { ReactNode, Ref } from "react";
import { View, type ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsWide } from "@/lib/theme/layout";
import { themedStyles } from "@/lib/theme/theme";
import { radii, space } from "@/lib/theme/tokens";
import { BesideMap } from "../ui/BesideMap";
import { Footer } from "../ui/Footer";
import { FieldScroll, KeyboardRoom } from "../ui/KeyboardRoom";
import { OfflineBanner } from "../ui/OfflineBanner";

interface PinFormPageProps {
  /** A `PinMap`. */
  map: ReactNode;
  footer: ReactNode;
  scrollRef: Ref<ScrollView>;
  children: ReactNode;
}

/** A form on a panel under or beside a map, with its button fixed above the keyboard. */
export function PinFormPage({ map, footer, scrollRef, children }: PinFormPageProps): ReactNode {
  const isWide = useIsWide();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <BesideMap map={map}>
      <KeyboardRoom style={[styles.screen, isWide && { paddingTop: insets.top }]}>
        {!isWide && map}
        <View style={styles.panel}>
          <FieldScroll ref={scrollRef} contentContainerStyle={styles.fields}>
            <OfflineBanner />
            {children}
          </FieldScroll>
        </View>
        <Footer bottomInset={insets.bottom}>{footer}</Footer>
      </KeyboardRoom>
    </BesideMap>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { backgroundColor: colors.surface },
  panel: {
    flex: 1,
    overflow: "hidden",
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  fields: { gap: space.md, padding: space.md, paddingTop: 18 },
}));
