import { useState, type ReactNode } from "react";
import type { Group } from "@/core/api/groups";
import { t } from "@/core/i18n";
import type { GroupActions } from "@/hooks/groups/use-group-actions";
import { useIsOffline } from "@/hooks/use-is-offline";
import { showToast } from "@/lib/feedback/toast";
import { IconButton } from "../ui/IconButton";
import { MenuSheet, type MenuAction } from "../ui/MenuSheet";

interface GroupMenuProps {
  group: Group;
  actions: GroupActions;
  onShowMembers: () => void;
}

export function GroupMenu({ group, actions, onShowMembers }: GroupMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const disabled = useIsOffline();
  const leave: MenuAction = {
    icon: "exit-outline",
    title: t("Leave group"),
    disabled,
    onPress: actions.leave,
  };
  const ownersActions: (MenuAction | false)[] = [
    { icon: "refresh", title: t("New invite code"), disabled, onPress: actions.regenerateCode },
    group.memberCount > 1 && {
      ...leave,
      subtitle: t("Hand it to another member first"),
      onPress: () => {
        onShowMembers();
        showToast(t("Choose “Make owner” beside a member. Then you can leave."), "info");
      },
    },
    {
      icon: "trash-outline",
      title: t("Delete group"),
      isDestructive: true,
      disabled,
      onPress: actions.deleteGroup,
    },
  ];
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("More")}
        look="floating"
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        title={group.name}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={group.role === "owner" ? ownersActions : [{ ...leave, isDestructive: true }]}
      />
    </>
  );
}
