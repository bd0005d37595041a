import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { reviewApi, type ReviewCase } from "@/core/api/review";
import type { Spot } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { useDeleteComment, useDeleteSpot, useDeleteVisit } from "@/hooks/spotDetail/use-deletion";
import { useApiWrite } from "@/hooks/use-api-write";
import { showToast } from "@/lib/feedback/toast";
import { Button } from "../ui/Button";
import { Row } from "../ui/Row";

function DeleteSpot({ spot }: { spot: Spot }): ReactNode {
  const deleteSpot = useDeleteSpot(spot);
  return (
    <Button
      label={t("Delete spot")}
      tone="danger"
      isCompact
      onPress={deleteSpot}
      style={styles.button}
    />
  );
}

function DeleteComment({ id }: { id: string }): ReactNode {
  const deleteComment = useDeleteComment(id, { asAdmin: true });
  return (
    <Button
      label={t("Delete comment")}
      tone="danger"
      isCompact
      onPress={deleteComment}
      style={styles.button}
    />
  );
}

function DeleteVisit({ id }: { id: string }): ReactNode {
  return (
    <Button
      label={t("Delete visit")}
      tone="danger"
      isCompact
      onPress={useDeleteVisit(id)}
      style={styles.button}
    />
  );
}

export function CaseDecisions({
  reported: { kind, id, spot },
}: {
  reported: ReviewCase;
}): ReactNode {
  const isHidden = spot?.status === "hidden";
  const dismiss = useApiWrite(reviewApi.dismissCase, {
    onSuccess: () => showToast(isHidden ? t("Spot restored.") : t("Reports dismissed.")),
  });
  return (
    <Row gap={8} wraps>
      <Button
        label={isHidden ? t("Restore") : t("Dismiss", {}, "turn down reports")}
        tone="tinted"
        isCompact
        isBusy={dismiss.isPending}
        onPress={() => dismiss.send({ params: { kind, id } })}
        style={styles.button}
      />
      {spot && <DeleteSpot spot={spot} />}
      {kind === "comment" && <DeleteComment id={id} />}
      {kind === "visit" && <DeleteVisit id={id} />}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: "40%" } });
