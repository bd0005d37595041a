import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useUpgrade } from "@/hooks/premium/use-upgrade";
import type { Billing } from "@/lib/billing/billing";
import { openServerPage } from "@/lib/navigation";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { Row } from "../ui/Row";

export function PurchaseActions({ billing }: { billing: Billing }): ReactNode {
  const { offer, start, pendingAction, failure } = useUpgrade(billing);
  const problem = failure ?? offer.error?.message;
  return (
    <>
      {problem && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          text={problem}
          action={offer.isError ? { label: "Retry", onPress: offer.refetch } : undefined}
        />
      )}
      {!offer.isError && (
        <AppText color="softInk" style={styles.price}>
          {offer.data
            ? `${offer.data.price} a ${offer.data.period}. It renews until you cancel.`
            : "Finding the price…"}
        </AppText>
      )}
      <Button
        label="Subscribe"
        icon="sparkles"
        disabled={!offer.data}
        isBusy={pendingAction === "purchase"}
        onPress={() => start("purchase")}
      />
      <Button
        label="Restore a purchase"
        tone="tinted"
        isBusy={pendingAction === "restore"}
        onPress={() => start("restore")}
      />
      <Row wraps style={styles.links}>
        <Button label="Terms" tone="plain" isCompact onPress={() => openServerPage("/terms")} />
        <Button label="Privacy" tone="plain" isCompact onPress={() => openServerPage("/privacy")} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  price: { textAlign: "center" },
  links: { justifyContent: "center" },
});
