import type { ReactNode } from "react";
import { groupsApi } from "@/core/api/groups";
import { t } from "@/core/i18n";
import { useApiQuery } from "@/hooks/use-api-query";
import { ForagersOnly } from "../ui/ForagersOnly";
import { QueryState } from "../ui/QueryState";
import { Screen } from "../ui/Screen";
import { GroupDetail } from "./GroupDetail";

export function GroupScreen({ id }: { id: string }): ReactNode {
  const group = useApiQuery(groupsApi.getGroup, { params: { id } });
  if (group.data && group.error?.kind !== "not_found") return <GroupDetail group={group.data} />;
  return (
    <Screen title={t("Group")}>
      <ForagersOnly
        icon="people-outline"
        title={t("For members only")}
        message={t("A group's spots are seen only by its members.")}
      >
        <QueryState
          query={group}
          skeletons={3}
          missing={{
            icon: "people-outline",
            title: t("Group unavailable"),
            message: t("It has been deleted, or you are not a member."),
          }}
        >
          {() => null}
        </QueryState>
      </ForagersOnly>
    </Screen>
  );
}
