import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { groupsApi, type Group } from "@/core/api/groups";
import { t } from "@/core/i18n";
import { useApiPages } from "@/hooks/use-api-query";
import { useIsOffline } from "@/hooks/use-is-offline";
import { space } from "@/lib/theme/tokens";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { PagedList } from "../ui/PagedList";
import { Row } from "../ui/Row";
import { Touchable } from "../ui/Touchable";
import { CreateGroupSheet } from "./CreateGroupSheet";
import { GroupSummary } from "./GroupSummary";
import { JoinGroupSheet } from "./JoinGroupSheet";

export function GroupList(): ReactNode {
  const navigation = useNavigation();
  const groups = useApiPages(groupsApi.listGroups, {});
  const [openSheet, setOpenSheet] = useState<"create" | "join" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openGroup = ({ id }: Group): void => {
    closeSheet();
    navigation.navigate("Group", { id });
  };
  const opener = { isCompact: true, disabled: useIsOffline(), style: styles.opener };

  return (
    <>
      <PagedList
        query={groups}
        header={
          <Row gap={space.sm} wraps style={styles.openers}>
            <Button
              {...opener}
              label={t("Create")}
              icon="add"
              onPress={() => setOpenSheet("create")}
            />
            <Button
              {...opener}
              label={t("Join with a code")}
              icon="key-outline"
              tone="tinted"
              onPress={() => setOpenSheet("join")}
            />
          </Row>
        }
        keyOf={({ id }) => id}
        renderItem={(group) => (
          <Touchable onPress={() => openGroup(group)}>
            <Card style={styles.card}>
              <GroupSummary
                group={group}
                trailing={<Icon name="chevron-forward" size={18} color="softInk" />}
              />
            </Card>
          </Touchable>
        )}
        empty={{
          icon: "people-outline",
          title: t("No groups yet"),
          message: t(
            "Create one for your family or club, or join one with its code. Only members see a group's spots.",
          ),
        }}
      />
      <CreateGroupSheet isOpen={openSheet === "create"} onClose={closeSheet} onDone={openGroup} />
      <JoinGroupSheet isOpen={openSheet === "join"} onClose={closeSheet} onDone={openGroup} />
    </>
  );
}

const styles = StyleSheet.create({
  openers: { rowGap: space.sm },
  opener: { flexGrow: 1, maxWidth: "100%" },
  card: { padding: space.sm },
});
