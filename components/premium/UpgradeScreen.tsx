import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { t } from "@/core/i18n";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useServerInfo } from "@/hooks/use-server-info";
import { useUser } from "@/hooks/use-user";
import { space } from "@/lib/theme/tokens";
import { wiring } from "@/lib/wiring";
import { AppText } from "../ui/AppText";
import { Band } from "../ui/Band";
import { BandPage, BandTitle } from "../ui/BandPage";
import { OfflineBanner } from "../ui/OfflineBanner";
import { AskForPremium } from "./AskForPremium";
import { LimitsTable } from "./LimitsTable";
import { PremiumStatus } from "./PremiumStatus";
import { PurchaseActions } from "./PurchaseActions";

export function UpgradeScreen(): ReactNode {
  const isPremium = useUser()?.isPremium;
  const isForSale = useServerInfo()?.isEveryonePremium === false;
  const isOffline = useIsOffline();
  const heading = (
    <>
      <BandTitle title={t("Premium")} />
      <AppText color="onBand">
        {t("The map is free for everyone. Premium lifts the limits.")}
      </AppText>
    </>
  );
  const purchase = wiring.billing ? (
    <PurchaseActions billing={wiring.billing} />
  ) : (
    <AskForPremium />
  );
  return (
    <BandPage>
      <ScrollView>
        <Band heading={heading}>
          <LimitsTable />
        </Band>
        <View style={styles.actions}>
          <OfflineBanner />
          <PremiumStatus />
          {isForSale && !isPremium && !isOffline && purchase}
        </View>
      </ScrollView>
    </BandPage>
  );
}

const styles = StyleSheet.create({ actions: { gap: space.sm, padding: space.md } });
