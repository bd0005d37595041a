import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { InvitePrompt } from "@/components/groups/InvitePrompt";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/core/i18n";

export default function InviteScreen({ route }: StaticScreenProps<{ code: string }>): ReactNode {
  const { code } = route.params;
  return (
    <Screen title={t("Group invite")}>
      <ForagersOnly
        icon="mail-open-outline"
        title={t("You're invited to a group")}
        message={t("Sign in to see whose it is, and then decide whether to join.")}
      >
        <InvitePrompt inviteCode={code} />
      </ForagersOnly>
    </Screen>
  );
}
