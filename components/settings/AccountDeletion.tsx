import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { ownDataApi } from "@/core/api/ownData";
import { t } from "@/core/i18n";
import { useSubscription } from "@/hooks/premium/use-upgrade";
import { useApiWrite } from "@/hooks/use-api-write";
import { SUBSCRIPTION_PAGES } from "@/lib/billing/billing";
import { askToConfirm } from "@/lib/feedback/confirmation";
import { showToast } from "@/lib/feedback/toast";
import { openMap } from "@/lib/navigation";
import { endSession } from "@/lib/session/sessionStore";
import { Button } from "../ui/Button";
import { MenuGroup } from "../ui/MenuGroup";
import { MenuRow } from "../ui/MenuRow";
import { Notice } from "../ui/Notice";
import { ExportRows } from "./ExportRows";

const appleKeepsBilling = (): string =>
  t("Apple goes on billing until you cancel the subscription yourself.");

export function AccountDeletion(): ReactNode {
  const subscription = useSubscription();
  const billingStore =
    subscription && subscription.status !== "canceled" ? subscription.store : null;
  const deletion = useApiWrite(ownDataApi.deleteMe, {
    onSuccess: () => {
      endSession("account deleted");
      showToast(t("Your account has been deleted"));
      openMap();
    },
  });
  const askToDelete = async (): Promise<void> => {
    const isConfirmed = await askToConfirm({
      title: t("Delete your account?"),
      message:
        billingStore === "apple"
          ? `${t("This can't be undone.")} ${appleKeepsBilling()}`
          : t("This can't be undone."),
      confirmLabel: t("Delete for good"),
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
          title={t("Erased for good")}
          subtitle={t(
            "Your email and handle, private and group spots, harvests, collections, routes and their links, zones, reminders, inbox, proposed corrections, photos of visits, follows, likes, Snackberries, premium and anything still in your Outbox.",
          )}
        />
        <MenuRow
          icon="earth-outline"
          title={t("Kept without your name")}
          subtitle={t(
            "Your public spots with their photos and your comments, as “former forager”, and your ratings, visits and reports. A report or suspension keeps a one-way fingerprint of your email. Delete any spot or comment that should go first.",
          )}
        />
        <MenuRow
          icon="people-outline"
          title={t("Handed on")}
          subtitle={t("Each group you own passes to its longest-standing member.")}
        />
      </MenuGroup>
      {billingStore === "apple" && (
        <Notice
          icon="card-outline"
          text={appleKeepsBilling()}
          action={{ label: t("Cancel it"), onPress: () => openURL(SUBSCRIPTION_PAGES.apple) }}
        />
      )}
      {billingStore === "google" && (
        <Notice icon="card-outline" text={t("Your Google Play subscription will be cancelled.")} />
      )}
      <ExportRows title={t("Take your data with you")} />
      <Button
        label={t("Delete my account")}
        tone="danger"
        isBusy={deletion.isPending}
        onPress={askToDelete}
      />
    </>
  );
}
