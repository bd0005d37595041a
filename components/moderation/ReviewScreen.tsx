import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/core/i18n";
import { useWaitingCounts } from "@/hooks/inbox/use-badge-counts";
import { useFirstValue } from "@/hooks/use-first-value";
import { useUser } from "@/hooks/use-user";
import { space } from "@/lib/theme/tokens";
import { EmptyState } from "../ui/EmptyState";
import { ForagersOnly } from "../ui/ForagersOnly";
import { Screen } from "../ui/Screen";
import { SegmentedControl } from "../ui/SegmentedControl";
import { CorrectionCases, GoneCases, ReportCases, Suspensions } from "./ReviewLists";

const adminsOnly = () =>
  ({
    icon: "shield-outline",
    title: t("For admins"),
    message: t("This is where admins look at what foragers have reported."),
  }) as const;

const LISTS = {
  reports: { label: () => t("Reports"), List: ReportCases },
  corrections: { label: () => t("Corrections"), List: CorrectionCases },
  gone: { label: () => t("Gone"), List: GoneCases },
  suspensions: { label: () => t("Suspended"), List: Suspensions },
};

type ListName = keyof typeof LISTS;

function Lists(): ReactNode {
  const counts: Partial<Record<ListName, number>> | undefined = useWaitingCounts();
  const names = Object.keys(LISTS) as ListName[];
  const onOpening = useFirstValue(counts);
  const firstWaiting = names.find((name) => onOpening?.[name]);
  const [chosen = firstWaiting ?? "reports", setChosen] = useState<ListName>();
  const segments = names.map((value) => {
    const [list, count] = [LISTS[value].label(), counts?.[value]];
    return { value, label: count ? t("{list} ({count, number})", { list, count }) : list };
  });
  const { List } = LISTS[chosen];
  return (
    <>
      <View style={styles.switch}>
        <SegmentedControl
          label={t("List")}
          segments={segments}
          value={chosen}
          onChange={setChosen}
        />
      </View>
      <List />
    </>
  );
}

export function ReviewScreen(): ReactNode {
  const isAdmin = useUser()?.isAdmin;
  return (
    <Screen title={t("Review")} scrolls={!isAdmin}>
      {isAdmin ? (
        <Lists />
      ) : (
        <ForagersOnly {...adminsOnly()}>
          <EmptyState {...adminsOnly()} />
        </ForagersOnly>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  switch: { paddingHorizontal: space.md, paddingBottom: space.xs },
});
