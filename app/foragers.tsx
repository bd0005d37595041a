import type { ReactNode } from "react";
import { ForagerSearch } from "@/components/foragers/ForagerSearch";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/core/i18n";

export default function FindForagerScreen(): ReactNode {
  return (
    <Screen title={t("Find a forager")} scrolls={false}>
      <ForagersOnly
        icon="at-outline"
        title={t("Find your friends")}
        message={t("Look foragers up by handle and follow their finds.")}
      >
        <ForagerSearch />
      </ForagersOnly>
    </Screen>
  );
}
