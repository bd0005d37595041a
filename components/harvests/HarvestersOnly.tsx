import type { PropsWithChildren, ReactNode } from "react";
import { t } from "@/core/i18n";
import { ForagersOnly } from "../ui/ForagersOnly";

export function HarvestersOnly({ children }: PropsWithChildren): ReactNode {
  return (
    <ForagersOnly
      icon="basket-outline"
      title={t("Keep a log of what you pick")}
      message={t(
        "See your harvests on a calendar, with each month's totals. Only you can see them.",
      )}
    >
      {children}
    </ForagersOnly>
  );
}
