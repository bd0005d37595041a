import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsForager } from "@/hooks/use-user";
import { logHarvest, showDate } from "@/lib/harvests/calendarStore";
import { space } from "@/lib/theme/tokens";
import { Button } from "../ui/Button";
import { Screen } from "../ui/Screen";
import { SegmentedControl } from "../ui/SegmentedControl";
import { HarvestCalendar } from "./HarvestCalendar";
import { HarvestersOnly } from "./HarvestersOnly";
import { HarvestHistory } from "./HarvestHistory";

const VIEWS = [
  { value: "calendar", label: "Calendar", icon: "calendar-outline" },
  { value: "history", label: "History", icon: "list-outline" },
] as const;

type LogView = (typeof VIEWS)[number]["value"];

export function HarvestLog(): ReactNode {
  const [view, setView] = useState<LogView>("calendar");
  const isForager = useIsForager();
  const changeView = (next: LogView): void => {
    showDate(null);
    setView(next);
  };
  return (
    <Screen
      title="Harvests"
      scrolls={false}
      actions={isForager && <Button label="Add" icon="add" isCompact onPress={logHarvest} />}
    >
      <HarvestersOnly>
        <View style={styles.switch}>
          <SegmentedControl label="View" segments={VIEWS} value={view} onChange={changeView} />
        </View>
        {view === "calendar" ? <HarvestCalendar /> : <HarvestHistory />}
      </HarvestersOnly>
    </Screen>
  );
}

const styles = StyleSheet.create({
  switch: { paddingHorizontal: space.md, paddingBottom: space.xs },
});
