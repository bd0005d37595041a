import { availableSpots } from "@/core/api/routes";
import { t } from "@/core/i18n";
import { tierAllowance } from "@/core/tierLimits";
import { useDraft } from "@/lib/routes/draftStore";
import { useUser } from "../use-user";

/** "4 of 5 stops", or just the count for a route kept from a premium time. */
export function useStopCountText(): string {
  const count = useDraft(({ stops }) => availableSpots(stops).length);
  const allowance = tierAllowance("routeStops", useUser()?.isPremium ?? false);
  return count > allowance
    ? t("{count} stops", { count })
    : t("{count} of {allowance} stops", { count, allowance });
}
