import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { ShopBalance } from "@/components/shop/ShopBalance";
import { ShopShelves } from "@/components/shop/ShopShelves";
import { Band } from "@/components/ui/Band";
import { BandPage, BandTitle } from "@/components/ui/BandPage";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { t } from "@/core/i18n";
import { useUser } from "@/hooks/use-user";

export default function ShopScreen(): ReactNode {
  const user = useUser();
  return (
    <BandPage>
      <ScrollView>
        <Band heading={<BandTitle title={t("Shop")} />}>
          <OfflineBanner />
          <ForagersOnly
            icon="storefront-outline"
            title={t("Frames, badges and titles")}
            message={t("Earn Snackberries by foraging, and spend them on your profile.")}
          >
            {user && <ShopBalance user={user} />}
          </ForagersOnly>
        </Band>
        {user && <ShopShelves user={user} />}
      </ScrollView>
    </BandPage>
  );
}
