import type { ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/core/i18n";
import { spotTitle } from "@/core/snacks";
import { useRouteDraft } from "@/hooks/routes/use-route-draft";
import type { AddableSpot } from "@/lib/routes/draftActions";
import { themedStyles } from "@/lib/theme/theme";
import { radii } from "@/lib/theme/tokens";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

/** Ends a spot's row, and puts the spot into the route being planned or takes it out again. */
export function AddToRouteButton({ spot }: { spot: AddableSpot }): ReactNode {
  const styles = useStyles();
  const { isInRoute, add, remove } = useRouteDraft();
  const isAdded = isInRoute(spot.id);
  return (
    <Touchable
      aria-label={
        isAdded
          ? t("Remove {spot} from route", { spot: spotTitle(spot) })
          : t("Add {spot} to route", { spot: spotTitle(spot) })
      }
      onPress={() => (isAdded ? remove(spot.id) : add(spot))}
      style={styles.target}
    >
      <View style={[styles.tile, isAdded && styles.added]}>
        <Icon
          name={isAdded ? "checkmark" : "trail-sign-outline"}
          size={18}
          color={isAdded ? "surface" : "action"}
        />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { alignItems: "flex-end", justifyContent: "center" },
  tile: { padding: 9, borderRadius: radii.control, backgroundColor: colors.actionTint },
  added: { backgroundColor: colors.action },
}));
