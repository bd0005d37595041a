import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { harvestsApi } from "@/core/api/harvests";
import { t } from "@/core/i18n";
import { useQueuedHarvests } from "@/hooks/harvests/use-harvests";
import { useApiQuery } from "@/hooks/use-api-query";
import { useToday } from "@/hooks/use-today";
import { openHarvestForm } from "@/lib/harvests/calendarStore";
import { space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import type { EmptyStateProps } from "../ui/EmptyState";
import { IconButton } from "../ui/IconButton";
import { Notice } from "../ui/Notice";
import { QueryState } from "../ui/QueryState";
import { Row } from "../ui/Row";
import { YearTotals } from "./YearTotals";

/** A year's totals by plant, each beside the year before's. */
export function HarvestYears(): ReactNode {
  const [yearsAhead, setYearsAhead] = useState(0);
  const year = Number(useToday().slice(0, 4)) + yearsAhead;
  const query = useApiQuery(harvestsApi.getHarvestYear, { query: { year } });
  const hasQueued = useQueuedHarvests().length > 0;
  const empty: EmptyStateProps = {
    icon: "basket-outline",
    title: t("Nothing picked in {year} or the year before", { year: String(year) }),
    message: t("Log what you bring home, and it adds up here."),
    action: { label: t("Log a harvest"), onPress: openHarvestForm },
  };
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Row gap={0}>
        <AppText role="heading" aria-live="polite" variant="panelTitle" style={styles.title}>
          {year}
        </AppText>
        <IconButton
          icon="chevron-back"
          label={t("Previous year")}
          onPress={() => setYearsAhead(yearsAhead - 1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t("Next year")}
          onPress={() => setYearsAhead(yearsAhead + 1)}
        />
      </Row>
      {hasQueued && (
        <Notice icon="time-outline" text={t("Harvests in the Outbox count here once they sync.")} />
      )}
      <QueryState query={query} skeletons={2} empty={query.data?.totals.length === 0 && empty}>
        {(data) => <YearTotals {...data} />}
      </QueryState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.xs, paddingHorizontal: space.md, paddingBottom: space.md },
  title: { flex: 1 },
});
