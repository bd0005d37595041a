import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { remindersApi, type Reminder } from "@/core/api/reminders";
import { t } from "@/core/i18n";
import { monthName } from "@/core/seasons";
import { spotTitle } from "@/core/snacks";
import { briefDescriptionOf } from "@/core/spotDescription";
import { useApiWrite } from "@/hooks/use-api-write";
import { useIsOffline } from "@/hooks/use-is-offline";
import { showToast } from "@/lib/feedback/toast";
import { space } from "@/lib/theme/tokens";
import { GlyphTile } from "../spots/GlyphTile";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { Toggle } from "../ui/Toggle";
import { Touchable } from "../ui/Touchable";

export function ReminderCard({ reminder }: { reminder: Reminder }): ReactNode {
  const navigation = useNavigation();
  const { spot, month, enabled } = reminder;
  const isOffline = useIsOffline();
  const update = useApiWrite(remindersApi.updateReminder);
  const deletion = useApiWrite(remindersApi.deleteReminder, {
    onSuccess: () => showToast(t("Reminder deleted")),
  });
  const title = spotTitle(spot ?? reminder);
  const name = t("{title} reminder for {month}", { title, month: monthName(month) });

  const summary = (
    <>
      <GlyphTile {...(spot ?? reminder)} size={48} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" color="softInk">
          {t("Every 1 {month}", { month: monthName(month) })}
        </AppText>
        {spot && (
          <AppText variant="caption" color="softInk" numberOfLines={1}>
            {briefDescriptionOf(spot)}
          </AppText>
        )}
      </View>
    </>
  );
  return (
    <Card style={styles.card}>
      {spot ? (
        <Touchable
          onPress={() => navigation.navigate("Spot", { id: spot.id })}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      <Toggle
        label={name}
        isOn={update.pendingInput?.body.enabled ?? enabled}
        disabled={isOffline}
        onChange={(isOn) => update.send({ params: reminder, body: { enabled: isOn } })}
      />
      <IconButton
        icon="trash-outline"
        label={t("Delete {name}", { name })}
        color="softInk"
        disabled={isOffline || deletion.isPending}
        onPress={() => deletion.send({ params: reminder })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 0, padding: space.sm, paddingRight: 2 },
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, marginRight: space.xs },
  text: { flex: 1 },
});
