import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { leaderboardsApi, type LeaderboardQuery } from "@/core/api/leaderboards";
import { t } from "@/core/i18n";
import { useApiPages } from "@/hooks/use-api-query";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useAccountId } from "@/hooks/use-user";
import { formatAge } from "@/lib/format/dates";
import { space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { PagedList } from "../ui/PagedList";
import { Row } from "../ui/Row";
import { SegmentedControl } from "../ui/SegmentedControl";
import { OwnStanding } from "./OwnStanding";
import { StandingCard } from "./StandingCard";

const ROWS_IN_VIEW = 4;

const periods = () =>
  [
    { value: "month", label: t("This month") },
    { value: "allTime", label: t("All time") },
  ] as const;

const scopes = () =>
  [
    { value: "global", label: t("Global") },
    { value: "followed", label: t("Following") },
  ] as const;

export function Leaderboards(): ReactNode {
  const isOffline = useIsOffline();
  const [period, setPeriod] = useState<LeaderboardQuery["period"]>("month");
  const [scope, setScope] = useState<LeaderboardQuery["scope"]>("global");
  const standings = useApiPages(leaderboardsApi.listStandings, { query: { period, scope } });
  const accountId = useAccountId();
  const leaders = standings.data?.slice(0, ROWS_IN_VIEW) ?? [];
  const isOutOfView =
    leaders.length > 0 && leaders.every(({ forager }) => forager.id !== accountId);

  const header = (
    <Row wraps style={styles.switches}>
      <View style={styles.switch}>
        <SegmentedControl
          label={t("Period")}
          segments={periods()}
          value={period}
          onChange={setPeriod}
        />
      </View>
      <View style={styles.switch}>
        <SegmentedControl
          label={t("Scope")}
          segments={scopes()}
          value={scope}
          onChange={setScope}
        />
      </View>
      {isOffline && standings.data && (
        <AppText variant="secondary" color="softInk" style={styles.age}>
          {t("Updated {age}", { age: formatAge(standings.dataUpdatedAt) })}
        </AppText>
      )}
      {isOutOfView && <OwnStanding board={{ period, scope }} />}
    </Row>
  );
  return (
    <PagedList
      query={standings}
      header={header}
      // Someone who loses Snackberries between two pages can be on both.
      keyOf={({ forager, earned }) => `${forager.id} ${earned}`}
      renderItem={(standing) => <StandingCard standing={standing} />}
      empty={{
        icon: "trophy-outline",
        title: t("No Snackberries earned yet"),
        message: t("Pin a spot, rate one or log a harvest to take first place."),
      }}
    />
  );
}

const styles = StyleSheet.create({
  switches: { rowGap: space.xs },
  switch: { flexGrow: 1, maxWidth: "100%" },
  age: { width: "100%" },
});
