import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { InvitePrompt } from "@/components/groups/InvitePrompt";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { Screen } from "@/components/ui/Screen";

export default function InviteScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return (
    <Screen title="Group invite">
      <ForagersOnly
        icon="mail-open-outline"
        title="You're invited to a group"
        message="Sign in to see whose it is, and then decide whether to join."
      >
        <InvitePrompt inviteCode={code} />
      </ForagersOnly>
    </Screen>
  );
}
