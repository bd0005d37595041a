import type { ReactNode } from "react";
import { formatDuration } from "@/core/format/duration";
import { t } from "@/core/i18n";
import { descriptionOf } from "@/core/spotDescription";
import { useDistanceFormat } from "@/hooks/use-distance-format";
import { restOf, totalOf } from "@/lib/guiding/stretch";
import { arrive, moveOnFrom } from "@/lib/guiding/tripSteps";
import { useDraft } from "@/lib/routes/draftStore";
import { tripStep } from "@/lib/routes/trip";
import { FooterButton } from "../routes/FooterButton";
import { warningsOf } from "../routes/legWarnings";
import { AppText } from "../ui/AppText";
import { Notice } from "../ui/Notice";
import { Row } from "../ui/Row";
import { GoalPanel } from "./GoalPanel";
import type { GuidedProps } from "./GuideBanner";
import { NewPlanOffer } from "./NewPlanOffer";

function WhatIsLeft({ stretch, guidance }: Omit<GuidedProps, "reception">): ReactNode {
  const formatDistance = useDistanceFormat();
  const isPlanned = useDraft(({ legs }) => legs.length > 0);
  const leftM = guidance?.leftM ?? totalOf(stretch.legs, "distanceM");
  const { distanceM, durationS } = restOf(stretch, leftM);
  return (
    <Row wraps spreads gap={12}>
      {leftM > 0 && (
        <AppText variant="label">
          {t("{distance} to go", { distance: formatDistance(leftM) })}
        </AppText>
      )}
      {isPlanned && (
        <AppText color="softInk">
          {t("{distance} · {duration} to the end", {
            distance: formatDistance(distanceM),
            duration: formatDuration(durationS),
          })}
        </AppText>
      )}
    </Row>
  );
}

/** On the way to a stop, or back to the start. */
export function WayPanel({ stretch, guidance, reception }: GuidedProps): ReactNode {
  const { goal, legs } = stretch;
  const warnings = new Map(legs.flatMap(warningsOf).map((warning) => [warning.label, warning]));
  return (
    <GoalPanel
      goal={goal}
      actions={
        <>
          {goal.stop && (
            <FooterButton
              isNarrow
              label={t("Skip")}
              tone="tinted"
              onPress={tripStep(() => moveOnFrom(goal.key))}
            />
          )}
          <FooterButton isNarrow label={t("I'm here")} onPress={tripStep(() => arrive(stretch))} />
        </>
      }
    >
      <WhatIsLeft stretch={stretch} guidance={guidance} />
      {reception === "rough" && (
        <Notice icon="locate-outline" text={t("Your location is too rough to follow just now.")} />
      )}
      {guidance && <NewPlanOffer stretch={stretch} guidance={guidance} />}
      {[...warnings.values()].map(({ icon, tone, advice }) => (
        <Notice key={advice} icon={icon} tone={tone} text={advice} />
      ))}
      {guidance?.state === "beeline" && goal.stop && (
        <AppText color="softInk">{descriptionOf(goal.stop.spot)}</AppText>
      )}
    </GoalPanel>
  );
}
