import type { ReactNode } from "react";
import { reportsApi, REPORTS_THAT_HIDE, type GroupReport } from "@/core/api/reports";
import { t } from "@/core/i18n";
import { useApiQuery } from "@/hooks/use-api-query";
import { useApiWrite } from "@/hooks/use-api-write";
import { SpotRow } from "../spots/SpotRow";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { QueryState } from "../ui/QueryState";
import { Reasons } from "./Reasons";

function ReportedGroupSpot({
  groupId,
  spot,
  reasons,
}: GroupReport & { groupId: string }): ReactNode {
  const settle = useApiWrite(reportsApi.settleGroupReports);
  return (
    <>
      <SpotRow spot={spot} />
      <Reasons reasons={reasons} />
      <Button
        label={t("Mark as dealt with")}
        icon="checkmark"
        tone="tinted"
        isCompact
        isBusy={settle.isPending}
        onPress={() => settle.send({ params: { id: groupId, spotId: spot.id } })}
      />
    </>
  );
}

/** What a group's owner has to read. */
export function GroupReports({ groupId }: { groupId: string }): ReactNode {
  const query = useApiQuery(reportsApi.listGroupReports, { params: { id: groupId } });
  return (
    <Card>
      <AppText role="heading" variant="cardTitle">
        {t("Reported by members")}
      </AppText>
      <AppText variant="secondary" color="softInk">
        {t(
          "In this group, only you see these. Take them up with the spot's author. After {count} members report a spot, it is hidden until an admin decides.",
          { count: REPORTS_THAT_HIDE },
        )}
      </AppText>
      <QueryState query={query}>
        {({ items }) =>
          items.map((item) => <ReportedGroupSpot key={item.spot.id} groupId={groupId} {...item} />)
        }
      </QueryState>
    </Card>
  );
}
