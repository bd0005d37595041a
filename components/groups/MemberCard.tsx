import { useState, type ReactNode } from "react";
import type { Member } from "@/core/api/groups";
import { t } from "@/core/i18n";
import type { GroupActions } from "@/hooks/groups/use-group-actions";
import { useIsOffline } from "@/hooks/use-is-offline";
import { ForagerCard } from "../foragers/ForagerCard";
import { IconButton } from "../ui/IconButton";
import { MenuSheet } from "../ui/MenuSheet";
import { Pill } from "../ui/Pill";

function MemberMenu({ member, actions }: { member: Member; actions: GroupActions }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("Manage @{handle}", { handle: member.handle })}
        color="softInk"
        disabled={useIsOffline()}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        title={`@${member.handle}`}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            icon: "key-outline",
            title: t("Make owner"),
            onPress: () => actions.handOverTo(member),
          },
          {
            icon: "person-remove-outline",
            title: t("Remove from group"),
            isDestructive: true,
            onPress: () => actions.remove(member),
          },
        ]}
      />
    </>
  );
}

interface MemberCardProps {
  member: Member;
  /** Null unless the viewer owns the group. */
  actions: GroupActions | null;
}

export function MemberCard({ member, actions }: MemberCardProps): ReactNode {
  const menu = actions && <MemberMenu member={member} actions={actions} />;
  return (
    <ForagerCard
      forager={member}
      detail={t("{count, plural, one {# spot} other {# spots}}", { count: member.spotCount })}
      trailing={member.role === "owner" ? <Pill label={t("Owner")} /> : menu}
    />
  );
}
