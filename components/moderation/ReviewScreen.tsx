import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { reviewApi } from "@/core/api/review";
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

const ADMINS_ONLY = {
  icon: "shield-outline",
  title: "For admins",
  message: "This is where admins look at what foragers have reported.",
} as const;

const LISTS = [
  { value: "cases", label: "Reports", icon: "flag-outline" },
  { value: "suspensions", label: "Suspended", icon: "ban-outline" },
] as const;

function Cases(): ReactNode {
  return (
    <PagedList
      query={useApiPages(reviewApi.listCases, {}, { isKeptOffline: false })}
      keyOf={({ kind, id }) => kind + id}
      renderItem={(reported) => <CaseCard reported={reported} />}
      empty={{
        icon: "shield-checkmark-outline",
        title: "Nothing to review",
        message: "Reported spots, comments and foragers will wait for you here.",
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
        title: "Nobody is suspended",
        message: "Suspend an account from a report of it, and lift the suspension here.",
      }}
    />
  );
}

export function ReviewScreen(): ReactNode {
  const [list, setList] = useState<(typeof LISTS)[number]["value"]>("cases");
  const isAdmin = useUser()?.isAdmin;
  return (
    <Screen title="Review" scrolls={!isAdmin}>
      {isAdmin ? (
        <>
          <View style={styles.switch}>
            <SegmentedControl label="List" segments={LISTS} value={list} onChange={setList} />
          </View>
          {list === "cases" ? <Cases /> : <Suspensions />}
        </>
      ) : (
        <ForagersOnly {...ADMINS_ONLY}>
          <EmptyState {...ADMINS_ONLY} />
        </ForagersOnly>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  switch: { paddingHorizontal: space.md, paddingBottom: space.xs },
  suspension: { paddingVertical: space.xs },
});
