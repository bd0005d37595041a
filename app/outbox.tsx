import type { ReactNode } from "react";
import { OutboxList } from "@/components/outbox/OutboxList";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { Screen } from "@/components/ui/Screen";

export default function OutboxScreen(): ReactNode {
  return (
    <Screen title="Outbox" scrolls={false}>
      <ForagersOnly
        icon="cloud-upload-outline"
        title="Nothing is lost without a signal"
        message="What you save offline waits here, and syncs once you are signed in and connected."
      >
        <OutboxList />
      </ForagersOnly>
    </Screen>
  );
}
