import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../ui/AppText";

export function BotanicalName({ name }: { name: string }): ReactNode {
  return (
    <AppText variant="secondary" color="softInk" style={styles.latin}>
      {name}
    </AppText>
  );
}

const styles = StyleSheet.create({ latin: { fontStyle: "italic" } });
