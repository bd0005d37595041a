import { useRef, useState, type ReactNode } from "react";
import { FlatList, StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { capitalised, t } from "@/core/i18n";
import { useHarvestMonth } from "@/hooks/harvests/use-harvests";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useSteadyValue } from "@/hooks/use-steady";
import { useToday } from "@/hooks/use-today";
import { formatDay, monthNameOf, monthOf } from "@/lib/format/calendar";
import { openHarvestForm, showDate, useCalendarView } from "@/lib/harvests/calendarStore";
import { space, TOUCH_SIZE } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import type { EmptyStateProps } from "../ui/EmptyState";
import { QueryState } from "../ui/QueryState";
import { Row } from "../ui/Row";
import { HarvestRow } from "./HarvestRow";
import { MonthCard } from "./MonthCard";
import { MonthTotals } from "./MonthTotals";

const HEADING_AND_ROW_HEIGHT = 140;

/** A month's grid over its totals and entries, or over the entries of the day that was tapped. */
export function HarvestCalendar(): ReactNode {
  const isOffline = useIsOffline();
  const today = useToday();
  const { month: chosenMonth, date } = useCalendarView();
  const month = chosenMonth ?? monthOf(date ?? today);
  const { stats, snackTypesByDay, entries } = useHarvestMonth(month);
  // Each page of a long month brings the same days anew.
  const pickedByDay = useSteadyValue(snackTypesByDay);
  const listed = date ? entries.filter((harvest) => harvest.date === date) : entries;
  const list = useRef<FlatList>(null);
  const [listHeight, setListHeight] = useState(0);

  // On a small phone the grid fills the screen, and a tapped day's entries would go unseen.
  const revealDay = ({ nativeEvent }: LayoutChangeEvent): void => {
    const offset = nativeEvent.layout.y + HEADING_AND_ROW_HEIGHT - listHeight;
    if (offset > 0 && listHeight > 0) list.current?.scrollToOffset({ offset });
  };

  const empty: EmptyStateProps = {
    icon: "basket-outline",
    title: date
      ? t("Nothing picked on {date}", { date: formatDay(date, "dayAndMonth") })
      : t("Nothing picked in {month}", { month: monthNameOf(month) }),
    message: isOffline
      ? t("That is as far as this device last heard. What you log now syncs later.")
      : t("Log what you bring home, and it adds up here."),
    action: { label: t("Log a harvest"), onPress: openHarvestForm },
  };
  const header = (
    <View style={styles.header}>
      <MonthCard month={month} today={today} chosenDate={date} snackTypesByDay={pickedByDay} />
      {date && (
        <Row key={date} spreads wraps onLayout={revealDay} style={styles.dayHeading}>
          <AppText role="heading" variant="panelTitle">
            {capitalised(formatDay(date, "weekdayAndDay"))}
          </AppText>
          <Button
            label={t("Whole month")}
            tone="plain"
            isCompact
            onPress={() => showDate(null)}
            style={styles.wholeMonth}
          />
        </Row>
      )}
      <QueryState query={stats} skeletons={2} empty={listed.length === 0 && empty}>
        {(data) => !date && <MonthTotals month={month} stats={data} entries={entries} />}
      </QueryState>
    </View>
  );
  return (
    <FlatList
      ref={list}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      data={listed}
      renderItem={({ item }) => <HarvestRow harvest={item} />}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      initialNumToRender={4}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, padding: space.md, paddingTop: space.xs },
  header: { gap: space.sm },
  dayHeading: { minHeight: TOUCH_SIZE, marginBottom: -space.xs },
  wholeMonth: { paddingHorizontal: 0 },
});
