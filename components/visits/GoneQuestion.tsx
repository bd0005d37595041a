import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useQueued } from "@/hooks/outbox/use-outbox";
import { useUser } from "@/hooks/use-user";
import { goBack } from "@/lib/navigation";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { GoneAnswers } from "./GoneAnswers";

/** Asks the spot's author, or an admin if it has none, while its latest visit says gone. */
export function GoneQuestion({ spot }: { spot: ShownSpot }): ReactNode {
  const user = useUser();
  const isUnsent = useQueued("visit").some(({ body }) => body.spotId === spot.id);
  const isAsked = spot.authorId ? spot.authorId === user?.id : user?.isAdmin;
  if (spot.lastVisit?.state !== "gone" || !isAsked || isUnsent) return null;
  return (
    <Card>
      <AppText role="heading" variant="label">
        {t("Is it really gone?")}
      </AppText>
      <AppText variant="secondary" color="softInk">
        {t("The latest visit says so. Until you answer, it stays on the map, faded.")}
      </AppText>
      <GoneAnswers spot={spot} onDeleted={goBack} />
    </Card>
  );
}
