import { router } from "expo-router";
import type { ReactNode } from "react";
import { countOf } from "@/core/text";
import { useOutboxItems } from "@/hooks/outbox/use-outbox";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useUser } from "@/hooks/use-user";
import { askToConfirm } from "@/lib/feedback/confirmation";
import { showToast } from "@/lib/feedback/toast";
import { signOut } from "@/lib/session/signOut";
import { MenuGroup } from "../ui/MenuGroup";
import { MenuRow } from "../ui/MenuRow";

async function leave(unsentCount: number): Promise<void> {
  const question = {
    title: "Sign out before syncing?",
    message: `Your Outbox holds ${countOf(unsentCount, "item")}, kept on this device until you sign in again.`,
    confirmLabel: "Sign out anyway",
  };
  if (unsentCount > 0 && !(await askToConfirm(question))) return;
  signOut();
  showToast("Signed out");
  router.dismissTo("/");
}

export function AccountRows(): ReactNode {
  const user = useUser();
  const isOffline = useIsOffline();
  const unsentCount = useOutboxItems().length;
  return (
    <MenuGroup title="Account">
      {user && (
        <MenuRow
          icon="ban-outline"
          title="Blocked foragers"
          onPress={() => router.push("/blocked")}
        />
      )}
      <MenuRow
        icon="log-out-outline"
        title="Sign out"
        subtitle={user?.email ?? undefined}
        trailing={null}
        onPress={() => leave(unsentCount)}
      />
      <MenuRow
        icon="trash-outline"
        title="Delete account"
        isDestructive
        disabled={isOffline}
        onPress={() => router.push("/account/delete")}
      />
    </MenuGroup>
  );
}
