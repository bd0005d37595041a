import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { formatDuration } from "@/core/format/duration";
import { t } from "@/core/i18n";
import { useLoopChoice } from "@/hooks/suggestions/use-loop-choice";
import { useIsOffline } from "@/hooks/use-is-offline";
import type { MapView } from "@/lib/map/camera";
import { space } from "@/lib/theme/tokens";
import { ModeControl } from "../routes/ModeControl";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { Row } from "../ui/Row";
import { OFFERED_MINUTES } from "./loopMinutes";
import { NoLoopSheet } from "./NoLoopSheet";

/** The empty planner's panel: a mode and a time give a round trip. */
export function LoopChooser({ view }: { view: MapView | null }): ReactNode {
  const isOffline = useIsOffline();
  const choice = useLoopChoice(view);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View>
        <AppText role="heading" variant="panelTitle">
          {t("Suggest a loop")}
        </AppText>
        <AppText variant="secondary" color="softInk">
          {isOffline
            ? t("You're offline. Planning a route needs a connection.")
            : t("Past what is ripe and back. How long have you got?")}
        </AppText>
      </View>
      <ModeControl />
      <View>
        <Row wraps style={styles.times}>
          {OFFERED_MINUTES.map((minutes) => (
            <Button
              key={minutes}
              label={formatDuration(60 * minutes)}
              aria-label={t("Suggest a loop of {duration}", {
                duration: formatDuration(60 * minutes),
              })}
              disabled={isOffline}
              isBusy={choice.pendingMinutes === minutes}
              onPress={() => choice.suggest(minutes)}
              style={styles.time}
            />
          ))}
        </Row>
        <Row wraps>
          <Chip
            label={t("Mushrooms too")}
            isChosen={choice.kinds === "withMushrooms"}
            disabled={isOffline}
            onPress={() => choice.toggleKinds("withMushrooms")}
          />
          {choice.filterNames !== "" && (
            <Chip
              label={t("Only: {plants}", { plants: choice.filterNames })}
              isChosen={choice.kinds === "filtered"}
              disabled={isOffline}
              onPress={() => choice.toggleKinds("filtered")}
            />
          )}
        </Row>
      </View>
      {choice.miss && (
        <NoLoopSheet {...choice.miss} onTry={choice.suggest} onClose={choice.dismissMiss} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.sm },
  times: { rowGap: space.xs, marginBottom: 4 },
  time: { flexGrow: 1, minWidth: "22%", gap: 4, paddingHorizontal: space.xs },
});
