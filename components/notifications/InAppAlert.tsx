import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/core/i18n";
import { dismissInAppAlert, useInAppAlerts } from "@/lib/notifications/inAppAlerts";
import { useSidePanelWidth } from "@/lib/theme/layout";
import { shadows, space } from "@/lib/theme/tokens";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { MenuRow } from "../ui/MenuRow";

/** The browser's notification: one alert at a time, until it is opened or dismissed. */
export function InAppAlert(): ReactNode {
  const sideWidth = useSidePanelWidth();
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
    <Card
      role="alert"
      style={[
        styles.card,
        sideWidth > 0 ? { width: sideWidth } : { left: space.sm },
        { top: insets.top + space.sm },
      ]}
    >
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
    right: space.sm,
    flexDirection: "row",
    padding: space.sm,
    boxShadow: shadows.raised,
  },
  content: { flex: 1 },
});
