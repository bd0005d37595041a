import type { ReactNode } from "react";
import { idField } from "@/core/api/fields";
import { t } from "@/core/i18n";
import { useSpotDetail } from "@/hooks/spotDetail/use-spot-detail";
import { useIsPastFirstFrame } from "@/hooks/use-first-frame";
import { InViewContext, useIsInView } from "@/hooks/use-is-in-view";
import { useIsForager } from "@/hooks/use-user";
import { openMap } from "@/lib/navigation";
import { requireForager } from "@/lib/session/signInGate";
import { EmptyState } from "../ui/EmptyState";
import { QueryState } from "../ui/QueryState";
import { Screen } from "../ui/Screen";
import { SpotDetail } from "./SpotDetail";

function SpotUnavailable(): ReactNode {
  const toTheMap = { label: t("Open the map"), onPress: openMap };
  const advice = useIsForager()
    ? { message: t("It has been removed, or is not shared with you."), action: toTheMap }
    : {
        message: t(
          "It has been removed, or is not public. If it belongs to one of your groups, sign in to see it.",
        ),
        action: { label: t("Sign in"), onPress: requireForager },
        secondAction: toTheMap,
      };
  return (
    <Screen title={t("Spot")}>
      <EmptyState icon="eye-off-outline" title={t("Spot unavailable")} {...advice} />
    </Screen>
  );
}

function SpotLoader({ id }: { id: string }): ReactNode {
  const read = useSpotDetail(id);
  if (read.error?.kind === "not_found") return <SpotUnavailable />;
  if (read.data) return <SpotDetail spot={read.data} />;
  return (
    <Screen title={t("Spot")} map={null}>
      <QueryState query={read} skeletons={3}>
        {() => null}
      </QueryState>
    </Screen>
  );
}

/** `id` is as a link gave it. */
export function SpotDetailScreen({ id }: { id: string }): ReactNode {
  const spotId = idField.safeParse(id).data;
  // The first frame shows what the device has. Reads and the location's watch start after it.
  const isPastFirstFrame = useIsPastFirstFrame();
  return (
    <InViewContext value={useIsInView() && isPastFirstFrame}>
      {spotId ? <SpotLoader key={spotId} id={spotId} /> : <SpotUnavailable />}
    </InViewContext>
  );
}
