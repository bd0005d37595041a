import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useIsOffline } from "@/hooks/use-is-offline";
import { showFailure } from "@/lib/feedback/failures";
import { isAstray, LAST_METRES, type Guidance } from "@/lib/guiding/Follower";
import type { Stretch } from "@/lib/guiding/stretch";
import { planDetour } from "@/lib/guiding/tripSteps";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";

interface NewPlanOfferProps {
  stretch: Stretch;
  guidance: Guidance;
}

/** For someone who has left the line, has none, or is being led past a stop that they skipped. */
export function NewPlanOffer({ stretch, guidance }: NewPlanOfferProps): ReactNode {
  const isOffline = useIsOffline();
  const { mutate: plan, isPending } = useMutation({
    mutationFn: () => planDetour(stretch, guidance.fix, guidance.goneM),
    onError: (error) => showFailure(error),
  });
  const legCount = stretch.legs.length;
  if (!isAstray(guidance.state) && (legCount === 1 || guidance.leftM <= LAST_METRES)) return null;
  return (
    <>
      {legCount > 1 && (
        <AppText variant="secondary" color="softInk">
          {t("The line still leads past what you skipped.")}
        </AppText>
      )}
      {isOffline ? (
        <Notice
          tone="quiet"
          icon="cloud-offline-outline"
          text={t("A new plan needs a connection.")}
        />
      ) : (
        <Button
          label={t("New plan from here")}
          accessibilityHint={t("Sends your position to the server, which does not keep it")}
          icon="git-branch-outline"
          tone="tinted"
          isCompact
          isBusy={isPending}
          onPress={plan}
        />
      )}
    </>
  );
}
