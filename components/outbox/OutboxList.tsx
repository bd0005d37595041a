import type { ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { t } from "@/core/i18n";
import { useQueuedEdits } from "@/lib/edits/queuedEdits";
import { openMap } from "@/lib/navigation";
import { space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { EmptyState } from "../ui/EmptyState";
import { LoadingState } from "../ui/LoadingState";
import { Notice } from "../ui/Notice";
import { OutboxCard } from "./OutboxCard";

/** Refused items come first, since only they need the user. */
export function OutboxList(): ReactNode {
  const { isLoaded, items, unreadableCount } = useQueuedEdits();
  if (!isLoaded) return <LoadingState />;
  if (items.length + unreadableCount === 0) {
    return (
      <EmptyState
        icon="cloud-done-outline"
        title={t("Everything is synced")}
        message={t("Spots, photos, ratings and harvests that you save without a signal wait here.")}
        action={{ label: t("Open the map"), onPress: openMap }}
      />
    );
  }
  const header = (
    <View style={styles.header}>
      <AppText color="softInk">
        {t("These are safe on this device. Snackberries arrive as each one syncs.")}
      </AppText>
      {unreadableCount > 0 && (
        <Notice
          icon="archive-outline"
          text={t(
            "Keeping {count, plural, one {# item} other {# items}} that this version of Plumward can't read. Updating the app may help.",
            { count: unreadableCount },
          )}
        />
      )}
    </View>
  );
  return (
    <FlatList
      data={[...items.filter(({ refusal }) => refusal), ...items.filter(({ refusal }) => !refusal)]}
      renderItem={({ item }) => <OutboxCard item={item} />}
      keyExtractor={({ body }) => body.id}
      ListHeaderComponent={header}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm },
  content: { gap: space.sm, padding: space.md, paddingTop: space.xs },
});
