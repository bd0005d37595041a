import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { themedStyles } from "@/lib/theme/theme";
import { radii, space } from "@/lib/theme/tokens";
import { Card } from "./Card";
import { Spinner } from "./Spinner";

/** A spinner, over as many skeleton cards as asked for. */
export function LoadingState({ skeletons = 0 }: { skeletons?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      {Array.from({ length: skeletons }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={[styles.bone, styles.picture]} />
          <View style={styles.lines}>
            <View style={[styles.bone, styles.title]} />
            <View style={[styles.bone, styles.line]} />
          </View>
        </Card>
      ))}
      <Spinner style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  state: { minHeight: 96, gap: space.sm },
  card: { flexDirection: "row", alignItems: "center", padding: space.sm },
  bone: { borderRadius: radii.control, backgroundColor: colors.page },
  picture: { width: 56, height: 56 },
  lines: { flex: 1, gap: 8 },
  title: { width: "45%", height: 14 },
  line: { width: "80%", height: 12 },
}));
