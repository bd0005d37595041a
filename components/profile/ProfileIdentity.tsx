import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Forager } from "@/core/api/foragers";
import { rankLabel } from "@/core/snackberries";
import { space } from "@/lib/theme/tokens";
import { Avatar } from "../foragers/Avatar";
import { WornBadges } from "../foragers/WornBadges";
import { WornTitle } from "../foragers/WornTitle";
import { AppText } from "../ui/AppText";
import { Pill } from "../ui/Pill";
import { Row } from "../ui/Row";

export function ProfileIdentity({ forager }: { forager: Forager }): ReactNode {
  return (
    <View style={styles.identity}>
      <View style={styles.avatar}>
        <Avatar forager={forager} size={80} />
      </View>
      <AppText variant="cardTitle" style={styles.handle}>
        @{forager.handle}
      </AppText>
      <Row gap={space.sm} wraps style={styles.worn}>
        <Pill label={rankLabel(forager.rank)} tone="ripe" icon="leaf" />
        <WornTitle titleId={forager.titleId} isLarge />
      </Row>
      <WornBadges badgeIds={forager.badgeIds} size={34} />
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: 8 },
  avatar: { padding: space.sm },
  handle: { maxWidth: "100%", textAlign: "center" },
  worn: { justifyContent: "center" },
});
