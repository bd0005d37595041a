import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import FlashMessage, { type MessageComponentProps } from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useToastClearance } from "@/lib/feedback/toast";
import { columns, useIsWide } from "@/lib/theme/layout";
import { themedStyles } from "@/lib/theme/theme";
import { radii, shadows, space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";
import { Row } from "../ui/Row";

const ICONS: Record<string, IconName> = {
  success: "checkmark-circle",
  info: "information-circle",
  danger: "alert-circle",
};

/** A toast stands below the header, whose buttons are often wanted next. */
const HEADER_ROOM = 64;

function Toast({ message: { message, type = "info" } }: MessageComponentProps): ReactNode {
  const isWide = useIsWide();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clearance = useToastClearance();
  return (
    <Row
      role="status"
      gap={space.sm}
      style={[
        styles.toast,
        isWide && columns.dialog,
        type === "danger" && styles.danger,
        { marginTop: Math.max(insets.top + HEADER_ROOM, clearance.top + space.sm) },
      ]}
    >
      <Icon name={ICONS[type]} color="surface" />
      <AppText variant="control" color="surface" style={styles.text}>
        {message}
      </AppText>
    </Row>
  );
}

/** Lets taps through, so that a toast never blocks the controls under it. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.host}>
      {/* With animation, the library drops a toast that arrives while the last one fades. */}
      <FlashMessage position="top" animated={false} hideOnPress={false} MessageComponent={Toast} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  host: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  toast: {
    marginHorizontal: space.md,
    padding: 14,
    borderRadius: radii.floating,
    backgroundColor: colors.night,
    boxShadow: shadows.raised,
    // In a browser the library's own frame turns taps back on for what is in it.
    pointerEvents: "none",
  },
  danger: { backgroundColor: colors.error },
  text: { flex: 1 },
}));
