import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/core/i18n";
import { plantOfSpot } from "@/core/plants/spotPlant";
import { safetyAdvice } from "@/core/snacks";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { space } from "@/lib/theme/tokens";
import { OpenCorrections } from "../corrections/OpenCorrections";
import { SuggestCorrection } from "../corrections/SuggestCorrection";
import { PlantCard } from "../plants/PlantCard";
import { PoisonNotice } from "../plants/PoisonNotice";
import { Notice } from "../ui/Notice";
import { OfflineBanner } from "../ui/OfflineBanner";
import { GoneQuestion } from "../visits/GoneQuestion";
import { VisitsCard } from "../visits/VisitsCard";
import { SeasonCard } from "./SeasonCard";
import { SpotActions } from "./SpotActions";
import { SpotCard } from "./SpotCard";
import { COVER_OVERLAP, SpotCover } from "./SpotCover";

/** All of Spot Detail above the comments. Until `isWhole`, it ends with the top of the spot's card. */
export function SpotOverview({ spot, isWhole }: { spot: ShownSpot; isWhole: boolean }): ReactNode {
  return (
    <View>
      <SpotCover spot={spot} />
      <View style={styles.cards}>
        <SpotCard spot={spot} isWhole={isWhole} />
        {isWhole && <BelowCard spot={spot} />}
      </View>
    </View>
  );
}

function BelowCard({ spot }: { spot: ShownSpot }): ReactNode {
  const isMushroom = spot.snackType === "mushroom";
  const plant = plantOfSpot(spot);
  return (
    <>
      <PoisonNotice spot={spot} tellsOrigin={!plant} />
      <OfflineBanner />
      {spot.status === "hidden" && (
        <Notice
          tone="error"
          icon="eye-off-outline"
          text={t(
            "This spot was reported, and is hidden from others until an admin has looked at it.",
          )}
        />
      )}
      <GoneQuestion spot={spot} />
      <OpenCorrections spot={spot} />
      <SpotActions spot={spot} />
      <Notice
        icon={isMushroom ? "warning" : "leaf-outline"}
        text={safetyAdvice(spot.snackType)}
        isBold={isMushroom}
      />
      <VisitsCard spot={spot} />
      {plant && <PlantCard plant={plant} />}
      <SeasonCard spot={spot} />
      <SuggestCorrection spot={spot} />
    </>
  );
}

const styles = StyleSheet.create({
  cards: {
    gap: space.sm,
    marginTop: -COVER_OVERLAP,
    marginHorizontal: space.md,
    marginBottom: space.sm,
  },
});
