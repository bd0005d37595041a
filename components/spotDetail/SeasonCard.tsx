import type { ReactNode } from "react";
import { View } from "react-native";
import type { Spot } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { formatSeason, monthName, MONTHS } from "@/core/seasons";
import { currentMonth } from "@/lib/format/dates";
import { themedStyles } from "@/lib/theme/theme";
import { radii } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Field } from "../ui/Field";
import { RatingControl } from "./RatingControl";

function MonthCell({ month, isRipe }: { month: number; isRipe: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.month}>
      <View style={[styles.cell, isRipe && styles.ripe]}>
        <AppText variant="pill" color={isRipe ? "surface" : "softInk"} maxFontSizeMultiplier={1.4}>
          {monthName(month)[0]}
        </AppText>
      </View>
      {month === currentMonth() && <View style={styles.today} />}
    </View>
  );
}

export function SeasonCard({ spot }: { spot: Spot }): ReactNode {
  const styles = useStyles();
  const isUsual = spot.seasonIsUsual && spot.seasonMonths.length > 0;
  return (
    <Card style={styles.card}>
      <Field
        label={isUsual ? t("Usual season") : t("Season")}
        summary={formatSeason(spot.seasonMonths)}
      >
        <View aria-hidden style={styles.months}>
          {MONTHS.map((month) => (
            <MonthCell key={month} month={month} isRipe={spot.seasonMonths.includes(month)} />
          ))}
        </View>
      </Field>
      {isUsual && (
        <AppText variant="caption" color="softInk">
          {t("Typical of the species, not observed at this spot.")}
        </AppText>
      )}
      <RatingControl spot={spot} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 8, paddingTop: 12, paddingBottom: 4 },
  months: { flexDirection: "row", gap: 4 },
  month: { flex: 1, gap: 4 },
  cell: {
    minHeight: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
    backgroundColor: colors.page,
  },
  ripe: { backgroundColor: colors.action },
  today: {
    width: 5,
    height: 5,
    alignSelf: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.ink,
  },
}));
