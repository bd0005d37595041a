import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "@/lib/theme/theme";
import { radii, shadows, space } from "@/lib/theme/tokens";
import { Card } from "./Card";

const OVERLAP = 48;

interface BandProps {
  /** Drawn on the teal band, in `onBand` colour. */
  heading: ReactNode;
  /** The card that overlaps the band. */
  children: ReactNode;
}

/** A screen's top: a band that runs under the status bar, with a card over its lower edge. */
export function Band({ heading, children }: BandProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View>
      {useIsFocused() && <StatusBar style="light" />}
      <View style={[styles.band, { paddingTop: insets.top + space.sm }]}>{heading}</View>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  band: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingBottom: OVERLAP + space.lg,
    borderBottomLeftRadius: radii.band,
    borderBottomRightRadius: radii.band,
    backgroundColor: colors.band,
  },
  card: {
    gap: space.md,
    marginTop: -OVERLAP,
    marginHorizontal: space.md,
    padding: 20,
    boxShadow: shadows.soft,
  },
}));
