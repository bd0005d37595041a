import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { t } from "@/core/i18n";
import { useUpgrade } from "@/hooks/premium/use-upgrade";
import type { Billing } from "@/lib/billing/billing";
import { openServerPage } from "@/lib/serverPages";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { Row } from "../ui/Row";

export function PurchaseActions({ billing }: { billing: Billing }): ReactNode {
  const { offer, start, isUnconfirmed, pendingAction, failure } = useUpgrade(billing);
  const problem = failure ?? offer.error?.message;
  if (isUnconfirmed) {
    return (
      <>
        <Notice
          tone="action"
          icon="time-outline"
          text={t("Your purchase is safe. Premium starts as soon as the store confirms it to us.")}
        />
        {failure && <Notice tone="error" icon="alert-circle-outline" text={failure} />}
        <Button
          label={t("Check again")}
          isBusy={pendingAction !== undefined}
          onPress={() => start("purchase")}
        />
      </>
    );
  }
  return (
    <>
      {problem && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          text={problem}
          action={offer.isError ? { label: t("Retry"), onPress: offer.refetch } : undefined}
        />
      )}
      {!offer.isError && (
        <AppText color="softInk" style={styles.price}>
          {offer.data
            ? t(
                "{price} {period, select, year {a year} other {a month}}. It renews until you cancel.",
                {
                  price: offer.data.price,
                  period: offer.data.period,
                },
              )
            : t("Finding the price…")}
        </AppText>
      )}
      <Button
        label={t("Subscribe")}
        icon="sparkles"
        disabled={!offer.data}
        isBusy={pendingAction === "purchase"}
        onPress={() => start("purchase")}
      />
      <Button
        label={t("Restore a purchase")}
        tone="tinted"
        isBusy={pendingAction === "restore"}
        onPress={() => start("restore")}
      />
      <Row wraps style={styles.links}>
        <Button
          label={t("Terms")}
          tone="plain"
          isCompact
          onPress={() => openServerPage("/terms")}
        />
        <Button
          label={t("Privacy")}
          tone="plain"
          isCompact
          onPress={() => openServerPage("/privacy")}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  price: { textAlign: "center" },
  links: { justifyContent: "center" },
});
