import { openBrowserAsync } from "expo-web-browser";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { t } from "@/core/i18n";
import type { DraftPlanning } from "@/hooks/routes/use-draft-planning";
import type { DraftSaving } from "@/hooks/routes/use-draft-saving";
import { space } from "@/lib/theme/tokens";
import { SuggestionCard } from "../suggestions/SuggestionCard";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Row } from "../ui/Row";
import { Touchable } from "../ui/Touchable";
import { LeftOutNotice } from "./LeftOutNotice";
import { ModeControl } from "./ModeControl";
import { RouteOptions } from "./RouteOptions";
import { RouteTotals } from "./RouteTotals";
import { StopList } from "./StopList";

interface RouteOverviewProps {
  planning: DraftPlanning;
  saving: DraftSaving;
  resizeButton: ReactNode;
}

/** The planner's panel: mode, totals, options and stops. */
export function RouteOverview({ planning, saving, resizeButton }: RouteOverviewProps): ReactNode {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView ref={scrollRef} style={styles.scroll}>
      <View style={styles.controls}>
        <LeftOutNotice />
        <SuggestionCard />
        <ModeControl />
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
