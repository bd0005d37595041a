import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { visitsApi } from "@/core/api/visits";
import { t } from "@/core/i18n";
import { confirmSpotDeletion } from "@/hooks/spotDetail/use-deletion";
import { useApiWrite } from "@/hooks/use-api-write";
import { showToast } from "@/lib/feedback/toast";
import { forgetSpot } from "@/lib/spots/spotForgetting";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { Button } from "../ui/Button";
import { Row } from "../ui/Row";

/** The two answers to a visit that says gone. */
export function GoneAnswers({
  spot,
  onDeleted,
}: {
  spot: ShownSpot;
  onDeleted?: () => void;
}): ReactNode {
  const answer = useApiWrite(visitsApi.answerGone, {
    onSuccess(_nothing, { body }) {
      if (!body.isGone) return showToast(t("It shows as standing again."));
      onDeleted?.();
      forgetSpot(spot.id);
      showToast(t("Spot deleted."));
    },
  });
  const send = (isGone: boolean): void =>
    answer.send({ params: { id: spot.id }, body: { isGone } });
  const sending = answer.pendingInput?.body.isGone;
  return (
    <Row gap={8} wraps>
      <Button
        label={t("Still there")}
        tone="tinted"
        isCompact
        isBusy={sending === false}
        onPress={() => send(false)}
        style={styles.button}
      />
      <Button
        label={t("Yes, delete it")}
        tone="danger"
        isCompact
        isBusy={sending === true}
        onPress={async () => (await confirmSpotDeletion(spot)) && send(true)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: "40%" } });
