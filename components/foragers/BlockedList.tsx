import type { ReactNode } from "react";
import { followsApi } from "@/core/api/follows";
import { t } from "@/core/i18n";
import { useApiPages } from "@/hooks/use-api-query";
import { ForagerList } from "./ForagerList";
import { UnblockButton } from "./UnblockButton";

export function BlockedList(): ReactNode {
  return (
    <ForagerList
      query={useApiPages(followsApi.listBlocked, {})}
      trailingOf={(forager) => <UnblockButton forager={forager} />}
      empty={{
        icon: "ban-outline",
        title: t("You haven't blocked anyone"),
        message: t("You can block a forager from the menu on their profile."),
      }}
    />
  );
}
