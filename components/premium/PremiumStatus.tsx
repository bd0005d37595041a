import type { ReactNode } from "react";
import { formatDate } from "@/core/dates";
import { t } from "@/core/i18n";
import { manageSubscription, useSubscription } from "@/hooks/premium/use-upgrade";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useServerInfo } from "@/hooks/use-server-info";
import { useUser } from "@/hooks/use-user";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";

export function PremiumStatus(): ReactNode {
  const user = useUser();
  const subscription = useSubscription();
  const isForAll = useServerInfo()?.isEveryonePremium ?? user?.isEveryonePremium;
  const isOffline = useIsOffline();
  const lastDay = formatDate(new Date(user?.premiumUntil ?? 0), "long");
  const isOwing = subscription?.status === "past_due";
  const ownTerm =
    subscription?.status === "active"
      ? t("You have Premium. It renews on {lastDay}.", { lastDay })
      : t("You have Premium. It lasts until {lastDay}.", { lastDay });
  const term = isForAll
    ? t("Everyone on this server has Premium. You need no subscription.")
    : ownTerm;
  return (
    <>
      {(isForAll || user?.isPremium) && <Notice tone="ripe" icon="sparkles" isBold text={term} />}
      {isOwing && (
        <Notice icon="card-outline" text={t("The store could not take your last payment.")} />
      )}
      {subscription && (user?.isPremium || isOwing) && !isOffline && (
        <Button
          label={t("Manage subscription")}
          tone="tinted"
          onPress={() => manageSubscription(subscription)}
        />
      )}
    </>
  );
}
