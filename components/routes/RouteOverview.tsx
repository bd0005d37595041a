import { openBrowserAsync } from "expo-web-browser";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { t } from "@/core/i18n";
import { TRAVEL_MODES } from "@/core/travelModes";
import type { DraftPlanning } from "@/hooks/routes/use-draft-planning";
import type { DraftSaving } from "@/hooks/routes/use-draft-saving";
import { useIsOffline } from "@/hooks/use-is-offline";
import { editDraft, useDraft } from "@/lib/routes/draftStore";
import { space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Row } from "../ui/Row";
import { SegmentedControl } from "../ui/SegmentedControl";
import { Touchable } from "../ui/Touchable";
import { LeftOutNotice } from "./LeftOutNotice";
import { RouteOptions } from "./RouteOptions";
import { RouteTotals } from "./RouteTotals";
import { StopList } from "./StopList";
import { travelModeLooks } from "./travelModeLooks";

const MODE_SEGMENTS = TRAVEL_MODES.map((value) => ({ value, ...travelModeLooks()[value] }));

interface RouteOverviewProps {
  planning: DraftPlanning;
  saving: DraftSaving;
  resizeButton: ReactNode;
}

/** The planner's panel: mode, totals, options and stops. */
export function RouteOverview({ planning, saving, resizeButton }: RouteOverviewProps): ReactNode {
  const isOffline = useIsOffline();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const mode = useDraft((draft) => draft.mode);
  return (
    <Animated.ScrollView ref={scrollRef} style={styles.scroll}>
      <View style={styles.controls}>
        <LeftOutNotice />
        <SegmentedControl
          label={t("Mode")}
          segments={MODE_SEGMENTS}
          value={mode}
          disabled={isOffline}
          onChange={(chosen) => chosen === mode || editDraft({ mode: chosen })}
        />
        <RouteTotals planning={planning} />
        <Row gap={0} style={styles.options}>
          <RouteOptions />
          {resizeButton}
        </Row>
      </View>
      <StopList scrollRef={scrollRef} />
      {saving.canSave && (
        <Button
          label={saving.label}
          icon="bookmark-outline"
          tone="plain"
          isCompact
          isBusy={saving.isPending}
          onPress={saving.save}
        />
      )}
      <Touchable
        role="link"
        onPress={() => openBrowserAsync("https://www.openstreetmap.org/copyright")}
        style={styles.credit}
      >
        <AppText variant="caption" color="softInk">
          {t("Road data © OpenStreetMap contributors")}
        </AppText>
      </Touchable>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { marginTop: space.xs },
  controls: { paddingHorizontal: space.md, paddingTop: 4 },
  options: { alignItems: "flex-start", marginRight: -space.sm, marginBottom: 2 },
  credit: { alignSelf: "center", justifyContent: "center", paddingHorizontal: space.md },
});
