import { openURL } from "expo-linking";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { FORMER_FORAGER } from "@/core/api/foragers";
import { ownDataApi } from "@/core/api/ownData";
import { useSubscription } from "@/hooks/premium/use-upgrade";
import { useApiWrite } from "@/hooks/use-api-write";
import { SUBSCRIPTION_PAGES } from "@/lib/billing/billing";
import { askToConfirm } from "@/lib/feedback/confirmation";
import { showToast } from "@/lib/feedback/toast";
import { endSession } from "@/lib/session/sessionStore";
import { Button } from "../ui/Button";
import { MenuGroup } from "../ui/MenuGroup";
import { MenuRow } from "../ui/MenuRow";
import { Notice } from "../ui/Notice";
import { ExportRows } from "./ExportRows";

const APPLE_KEEPS_BILLING = "Apple goes on billing until you cancel the subscription yourself.";

export function AccountDeletion(): ReactNode {
  const subscription = useSubscription();
  const billingStore =
    subscription && subscription.status !== "canceled" ? subscription.store : null;
  const deletion = useApiWrite(ownDataApi.deleteMe, {
    onSuccess: () => {
      endSession("account deleted");
      showToast("Your account has been deleted");
      router.dismissTo("/");
    },
  });
  const askToDelete = async (): Promise<void> => {
    const isConfirmed = await askToConfirm({
      title: "Delete your account?",
      message:
        billingStore === "apple"
          ? `This cannot be undone. ${APPLE_KEEPS_BILLING}`
          : "This cannot be undone.",
      confirmLabel: "Delete for good",
      isDestructive: true,
    });
    if (isConfirmed) deletion.send({});
  };

  return (
    <>
      <MenuGroup>
        <MenuRow
          icon="trash-outline"
          isDestructive
          title="Erased for good"
          subtitle="Your email and handle, private and group spots, harvests, collections, routes, zones, reminders, follows, likes, Snackberries and anything still in your Outbox."
        />
        <MenuRow
          icon="earth-outline"
          title="Kept without your name"
          subtitle={`Your public spots and comments, as “${FORMER_FORAGER}”, and your ratings. Delete any spot or comment that should go first.`}
        />
        <MenuRow
          icon="people-outline"
          title="Handed on"
          subtitle="Each group you own passes to its longest-standing member."
        />
      </MenuGroup>
      {billingStore === "apple" && (
        <Notice
          icon="card-outline"
          text={APPLE_KEEPS_BILLING}
          action={{ label: "Cancel it", onPress: () => openURL(SUBSCRIPTION_PAGES.apple) }}
        />
      )}
      {billingStore === "google" && (
        <Notice icon="card-outline" text="Your Google Play subscription will be cancelled." />
      )}
      <ExportRows title="Take your data with you" />
      <Button
        label="Delete my account"
        tone="danger"
        isBusy={deletion.isPending}
        onPress={askToDelete}
      />
    </>
  );
}
