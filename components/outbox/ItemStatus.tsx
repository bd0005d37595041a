import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { EDIT_RULES, type QueuedEdit } from "@/lib/edits/editKinds";
import { useQueuedEdits } from "@/lib/edits/queuedEdits";
import { Notice } from "../ui/Notice";
import { Pill } from "../ui/Pill";

export function ItemStatus({ isRefused }: { isRefused: boolean }): ReactNode {
  return isRefused ? (
    <Pill label={t("Refused")} tone="error" icon="alert-circle-outline" />
  ) : (
    <Pill label={t("Waiting to sync")} tone="caution" icon="time-outline" />
  );
}

/** Why an item is still here, when it is more than the lack of a signal. */
export function ItemReason({ item }: { item: QueuedEdit }): ReactNode {
  const navigation = useNavigation();
  const setback = useQueuedEdits(({ items, setbacks }) =>
    items.some(({ body, refusal }) => refusal && body.id === EDIT_RULES.needs(item))
      ? t("It waits for its spot, which was refused.")
      : setbacks[item.body.id],
  );
  if (!item.refusal)
    return setback ? <Notice tone="quiet" icon="hourglass-outline" text={setback} /> : null;
  const { message, limit } = item.refusal;
  return (
    <Notice
      tone="error"
      icon="alert-circle-outline"
      text={message}
      action={
        limit
          ? { label: t("See Premium"), onPress: () => navigation.navigate("Upgrade") }
          : undefined
      }
    />
  );
}
