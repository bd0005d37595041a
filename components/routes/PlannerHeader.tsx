import type { ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/core/i18n";
import type { DraftSaving } from "@/hooks/routes/use-draft-saving";
import { useStopCountText } from "@/hooks/routes/use-stop-count-text";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useDraft } from "@/lib/routes/draftStore";
import { showPicker } from "@/lib/routes/plannerView";
import { themedStyles } from "@/lib/theme/theme";
import { radii, shadows, space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Row } from "../ui/Row";
import { RouteMenu } from "./RouteMenu";

export function PlannerHeader({ saving }: { saving: DraftSaving }): ReactNode {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const name = useDraft(({ saved }) => saved?.name ?? t("Route"));
  const stopCount = useStopCountText();
  return (
    <Row gap={space.sm} style={styles.header}>
      <Row wraps gap={8} style={[styles.floating, styles.title]}>
        <AppText
          role="heading"
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {name}
        </AppText>
        <AppText variant="secondary" color="softInk" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {stopCount}
        </AppText>
      </Row>
      <View style={[styles.floating, styles.addSeat]}>
        <Button
          label={t("Add stop")}
          icon="add"
          tone="plain"
          isCompact
          disabled={isOffline}
          onPress={showPicker}
          style={styles.add}
        />
      </View>
      <RouteMenu saving={saving} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { pointerEvents: "box-none" },
  floating: {
    minHeight: 46,
    borderRadius: radii.floating,
    backgroundColor: colors.surface,
    boxShadow: shadows.soft,
  },
  title: { flexShrink: 1, alignContent: "center", rowGap: 0, paddingHorizontal: 12 },
  name: { maxWidth: "100%" },
  addSeat: { maxWidth: "40%", marginLeft: "auto" },
  add: { flexGrow: 1, gap: 4, paddingHorizontal: 12 },
}));
