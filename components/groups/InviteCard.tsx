import type { ReactNode } from "react";
import type { Group } from "@/core/api/groups";
import { t } from "@/core/i18n";
import { formatInviteCode } from "@/core/inviteCodes";
import { copyText, shareText } from "@/lib/sharing/shareText";
import { themedStyles } from "@/lib/theme/theme";
import { radii, space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Field } from "../ui/Field";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";

/** Shown only to the owner, who alone is told the code. */
export function InviteCard({
  group: { name, inviteCode, inviteLink },
}: {
  group: Group;
}): ReactNode {
  const styles = useStyles();
  if (!inviteCode) return null;
  return (
    <Card>
      <Field label={t("Invite code")} summary={t("Only you see it")}>
        <Row style={styles.well}>
          <AppText variant="cardTitle" color="night" selectable style={styles.code}>
            {formatInviteCode(inviteCode)}
          </AppText>
          <IconButton
            icon="copy-outline"
            label={t("Copy the code")}
            color="action"
            onPress={() => copyText(inviteCode)}
          />
        </Row>
      </Field>
      <Button
        label={t("Share invite link")}
        icon="share-outline"
        isCompact
        onPress={() =>
          shareText(t("Join “{name}” on Plumward: {inviteLink}", { name, inviteLink }))
        }
      />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  well: {
    padding: 4,
    paddingLeft: space.md,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  code: { flex: 1, letterSpacing: 3 },
}));
