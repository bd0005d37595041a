import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSidePanelWidth } from "@/lib/theme/layout";
import { themedStyles } from "@/lib/theme/theme";

export interface BesideMapProps {
  /** Drawn only on a wide screen. Null keeps its place while there is nothing to show yet. */
  map?: ReactNode;
  children: ReactNode;
}

/** On a wide screen, turns a page into a panel beside a full-height map. */
export function BesideMap({ map, children }: BesideMapProps): ReactNode {
  const styles = useStyles();
  const width = useSidePanelWidth();
  // A browser allows few maps at once, so covered screens give theirs up.
  const isInView = useIsFocused();
  const isSplit = width > 0 && map !== undefined;
  return (
    <View style={styles.row}>
      <View style={isSplit ? [styles.panel, { width }] : styles.rest}>{children}</View>
      {isSplit && <View style={styles.rest}>{isInView && map}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flex: 1, flexDirection: "row", backgroundColor: colors.page },
  panel: { borderRightWidth: 1, borderRightColor: colors.hairline },
  rest: { flex: 1 },
}));
