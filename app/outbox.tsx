import type { ReactNode } from "react";
import { OutboxList } from "@/components/outbox/OutboxList";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/core/i18n";

export default function OutboxScreen(): ReactNode {
  return (
    <Screen title={t("Outbox")} scrolls={false}>
      <ForagersOnly
        icon="cloud-upload-outline"
        title={t("Nothing is lost without a signal")}
        message={t(
          "What you save offline waits here, and syncs once you are signed in and connected.",
        )}
      >
        <OutboxList />
      </ForagersOnly>
    </Screen>
  );
}
