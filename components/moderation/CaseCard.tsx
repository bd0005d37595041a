import type { ReactNode } from "react";
import { View } from "react-native";
import type { ReviewCase } from "@/core/api/review";
import { t } from "@/core/i18n";
import { formatAge } from "@/lib/format/dates";
import { themedStyles } from "@/lib/theme/theme";
import { radii, space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Pill } from "../ui/Pill";
import { Row } from "../ui/Row";
import { AccountRow } from "./AccountRow";
import { CaseDecisions } from "./CaseDecisions";
import { ReportedComment, ReportedSpot } from "./ReportedContent";

const kindLabels = () => ({ spot: t("Spot"), comment: t("Comment"), user: t("Forager") });

export function CaseCard({ reported }: { reported: ReviewCase }): ReactNode {
  const styles = useStyles();
  const { kind, spot, comment, forager } = reported;
  return (
    <Card>
      <Row spreads wraps>
        {spot?.status === "hidden" ? (
          <Pill label={t("Hidden spot")} tone="error" icon="eye-off" />
        ) : (
          <Pill label={kindLabels()[kind]} />
        )}
        <AppText variant="secondary" color="softInk">
          {t("{count, plural, one {# report} other {# reports}}", { count: reported.reportCount })}{" "}
          · {formatAge(reported.createdAt)}
        </AppText>
      </Row>
      {spot && <ReportedSpot spot={spot} />}
      {comment && <ReportedComment {...comment} />}
      {forager && <AccountRow forager={forager} isSuspended={reported.isSuspended} />}
      <View style={styles.reasons}>
        {[...new Set(reported.reasons)].map((reason) => (
          <AppText key={reason} variant="secondary" color="caution">
            “{reason}”
          </AppText>
        ))}
      </View>
      <CaseDecisions reported={reported} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  reasons: {
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    backgroundColor: colors.cautionTint,
  },
}));
