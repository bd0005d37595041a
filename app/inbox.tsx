import type { ReactNode } from "react";
import { InboxList, inboxPitch } from "@/components/inbox/InboxList";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/core/i18n";

export default function InboxScreen(): ReactNode {
  return (
    <Screen title={t("Inbox")} scrolls={false}>
      <ForagersOnly {...inboxPitch()}>
        <InboxList />
      </ForagersOnly>
    </Screen>
  );
}
