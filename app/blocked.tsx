import type { ReactNode } from "react";
import { BlockedList } from "@/components/foragers/BlockedList";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/core/i18n";

export default function BlockedScreen(): ReactNode {
  return (
    <Screen title={t("Blocked foragers")} scrolls={false}>
      <ForagersOnly
        icon="ban-outline"
        title={t("Choose whom you hear from")}
        message={t("A blocked forager can't follow you or comment on your spots.")}
      >
        <BlockedList />
      </ForagersOnly>
    </Screen>
  );
}
