import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { groupsApi } from "@/core/api/groups";
import { t } from "@/core/i18n";
import { useApiQuery } from "@/hooks/use-api-query";
import { useApiWrite } from "@/hooks/use-api-write";
import { useIsOffline } from "@/hooks/use-is-offline";
import { showToast } from "@/lib/feedback/toast";
import { goBack, openMap } from "@/lib/navigation";
import { ForagerName } from "../foragers/ForagerName";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { QueryState } from "../ui/QueryState";
import { GroupSummary } from "./GroupSummary";

/** Shows what an invite leads to, and asks before joining. */
export function InvitePrompt({ inviteCode }: { inviteCode: string }): ReactNode {
  const navigation = useNavigation();
  const openGroup = (id: string): void =>
    navigation.dispatch(StackActions.replace("Group", { id }));
  const isOffline = useIsOffline();
  const input = { body: { inviteCode } };
  const preview = useApiQuery(groupsApi.previewInvite, input, { isKeptOffline: false });
  const join = useApiWrite(groupsApi.joinGroup, {
    onSuccess: ({ id, name }) => {
      openGroup(id);
      showToast(t("You have joined {name}.", { name }));
    },
  });

  if (preview.error && !preview.error.isRetryable) {
    return (
      <EmptyState
        icon="key-outline"
        title={t("This invite can't be used")}
        message={preview.error.message}
        action={{ label: t("Open the map"), onPress: openMap }}
      />
    );
  }
  return (
    <QueryState query={preview} skeletons={1}>
      {(invite) => (
        <Card style={styles.card}>
          <GroupSummary group={invite} isHeading />
          <ForagerName forager={invite.owner} detail={t("Owner")} />
          {invite.isMember ? (
            <>
              <AppText color="softInk">{t("You are a member already.")}</AppText>
              <Button
                label={t("Open group")}
                onPress={() => invite.groupId && openGroup(invite.groupId)}
              />
            </>
          ) : (
            <>
              <AppText color="softInk">
                {t(
                  "Members see each other and the spots shared with the group. Your private spots stay private.",
                )}
              </AppText>
              <Button
                label={t("Join group")}
                isBusy={join.isPending}
                disabled={isOffline}
                onPress={() => join.send(input)}
              />
              <Button label={t("Not now")} tone="plain" isCompact onPress={goBack} />
            </>
          )}
        </Card>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ card: { gap: 12, padding: 20 } });
