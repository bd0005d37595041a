import { useCalendars } from "expo-localization";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { HarvestStats } from "@/core/api/harvests";
import { t } from "@/core/i18n";
import { formatDay, formatMonth, monthOf, shiftMonth, weeksOf } from "@/lib/format/calendar";
import { showMonth } from "@/lib/harvests/calendarStore";
import { space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";
import { DayCell, MAX_CALENDAR_TEXT_SCALE } from "./DayCell";

/** As the device counts weekdays, from 1 for Sunday. */
const MONDAY = 2;

/** On a narrower phone, seven days a thumb wide fit only in a card that reaches into the gutters. */
const ROOMY_WIDTH = 354;

interface MonthCardProps extends Pick<HarvestStats, "snackTypesByDay"> {
  month: string;
  today: string;
  chosenDate: string | null;
}

export function MonthCard({
  month,
  today,
  chosenDate,
  snackTypesByDay,
}: MonthCardProps): ReactNode {
  const weeks = weeksOf(month, (useCalendars()[0]?.firstWeekday ?? MONDAY) - 1);
  const isNarrow = useWindowDimensions().width < ROOMY_WIDTH;
  return (
    <Card style={[styles.card, isNarrow && styles.widened]}>
      <Row gap={0}>
        <AppText role="heading" aria-live="polite" variant="panelTitle" style={styles.title}>
          {formatMonth(month)}
        </AppText>
        {month !== monthOf(today) && (
          <Button
            label={t("Today")}
            tone="plain"
            isCompact
            onPress={() => showMonth(null)}
            style={styles.today}
          />
        )}
        <IconButton
          icon="chevron-back"
          label={t("Previous month")}
          onPress={() => showMonth(shiftMonth(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label={t("Next month")}
          onPress={() => showMonth(shiftMonth(month, 1))}
        />
      </Row>
      <Row gap={0} aria-hidden>
        {weeks[0].map((date) => (
          <AppText
            key={date}
            variant="pill"
            color="softInk"
            maxFontSizeMultiplier={MAX_CALENDAR_TEXT_SCALE}
            style={styles.weekday}
          >
            {formatDay(date, "weekdayInitials")}
          </AppText>
        ))}
      </Row>
      <View role="radiogroup" aria-label={t("Day")}>
        {weeks.map((week) => (
          <Row key={week[0]} gap={0}>
            {week.map((date) => (
              <View key={date} style={styles.day}>
                {monthOf(date) === month && (
                  <DayCell
                    date={date}
                    picked={snackTypesByDay[date]}
                    isToday={date === today}
                    isChosen={date === chosenDate}
                  />
                )}
              </View>
            ))}
          </Row>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.xs },
  widened: { marginHorizontal: 5 - space.md, paddingHorizontal: 0 },
  title: { flex: 1, paddingLeft: space.sm },
  today: { paddingHorizontal: space.xs },
  weekday: { flex: 1, textAlign: "center" },
  day: { flex: 1 },
});
