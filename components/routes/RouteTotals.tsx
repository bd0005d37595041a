import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { formatDuration } from "@/core/format/duration";
import { t } from "@/core/i18n";
import type { DraftPlanning } from "@/hooks/routes/use-draft-planning";
import { useDistanceFormat } from "@/hooks/use-distance-format";
import { useIsOffline } from "@/hooks/use-is-offline";
import { showUpgradePrompt } from "@/lib/feedback/upgradePrompt";
import { useDraft } from "@/lib/routes/draftStore";
import { undoOptimise } from "@/lib/routes/planning";
import { canBeTravelled, leavesOutStart } from "@/lib/routes/waypoints";
import { fonts, space, TOUCH_SIZE } from "@/lib/theme/tokens";
import { upgradeLabel } from "../premium/upgradeLabel";
import { AppText } from "../ui/AppText";
import { Notice } from "../ui/Notice";
import { Pill } from "../ui/Pill";
import { Row } from "../ui/Row";
import { Spinner } from "../ui/Spinner";
import { Touchable } from "../ui/Touchable";
import { RouteClimb } from "./RouteClimb";

function Saving({ savedS }: { savedS: number }): ReactNode {
  const isOffline = useIsOffline();
  if (savedS <= 0) return <Pill label={t("No faster order found")} tone="quiet" />;
  return (
    <Row gap={0}>
      <Pill
        label={t("{duration} saved", {
          duration: savedS < 60 ? t("{seconds} s", { seconds: savedS }) : formatDuration(savedS),
        })}
        tone="ripe"
      />
      <Touchable disabled={isOffline} onPress={undoOptimise} style={styles.undo}>
        <AppText variant="strong" color="action">
          {t("Undo")}
        </AppText>
      </Touchable>
    </Row>
  );
}

function WhyNoTotals({ error, retry }: DraftPlanning): ReactNode {
  const isOffline = useIsOffline();
  if (!useDraft(canBeTravelled)) {
    return (
      <Notice
        tone="action"
        icon="add-circle-outline"
        text={t("A route needs two spots. Add another stop.")}
        style={styles.notice}
      />
    );
  }
  if (isOffline) {
    return (
      <Notice
        tone="quiet"
        icon="cloud-offline-outline"
        text={t("The line and times need a connection.")}
        style={styles.notice}
      />
    );
  }
  if (error) {
    const { limit } = error.details;
    return (
      <Notice
        tone={limit ? "caution" : "error"}
        icon="alert-circle-outline"
        text={error.message}
        action={
          limit
            ? { label: upgradeLabel(), onPress: () => showUpgradePrompt(limit) }
            : { label: t("Retry"), onPress: retry }
        }
        style={styles.notice}
      />
    );
  }
  return (
    <Row gap={space.sm} style={styles.totals}>
      <Spinner size={20} />
      <AppText color="softInk">{t("Finding the way…")}</AppText>
    </Row>
  );
}

export function RouteTotals({ planning }: { planning: DraftPlanning }): ReactNode {
  const formatDistance = useDistanceFormat();
  const isOffline = useIsOffline();
  const draft = useDraft();
  const { durationS, distanceM, legs, optimisation } = draft;
  if (durationS === null || distanceM === null) return <WhyNoTotals {...planning} />;
  return (
    <>
      <Row
        wraps
        spreads
        role="group"
        aria-label={t("Totals")}
        aria-live="polite"
        style={styles.totals}
      >
        <Row wraps gap={8} style={styles.figures}>
          <AppText variant="screenTitle">{formatDuration(durationS)}</AppText>
          <AppText color="softInk" style={styles.distance}>
            {formatDistance(distanceM)}
          </AppText>
        </Row>
        <RouteClimb />
        {optimisation && <Saving savedS={optimisation.savedS} />}
        {legs.some((leg) => leg.estimated) && (
          <Pill label={t("Includes an estimate")} tone="caution" />
        )}
        {leavesOutStart(draft) && (
          <Pill label={t("From the first stop to the last")} tone="quiet" />
        )}
      </Row>
      {planning.error && !isOffline && (
        <Notice
          icon="alert-circle-outline"
          text={t("The route could not be checked, and may be out of date.")}
          action={{ label: t("Retry"), onPress: planning.retry }}
          style={styles.outdated}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  totals: { minHeight: TOUCH_SIZE, alignContent: "center", marginTop: 4 },
  outdated: { marginVertical: space.xs },
  notice: { marginTop: 8 },
  figures: { alignItems: "baseline", flexShrink: 1 },
  distance: { fontFamily: fonts.semibold },
  undo: { alignItems: "flex-end", justifyContent: "center" },
});
