import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/core/i18n";
import type { PlannerScene } from "@/hooks/routes/use-planner-scene";
import { useStopCountText } from "@/hooks/routes/use-stop-count-text";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useKeptRoutes } from "@/lib/routes/keptRoutes";
import { showPicker, showWholeRoute } from "@/lib/routes/plannerView";
import { themedStyles } from "@/lib/theme/theme";
import { space } from "@/lib/theme/tokens";
import { FooterButton } from "./FooterButton";
import { RouteActions } from "./RouteActions";

/** The planner's main actions, which stay in reach whatever the panel does. */
export function PlannerFooter({ kind }: Pick<PlannerScene, "kind">): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const stopCount = useStopCountText();
  const hasSavedRoutes = useKeptRoutes(({ routes }) => Boolean(routes?.length));
  return (
    <View style={styles.footer}>
      {kind === "empty" && hasSavedRoutes && (
        <FooterButton
          label={t("Saved routes")}
          tone="tinted"
          onPress={() => navigation.navigate("SavedRoutes")}
        />
      )}
      {kind === "empty" && (
        <FooterButton
          label={t("Pick spots")}
          icon="add"
          tone="tinted"
          disabled={isOffline}
          onPress={showPicker}
        />
      )}
      {kind === "picker" && (
        <FooterButton label={t("Done · {stopCount}", { stopCount })} onPress={showWholeRoute} />
      )}
      {(kind === "route" || kind === "leg") && <RouteActions />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.sm,
    rowGap: space.xs,
    paddingHorizontal: space.md,
    paddingTop: 8,
    paddingBottom: 12,
    backgroundColor: colors.surface,
  },
}));
