import { useNavigationState } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { themedStyles } from "@/lib/theme/theme";
import { space } from "@/lib/theme/tokens";
import { DEV_TOOLS } from "./devTools";

function DevBar(): ReactNode {
  const styles = useStyles();
  const tools = DEV_TOOLS[useNavigationState(({ routes, index }) => routes[index].name)];
  const insets = useSafeAreaInsets();
  if (!tools) return null;
  return (
    <Row wraps gap={0} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <AppText variant="pill" color="caution" style={styles.title}>
        {tools.title}
      </AppText>
      {Object.entries(tools.actions).map(([label, run]) => (
        <Button
          key={label}
          label={label}
          tone="plain"
          isCompact
          onPress={run}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

/** Puts a bar of development tools under the screens that have some. */
export function DevFrame({ children }: PropsWithChildren): ReactNode {
  return (
    <>
      {children}
      <DevBar />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { paddingLeft: space.md, backgroundColor: colors.cautionTint },
  title: { flexGrow: 1 },
  button: { paddingHorizontal: 8 },
}));
