import type { ReactNode } from "react";
import { BlockedList } from "@/components/foragers/BlockedList";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { Screen } from "@/components/ui/Screen";

export default function BlockedScreen(): ReactNode {
  return (
    <Screen title="Blocked foragers" scrolls={false}>
      <ForagersOnly
        icon="ban-outline"
        title="Choose whom you hear from"
        message="A blocked forager can't follow you or comment on your spots."
      >
        <BlockedList />
      </ForagersOnly>
    </Screen>
  );
}
