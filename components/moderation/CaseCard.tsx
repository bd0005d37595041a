import type { ReactNode } from "react";
import type { ReviewCase } from "@/core/api/review";
import { t } from "@/core/i18n";
import { formatAge } from "@/lib/format/dates";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Pill } from "../ui/Pill";
import { Row } from "../ui/Row";
import { AccountRow } from "./AccountRow";
import { CaseDecisions } from "./CaseDecisions";
import { ReportedComment, ReportedSpot, ReportedVisit } from "./ReportedContent";
import { ReporterRow } from "./ReporterRow";

const kindLabels = () => ({
  spot: t("Spot"),
  comment: t("Comment"),
  visit: t("Visit"),
  user: t("Forager"),
});

export function CaseCard({ reported }: { reported: ReviewCase }): ReactNode {
  const { kind, spot, comment, visit, forager } = reported;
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
      {visit && <ReportedVisit {...visit} />}
      {forager && <AccountRow forager={forager} isSuspended={reported.isSuspended} />}
      <AppText variant="pill" color="softInk">
        {t("Reported by")}
      </AppText>
      {reported.reporters.map((reporter) => (
        <ReporterRow key={reporter.reportId} reporter={reporter} />
      ))}
      <CaseDecisions reported={reported} />
    </Card>
  );
}
