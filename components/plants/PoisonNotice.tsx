import type { ReactNode } from "react";
import { adviceOrigin, poisonWarning } from "@/core/plants/plantAdvice";
import type { PlantFields } from "@/core/plants/spotPlant";
import { AppText } from "../ui/AppText";
import { Notice } from "../ui/Notice";

interface PoisonNoticeProps {
  spot: PlantFields & { isPoisonous?: boolean };
  /** False where a plant card on the same screen already says who wrote the advice. */
  tellsOrigin?: boolean;
}

export function PoisonNotice({ spot, tellsOrigin = true }: PoisonNoticeProps): ReactNode {
  const warning = poisonWarning(spot);
  if (!warning) return null;
  return (
    <>
      <Notice tone="error" icon="skull" isBold text={warning} />
      {tellsOrigin && (
        <AppText variant="caption" color="softInk">
          {adviceOrigin()}
        </AppText>
      )}
    </>
  );
}
