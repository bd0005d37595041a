import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/core/i18n";
import { dismissInAppAlert, useInAppAlerts } from "@/lib/notifications/inAppAlerts";
import { shadows, space } from "@/lib/theme/tokens";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { MenuRow } from "../ui/MenuRow";

/** The browser's notification: one alert at a time, until it is opened or dismissed. */
export function InAppAlert(): ReactNode {
  const insets = useSafeAreaInsets();
  const {
    alerts: [alert],
    onTap,
  } = useInAppAlerts();
  if (!alert) return null;

  const open = (): void => {
    dismissInAppAlert(alert.id);
    onTap?.(alert.path);
  };
  return (
    <Card role="alert" style={[styles.card, { top: insets.top + space.sm }]}>
      <View style={styles.content}>
        <MenuRow
          icon="notifications"
          title={alert.title}
          subtitle={alert.body}
          trailing={null}
          onPress={open}
        />
      </View>
      <IconButton
        icon="close"
        label={t("Dismiss alert")}
        color="softInk"
        onPress={() => dismissInAppAlert(alert.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    position: "absolute",
    left: space.sm,
    right: space.sm,
    flexDirection: "row",
    padding: space.sm,
    boxShadow: shadows.raised,
  },
  content: { flex: 1 },
});
