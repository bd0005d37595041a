import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { spotNeededBy, type OutboxItem } from "@/lib/outbox/outboxItem";
import { useOutboxState } from "@/lib/outbox/outboxState";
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
export function ItemReason({ item }: { item: OutboxItem }): ReactNode {
  const navigation = useNavigation();
  const setback = useOutboxState(({ items, setbacks }) =>
    items.some(({ body, refusal }) => refusal && body.id === spotNeededBy(item))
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
      action={limit && { label: t("See Premium"), onPress: () => navigation.navigate("Upgrade") }}
    />
  );
}
