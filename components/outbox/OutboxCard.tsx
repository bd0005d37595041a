import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/core/i18n";
import { useConnection } from "@/lib/api/connection";
import { discardEdit } from "@/lib/edits/editDeletion";
import { kindOf, type QueuedEdit } from "@/lib/edits/editKinds";
import { holdEdit, retryEdit } from "@/lib/edits/editSending";
import { askToConfirm } from "@/lib/feedback/confirmation";
import { showFailure } from "@/lib/feedback/failures";
import { showToast } from "@/lib/feedback/toast";
import { formatAge } from "@/lib/format/dates";
import { space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";
import { ItemPicture } from "./ItemPicture";
import { ItemReason, ItemStatus } from "./ItemStatus";

async function confirmDiscard(item: QueuedEdit): Promise<void> {
  const release = holdEdit(item.body.id);
  const isConfirmed = await askToConfirm({
    title: kindOf(item).words.askToDiscard(),
    message:
      item.kind === "spot"
        ? t("It has not synced, so it will be gone for good, with its photos.")
        : t("It has not synced, so it will be gone for good."),
    confirmLabel: t("Discard"),
    cancelLabel: t("Keep it"),
    isDestructive: true,
  });
  if (isConfirmed) await discardEdit(item).catch(showFailure);
  release();
}

export function OutboxCard({ item }: { item: QueuedEdit }): ReactNode {
  const navigation = useNavigation();
  const [isRetrying, setIsRetrying] = useState(false);
  const { kind, body } = item;
  const { title, detail } = kindOf(item).describe(item);
  const edit = (): void =>
    navigation.navigate(kind === "spot" ? "EditSpot" : "EditHarvest", { id: body.id });
  const retry = async (): Promise<void> => {
    setIsRetrying(true);
    await retryEdit(body.id);
    setIsRetrying(false);
    if (useConnection.getState().isOffline)
      showToast(t("Still offline. It will sync by itself."), "info");
  };
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row gap={12}>
        <ItemPicture item={item} />
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" color="softInk" numberOfLines={1}>
            {detail}
          </AppText>
          <Row wraps>
            <ItemStatus isRefused={item.refusal !== null} />
            <AppText variant="caption" color="softInk">
              {formatAge(item.queuedAt)}
            </AppText>
          </Row>
        </View>
      </Row>
      <ItemReason item={item} />
      <Row wraps>
        <Button
          label={t("Retry")}
          icon="refresh"
          tone="tinted"
          isCompact
          isBusy={isRetrying}
          onPress={retry}
          style={styles.action}
        />
        {(kind === "spot" || kind === "harvest") && (
          <Button
            label={t("Edit")}
            icon="create-outline"
            tone="tinted"
            isCompact
            onPress={edit}
            style={styles.action}
          />
        )}
        <IconButton
          icon="trash-outline"
          label={kindOf(item).words.discard()}
          color="error"
          onPress={() => confirmDiscard(item)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
  text: { flex: 1, gap: 2 },
  action: { flexGrow: 1 },
});
