import type { ReactNode } from "react";
import { groupsApi } from "@/core/api/groups";
import { useApiQuery } from "@/hooks/use-api-query";
import { ForagersOnly } from "../ui/ForagersOnly";
import { QueryState } from "../ui/QueryState";
import { Screen } from "../ui/Screen";
import { GroupDetail } from "./GroupDetail";

export function GroupScreen({ id }: { id: string }): ReactNode {
  const group = useApiQuery(groupsApi.getGroup, { params: { id } });
  if (group.data && group.error?.kind !== "not_found") return <GroupDetail group={group.data} />;
  return (
    <Screen title="Group">
      <ForagersOnly
        icon="people-outline"
        title="For members only"
        message="A group's spots are seen only by its members."
      >
        <QueryState
          query={group}
          skeletons={3}
          missing={{
            icon: "people-outline",
            title: "Group unavailable",
            message: "It has been deleted, or you are not a member.",
          }}
        >
          {() => null}
        </QueryState>
      </ForagersOnly>
    </Screen>
  );
}
