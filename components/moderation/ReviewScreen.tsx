import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { reviewApi } from "@/core/api/review";
import { t } from "@/core/i18n";
import { useApiPages } from "@/hooks/use-api-query";
import { useUser } from "@/hooks/use-user";
import { formatAge } from "@/lib/format/dates";
import { space } from "@/lib/theme/tokens";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { ForagersOnly } from "../ui/ForagersOnly";
import { PagedList } from "../ui/PagedList";
import { Screen } from "../ui/Screen";
import { SegmentedControl } from "../ui/SegmentedControl";
import { AccountRow } from "./AccountRow";
import { CaseCard } from "./CaseCard";

const adminsOnly = () =>
  ({
    icon: "shield-outline",
    title: t("For admins"),
    message: t("This is where admins look at what foragers have reported."),
  }) as const;

const lists = () =>
  [
    { value: "cases", label: t("Reports"), icon: "flag-outline" },
    { value: "suspensions", label: t("Suspended"), icon: "ban-outline" },
  ] as const;

function Cases(): ReactNode {
  return (
    <PagedList
      query={useApiPages(reviewApi.listCases, {}, { isKeptOffline: false })}
      keyOf={({ kind, id }) => kind + id}
      renderItem={(reported) => <CaseCard reported={reported} />}
      empty={{
        icon: "shield-checkmark-outline",
        title: t("Nothing to review"),
        message: t("Reported spots, comments and foragers will wait for you here."),
      }}
    />
  );
}

function Suspensions(): ReactNode {
  return (
    <PagedList
      query={useApiPages(reviewApi.listSuspensions, {}, { isKeptOffline: false })}
      keyOf={({ forager }) => forager.id}
      renderItem={({ forager, suspendedAt }) => (
        <Card style={styles.suspension}>
          <AccountRow forager={forager} detail={formatAge(suspendedAt)} isSuspended />
        </Card>
      )}
      empty={{
        icon: "people-outline",
        title: t("Nobody is suspended"),
        message: t("Suspend an account from a report of it, and lift the suspension here."),
      }}
    />
  );
}

export function ReviewScreen(): ReactNode {
  const [list, setList] = useState<ReturnType<typeof lists>[number]["value"]>("cases");
  const isAdmin = useUser()?.isAdmin;
  return (
    <Screen title={t("Review")} scrolls={!isAdmin}>
      {isAdmin ? (
        <>
          <View style={styles.switch}>
            <SegmentedControl
              label={t("List")}
              segments={lists()}
              value={list}
              onChange={setList}
            />
          </View>
          {list === "cases" ? <Cases /> : <Suspensions />}
        </>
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
  suspension: { paddingVertical: space.xs },
});
