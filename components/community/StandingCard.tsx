import type { ReactNode } from "react";
import { View } from "react-native";
import type { Standing } from "@/core/api/leaderboards";
import { t } from "@/core/i18n";
import { useAccountId } from "@/hooks/use-user";
import { themedStyles } from "@/lib/theme/theme";
import { radii } from "@/lib/theme/tokens";
import { ForagerCard } from "../foragers/ForagerCard";
import { Snackberries } from "../foragers/Snackberries";
import { AppText } from "../ui/AppText";

const PODIUM_PLACES = 3;

export function StandingCard({
  standing: { place, forager, earned },
}: {
  standing: Standing;
}): ReactNode {
  const styles = useStyles();
  const isOwn = useAccountId() === forager.id;
  const isOnPodium = place <= PODIUM_PLACES;
  return (
    <ForagerCard
      forager={forager}
      detail={isOwn ? t("You") : undefined}
      isTinted={isOwn}
      leading={
        <View style={[styles.place, isOnPodium && styles.podium]}>
          <AppText variant="strong" color={isOnPodium ? "surface" : "softInk"}>
            {place}
          </AppText>
        </View>
      }
      trailing={<Snackberries amount={earned} />}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    minWidth: 24,
    minHeight: 24,
    marginRight: 2,
    alignItems: "center",
    justifyContent: "center",
  },
  podium: { borderRadius: radii.pill, backgroundColor: colors.night },
}));
