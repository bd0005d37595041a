import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useSpot } from "@/hooks/spots/use-spot";
import { useFirstValue } from "@/hooks/use-first-value";
import { OwnersOnly } from "../ui/OwnersOnly";
import { QueryState } from "../ui/QueryState";
import { Screen } from "../ui/Screen";
import { CorrectionForm } from "./CorrectionForm";

export function CorrectSpot({ id }: { id: string }): ReactNode {
  const query = useSpot(id);
  const spot = useFirstValue(query.data);
  if (spot)
    return (
      <OwnersOnly>
        <CorrectionForm spot={spot} />
      </OwnersOnly>
    );
  return (
    <Screen title={t("Correct spot")}>
      <QueryState query={query} />
    </Screen>
  );
}
