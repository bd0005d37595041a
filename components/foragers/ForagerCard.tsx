import type { ReactNode } from "react";
import type { Forager } from "@/core/api/foragers";
import { rankLabel } from "@/core/snackberries";
import { themedStyles } from "@/lib/theme/theme";
import { space } from "@/lib/theme/tokens";
import { Card } from "../ui/Card";
import { ForagerName } from "./ForagerName";

interface ForagerCardProps {
  forager: Forager;
  /** In place of the rank. */
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isTinted?: boolean;
}

/** The row that every list of foragers uses. */
export function ForagerCard({
  forager,
  detail,
  leading,
  trailing,
  isTinted,
}: ForagerCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={[styles.card, isTinted && styles.tinted]}>
      {leading}
      <ForagerName
        forager={forager}
        detail={detail ?? rankLabel(forager.rank)}
        avatarSize={38}
        style={styles.name}
      />
      {trailing}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: space.sm,
    paddingHorizontal: 12,
  },
  tinted: { borderColor: colors.action, backgroundColor: colors.actionTint },
  name: { flex: 1 },
}));
