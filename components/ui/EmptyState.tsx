import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/lib/theme/theme";
import { radii, space } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  secondAction?: { label: string; onPress: () => void };
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  secondAction,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.circle}>
        <Icon name={icon} size={28} color="action" />
      </View>
      <AppText variant="panelTitle" style={styles.text}>
        {title}
      </AppText>
      <AppText color="softInk" style={styles.text}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.button} />}
      {secondAction && <Button {...secondAction} tone="tinted" style={styles.button} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  state: {
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  circle: {
    width: 64,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.actionTint,
  },
  text: { maxWidth: "100%", textAlign: "center" },
  button: { minWidth: 180, maxWidth: "100%" },
}));
