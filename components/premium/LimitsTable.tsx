import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TIER_LIMITS } from "@/core/tierLimits";
import { colors } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Row } from "../ui/Row";

const ROWS = [
  ...Object.values(TIER_LIMITS).map(({ label, free, premium }) => [
    label,
    free,
    premium === Infinity ? "No limit" : premium,
  ]),
  ["Exclusive cosmetics", "No", "Yes"],
];

export function LimitsTable(): ReactNode {
  return (
    <View role="table" aria-label="Free and Premium compared">
      <Row role="row" style={styles.head}>
        <AppText role="columnheader" variant="pill" color="softInk" style={styles.name}>
          What you get
        </AppText>
        <AppText role="columnheader" variant="pill" color="softInk" style={styles.free}>
          Free
        </AppText>
        <AppText role="columnheader" variant="pill" color="action" style={styles.premium}>
          Premium
        </AppText>
      </Row>
      {ROWS.map(([label, free, premium]) => (
        <Row key={label} role="row" style={styles.row}>
          <AppText role="rowheader" style={styles.name}>
            {label}
          </AppText>
          <AppText role="cell" color="softInk" style={styles.free}>
            {free}
          </AppText>
          <AppText role="cell" variant="label" color="action" style={styles.premium}>
            {premium}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { paddingBottom: 8 },
  row: { paddingVertical: 12, borderTopWidth: 1, borderTopColor: colors.hairline },
  name: { flex: 1 },
  free: { minWidth: "16%", textAlign: "center" },
  premium: { minWidth: "26%", maxWidth: "45%", flexShrink: 1, textAlign: "right" },
});
