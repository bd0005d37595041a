import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/core/i18n";
import { TIER_LIMITS } from "@/core/tierLimits";
import { themedStyles } from "@/lib/theme/theme";
import { AppText } from "../ui/AppText";
import { Row } from "../ui/Row";

const rows = () => [
  ...Object.values(TIER_LIMITS).map(({ label, free, premium }) => [
    label(),
    free,
    premium === Infinity ? t("No limit") : premium,
  ]),
  [t("Exclusive cosmetics"), t("No"), t("Yes")],
];

/** Three columns must fit across, whatever the text size. */
function Cell(props: ComponentProps<typeof AppText>): ReactNode {
  return <AppText maxFontSizeMultiplier={1.3} {...props} />;
}

export function LimitsTable(): ReactNode {
  const styles = useStyles();
  return (
    <View role="table" aria-label={t("Free and Premium compared")}>
      <Row role="row" style={styles.head}>
        <Cell role="columnheader" variant="pill" color="softInk" style={styles.name}>
          {t("What you get")}
        </Cell>
        <Cell role="columnheader" variant="pill" color="softInk" style={styles.free}>
          {t("Free")}
        </Cell>
        <Cell role="columnheader" variant="pill" color="action" style={styles.premium}>
          {t("Premium")}
        </Cell>
      </Row>
      {rows().map(([label, free, premium]) => (
        <Row key={label} role="row" style={styles.row}>
          <Cell role="rowheader" style={styles.name}>
            {label}
          </Cell>
          <Cell role="cell" color="softInk" style={styles.free}>
            {free}
          </Cell>
          <Cell role="cell" variant="label" color="action" style={styles.premium}>
            {premium}
          </Cell>
        </Row>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  head: { paddingBottom: 8 },
  row: { paddingVertical: 12, borderTopWidth: 1, borderTopColor: colors.hairline },
  name: { flex: 1 },
  free: { minWidth: "18%", textAlign: "center" },
  premium: { width: "32%", textAlign: "right" },
}));
