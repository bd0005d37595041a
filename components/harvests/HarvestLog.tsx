import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/core/i18n";
import { useIsForager } from "@/hooks/use-user";
import { openHarvestForm, showDate } from "@/lib/harvests/calendarStore";
import { space } from "@/lib/theme/tokens";
import { AfterFirstFrame } from "../ui/AfterFirstFrame";
import { Button } from "../ui/Button";
import { Screen } from "../ui/Screen";
import { SegmentedControl } from "../ui/SegmentedControl";
import { HarvestCalendar } from "./HarvestCalendar";
import { HarvestersOnly } from "./HarvestersOnly";
import { HarvestHistory } from "./HarvestHistory";
import { HarvestYears } from "./HarvestYears";

const views = () =>
  [
    { value: "calendar", label: t("Calendar"), icon: "calendar-outline" },
    { value: "year", label: t("Year"), icon: "stats-chart-outline" },
    { value: "history", label: t("History"), icon: "list-outline" },
  ] as const;

type LogView = ReturnType<typeof views>[number]["value"];

export function HarvestLog(): ReactNode {
  const [view, setView] = useState<LogView>("calendar");
  const isForager = useIsForager();
  const changeView = (next: LogView): void => {
    showDate(null);
    setView(next);
  };
  return (
    <Screen
      title={t("Harvests")}
      scrolls={false}
      actions={
        isForager && <Button label={t("Add")} icon="add" isCompact onPress={openHarvestForm} />
      }
    >
      <HarvestersOnly>
        <View style={styles.switch}>
          <SegmentedControl
            label={t("View")}
            segments={views()}
            value={view}
            onChange={changeView}
          />
        </View>
        <AfterFirstFrame key={view}>
          {view === "calendar" && <HarvestCalendar />}
          {view === "year" && <HarvestYears />}
          {view === "history" && <HarvestHistory />}
        </AfterFirstFrame>
      </HarvestersOnly>
    </Screen>
  );
}

const styles = StyleSheet.create({
  switch: { paddingHorizontal: space.md, paddingBottom: space.xs },
});
