import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { groupsApi, type Group, type Member } from "@/core/api/groups";
import type { Spot } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { useGroupActions } from "@/hooks/groups/use-group-actions";
import { useApiPages } from "@/hooks/use-api-query";
import { space } from "@/lib/theme/tokens";
import { GroupReports } from "../moderation/GroupReports";
import { SpotRowCard } from "../spots/SpotRowCard";
import { BandPage } from "../ui/BandPage";
import { OfflineBanner } from "../ui/OfflineBanner";
import { PagedList } from "../ui/PagedList";
import { SegmentedControl } from "../ui/SegmentedControl";
import { GroupCover } from "./GroupCover";
import { GroupMap } from "./GroupMap";
import { GroupMenu } from "./GroupMenu";
import { GroupOutings } from "./GroupOutings";
import { InviteCard } from "./InviteCard";
import { MemberCard } from "./MemberCard";

const lists = () =>
  [
    { value: "spots", label: t("Spots"), icon: "location-outline" },
    { value: "members", label: t("Members"), icon: "people-outline" },
  ] as const;

export function GroupDetail({ group }: { group: Group }): ReactNode {
  const [shown, setShown] = useState<"spots" | "members">("spots");
  const actions = useGroupActions(group);
  const input = { params: { id: group.id } };
  const spots = useApiPages(groupsApi.listGroupSpots, input);
  const members = useApiPages(groupsApi.listMembers, input);

  const header = (
    <View style={styles.header}>
      <GroupCover
        group={group}
        menu={
          <GroupMenu group={group} actions={actions} onShowMembers={() => setShown("members")} />
        }
      />
      <OfflineBanner />
      {group.reportedSpotCount > 0 && <GroupReports groupId={group.id} />}
      <GroupOutings groupId={group.id} />
      <InviteCard group={group} />
      <SegmentedControl label={t("List")} segments={lists()} value={shown} onChange={setShown} />
    </View>
  );
  return (
    <BandPage statusBarColor="page" map={<GroupMap group={group} />}>
      <PagedList<Spot | Member>
        query={shown === "spots" ? spots : members}
        header={header}
        keyOf={({ id }) => id}
        renderItem={(item) =>
          "handle" in item ? (
            <MemberCard member={item} actions={group.role === "owner" ? actions : null} />
          ) : (
            <SpotRowCard spot={item} />
          )
        }
        empty={{
          icon: "location-outline",
          title: t("No group spots yet"),
          message: t("When you add or edit a spot, choose Group under “Who can see it”."),
        }}
      />
    </BandPage>
  );
}

const styles = StyleSheet.create({ header: { gap: space.sm } });
