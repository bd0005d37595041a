import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { correctionsApi } from "@/core/api/corrections";
import { reviewApi } from "@/core/api/review";
import { visitsApi } from "@/core/api/visits";
import { AUTHOR_DECIDES_FOR_DAYS } from "@/core/corrections";
import { t } from "@/core/i18n";
import { useApiPages } from "@/hooks/use-api-query";
import { formatAge } from "@/lib/format/dates";
import { space } from "@/lib/theme/tokens";
import { CorrectionCard } from "../corrections/CorrectionCard";
import { SpotRow } from "../spots/SpotRow";
import { Card } from "../ui/Card";
import { PagedList } from "../ui/PagedList";
import { GoneAnswers } from "../visits/GoneAnswers";
import { VisitSummary } from "../visits/VisitSummary";
import { AccountRow } from "./AccountRow";
import { CaseCard } from "./CaseCard";

const ONLINE_ONLY = { isKeptOffline: false };

export function ReportCases(): ReactNode {
  return (
    <PagedList
      query={useApiPages(reviewApi.listCases, {}, ONLINE_ONLY)}
      keyOf={({ kind, id }) => kind + id}
      renderItem={(reported) => <CaseCard reported={reported} />}
      empty={{
        icon: "shield-checkmark-outline",
        title: t("Nothing to review"),
        message: t("Reported spots, comments, visits and foragers will wait for you here."),
      }}
    />
  );
}

export function CorrectionCases(): ReactNode {
  return (
    <PagedList
      query={useApiPages(correctionsApi.listCorrectionCases, {}, ONLINE_ONLY)}
      keyOf={({ id }) => id}
      renderItem={(correction) => (
        <CorrectionCard correction={correction}>
          <SpotRow spot={correction.spot} />
        </CorrectionCard>
      )}
      empty={{
        icon: "build-outline",
        title: t("No corrections to decide"),
        message: t(
          "One comes here when its spot has no author, or when the author has not answered in {days} days.",
          { days: AUTHOR_DECIDES_FOR_DAYS },
        ),
      }}
    />
  );
}

export function GoneCases(): ReactNode {
  return (
    <PagedList
      query={useApiPages(visitsApi.listGoneCases, {}, ONLINE_ONLY)}
      keyOf={({ spot }) => spot.id}
      renderItem={({ spot, visit }) => (
        <Card>
          <SpotRow spot={spot} />
          {visit.photoId && <VisitSummary visit={visit} />}
          {visit.maker && !visit.isMine && (
            <AccountRow forager={visit.maker} detail={t("said so")} isSuspended={false} />
          )}
          <GoneAnswers spot={spot} />
        </Card>
      )}
      empty={{
        icon: "leaf-outline",
        title: t("No spots to confirm"),
        message: t("A spot with no author comes here when a visit says that it is gone."),
      }}
    />
  );
}

export function Suspensions(): ReactNode {
  return (
    <PagedList
      query={useApiPages(reviewApi.listSuspensions, {}, ONLINE_ONLY)}
      keyOf={({ forager }) => forager.id}
      renderItem={({ forager, suspendedAt }) => (
        <Card style={styles.suspension}>
          <AccountRow forager={forager} detail={formatAge(suspendedAt)} isSuspended />
        </Card>
      )}
      empty={{
        icon: "people-outline",
        title: t("Nobody is suspended"),
        message: t("Suspend an account from a report of it, and lift the suspension here."),
      }}
    />
  );
}

const styles = StyleSheet.create({ suspension: { paddingVertical: space.xs } });
