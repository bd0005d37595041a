import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { correctionsApi, type Correction } from "@/core/api/corrections";
import { t } from "@/core/i18n";
import { useApiWrite } from "@/hooks/use-api-write";
import { showToast } from "@/lib/feedback/toast";
import { formatAge } from "@/lib/format/dates";
import { ForagerName } from "../foragers/ForagerName";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Field } from "../ui/Field";
import { Row } from "../ui/Row";
import { OldAndNew } from "./OldAndNew";
import { ProposedMove } from "./ProposedMove";

const CHOICES = {
  acceptCorrection: { tone: "filled", label: () => t("Accept"), done: () => t("Spot corrected.") },
  declineCorrection: {
    tone: "tinted",
    label: () => t("Decline"),
    done: () => t("Correction declined."),
  },
  deleteCorrection: {
    tone: "tinted",
    label: () => t("Withdraw"),
    done: () => t("Correction withdrawn."),
  },
} as const;

function Choice({ name, id }: { name: keyof typeof CHOICES; id: string }): ReactNode {
  const { tone, label, done } = CHOICES[name];
  const write = useApiWrite(correctionsApi[name], { onSuccess: () => showToast(done()) });
  return (
    <Button
      label={label()}
      tone={tone}
      isCompact
      isBusy={write.isPending}
      onPress={() => write.send({ params: { id } })}
      style={styles.button}
    />
  );
}

/** An open correction, old beside new. `children` name its spot where the screen does not. */
export function CorrectionCard({
  correction,
  children,
}: PropsWithChildren<{ correction: Correction }>): ReactNode {
  const { id, canDecide, proposer, reason, createdAt } = correction;
  return (
    <Card>
      <Field
        label={canDecide ? t("Proposed correction") : t("Your correction is waiting")}
        summary={formatAge(createdAt)}
      />
      {children}
      <OldAndNew correction={correction} />
      <ProposedMove correction={correction} />
      <AppText>{t("“{words}”", { words: reason })}</AppText>
      {canDecide ? (
        <>
          <ForagerName forager={proposer} avatarSize={26} style={styles.proposer} />
          <Row gap={8} wraps>
            <Choice name="declineCorrection" id={id} />
            <Choice name="acceptCorrection" id={id} />
          </Row>
        </>
      ) : (
        <Choice name="deleteCorrection" id={id} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: "40%" },
  proposer: { marginVertical: -8 },
});
