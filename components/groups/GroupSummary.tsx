import type { ReactNode } from "react";
import { View } from "react-native";
import type { Group } from "@/core/api/groups";
import { countOf } from "@/core/text";
import { themedStyles } from "@/lib/theme/theme";
import { radii } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Pill } from "../ui/Pill";
import { Row } from "../ui/Row";

interface GroupSummaryProps {
  /** An invite tells only the name and the number of members. */
  group: Pick<Group, "name" | "memberCount"> & Partial<Group>;
  isHeading?: boolean;
  trailing?: ReactNode;
}

export function GroupSummary({ group, isHeading, trailing }: GroupSummaryProps): ReactNode {
  const styles = useStyles();
  const { name, memberCount, spotCount, role } = group;
  return (
    <Row gap={12}>
      <View style={styles.tile}>
        <Icon name="people" size={28} color="action" />
      </View>
      <View style={styles.words}>
        <AppText
          role={isHeading ? "heading" : undefined}
          variant={isHeading ? "cardTitle" : "label"}
        >
          {name}
        </AppText>
        <Row wraps>
          <AppText variant="secondary" color="softInk">
            {countOf(memberCount, "member")}
            {spotCount !== undefined && ` · ${countOf(spotCount, "spot")}`}
          </AppText>
          {role === "owner" && <Pill label="Owner" />}
        </Row>
      </View>
      {trailing}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.floating,
    backgroundColor: colors.actionTint,
  },
  words: { flex: 1, gap: 2 },
}));
