import { useState, type ReactNode } from "react";
import type { Spot } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { useSpot } from "@/hooks/spots/use-spot";
import { useFirstValue } from "@/hooks/use-first-value";
import { newHarvestDraft } from "@/lib/harvests/harvestDraft";
import { OwnersOnly } from "../ui/OwnersOnly";
import { QueryState } from "../ui/QueryState";
import { Screen } from "../ui/Screen";
import { HarvestForm } from "./HarvestForm";

export function NewHarvest({ spot, date }: { spot?: Spot; date?: string }): ReactNode {
  const [start] = useState(() => newHarvestDraft(spot, date));
  return (
    <OwnersOnly>
      <HarvestForm start={start} isNew />
    </OwnersOnly>
  );
}

export function NewHarvestAtSpot({ spotId }: { spotId: string }): ReactNode {
  const query = useSpot(spotId);
  const spot = useFirstValue(query.data);
  if (spot) return <NewHarvest spot={spot} />;
  return (
    <Screen title={t("Log a harvest")}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
