import type { ReactNode } from "react";
import { ForagerSearch } from "@/components/foragers/ForagerSearch";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { Screen } from "@/components/ui/Screen";

export default function FindForagerScreen(): ReactNode {
  return (
    <Screen title="Find a forager" scrolls={false}>
      <ForagersOnly
        icon="at-outline"
        title="Find your friends"
        message="Look foragers up by handle and follow their finds."
      >
        <ForagerSearch />
      </ForagersOnly>
    </Screen>
  );
}
