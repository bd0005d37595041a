import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Group } from "@/core/api/groups";
import { t } from "@/core/i18n";
import { goBack } from "@/lib/navigation";
import { useIsWide } from "@/lib/theme/layout";
import { shadows, space } from "@/lib/theme/tokens";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";
import { GroupMap } from "./GroupMap";
import { GroupSummary } from "./GroupSummary";

const MAP_HEIGHT = 280;
/** On a wide screen the map is beside the page. */
const BARE_HEIGHT = 104;
const OVERLAP = 36;
const BUTTONS_HEIGHT = 46;

/** The mini-map with its floating buttons, and the group's name on a card over its edge. */
export function GroupCover({ group, menu }: { group: Group; menu: ReactNode }): ReactNode {
  const isWide = useIsWide();
  const { top } = useSafeAreaInsets();
  return (
    <View>
      <View style={[styles.map, { height: top + (isWide ? BARE_HEIGHT : MAP_HEIGHT) }]}>
        {!isWide && (
          <GroupMap group={group} padding={{ top: top + BUTTONS_HEIGHT, bottom: OVERLAP }} />
        )}
        <Row spreads style={[styles.buttons, { marginTop: top }]}>
          <IconButton icon="arrow-back" label={t("Back")} look="floating" onPress={goBack} />
          {menu}
        </Row>
      </View>
      <Card style={styles.card}>
        <GroupSummary group={group} isHeading />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { marginTop: -space.xs, marginHorizontal: -space.md },
  buttons: { paddingVertical: space.sm, paddingHorizontal: space.md, pointerEvents: "box-none" },
  card: { marginTop: -OVERLAP, boxShadow: shadows.soft },
});
