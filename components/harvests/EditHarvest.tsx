import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useHarvest } from "@/hooks/harvests/use-harvests";
import { useEditHold } from "@/hooks/outbox/use-outbox";
import { useFirstValue } from "@/hooks/use-first-value";
import { draftOfHarvest } from "@/lib/harvests/harvestDraft";
import { QueryState } from "../ui/QueryState";
import { Screen } from "../ui/Screen";
import { HarvestersOnly } from "./HarvestersOnly";
import { HarvestForm } from "./HarvestForm";

export function EditHarvest({ id }: { id: string }): ReactNode {
  useEditHold(id);
  const query = useHarvest(id);
  const start = useFirstValue(query.data && draftOfHarvest(query.data));
  if (start) return <HarvestForm start={start} isNew={false} />;
  return (
    <Screen title={t("Edit harvest")}>
      <HarvestersOnly>
        <QueryState query={query}>{() => null}</QueryState>
      </HarvestersOnly>
    </Screen>
  );
}
