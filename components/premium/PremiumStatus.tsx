import dayjs from "dayjs";
import type { ReactNode } from "react";
import { manageSubscription, useSubscription } from "@/hooks/premium/use-upgrade";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useUser } from "@/hooks/use-user";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";

export function PremiumStatus(): ReactNode {
  const user = useUser();
  const subscription = useSubscription();
  const isOffline = useIsOffline();
  const lastDay = dayjs(user?.premiumUntil).format("D MMMM YYYY");
  const isOwing = subscription?.status === "past_due";
  const term =
    subscription?.status === "active" ? `It renews on ${lastDay}.` : `It lasts until ${lastDay}.`;
  return (
    <>
      {user?.isPremium && (
        <Notice tone="ripe" icon="sparkles" isBold text={`You have Premium. ${term}`} />
      )}
      {isOwing && <Notice icon="card-outline" text="The store could not take your last payment." />}
      {subscription && (user?.isPremium || isOwing) && !isOffline && (
        <Button
          label="Manage subscription"
          tone="tinted"
          onPress={() => manageSubscription(subscription)}
        />
      )}
    </>
  );
}
