import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useOutboxItems } from "@/hooks/outbox/use-outbox";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useUser } from "@/hooks/use-user";
import { signOut } from "@/lib/auth/signOut";
import { askToConfirm } from "@/lib/feedback/confirmation";
import { showToast } from "@/lib/feedback/toast";
import { openMap } from "@/lib/navigation";
import { MenuGroup } from "../ui/MenuGroup";
import { MenuRow } from "../ui/MenuRow";

async function leave(unsentCount: number): Promise<void> {
  const question = {
    title: t("Sign out before syncing?"),
    message: t(
      "Your Outbox holds {count, plural, one {# item} other {# items}}, kept on this device until you sign in again.",
      { count: unsentCount },
    ),
    confirmLabel: t("Sign out anyway"),
  };
  if (unsentCount > 0 && !(await askToConfirm(question))) return;
  signOut();
  showToast(t("Signed out"));
  openMap();
}

export function AccountRows(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const isOffline = useIsOffline();
  const unsentCount = useOutboxItems().length;
  return (
    <MenuGroup title={t("Account")}>
      {user && (
        <MenuRow
          icon="ban-outline"
          title={t("Blocked foragers")}
          onPress={() => navigation.navigate("Blocked")}
        />
      )}
      <MenuRow
        icon="log-out-outline"
        title={t("Sign out")}
        subtitle={user?.email ?? undefined}
        trailing={null}
        onPress={() => leave(unsentCount)}
      />
      <MenuRow
        icon="trash-outline"
        title={t("Delete account")}
        isDestructive
        disabled={isOffline}
        onPress={() => navigation.navigate("DeleteAccount")}
      />
    </MenuGroup>
  );
}
