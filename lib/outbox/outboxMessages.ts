import { t } from "@/core/i18n";
import { DAILY_GRANT_CAP, GRANTS } from "@/core/snackberries";
import { countOf } from "@/core/text";
import type { Receipt } from "./delivery";
import type { OutboxKind } from "./outboxItem";

const FULL_GRANTS: Record<OutboxKind, number> = {
  spot: GRANTS.pin,
  photo: 0,
  rating: GRANTS.rating,
  harvest: GRANTS.harvest,
};

const kindLabels = (): Record<OutboxKind, string> => ({
  spot: t("Spot"),
  photo: t("Photo"),
  rating: t("Rating"),
  harvest: t("Harvest"),
});

export interface Accepted {
  kind: OutboxKind;
  earned: number;
}

function withEarnings(news: string, earned: number, isCapped: boolean): string {
  const paid =
    earned > 0
      ? `${news} · +${t("{count, plural, one {# Snackberry} other {# Snackberries}}", { count: earned })}`
      : news;
  return isCapped
    ? t("{paid}. You've reached today's limit of {count} Snackberries.", {
        paid,
        count: DAILY_GRANT_CAP,
      })
    : paid;
}

/** `earns` is false for an edit or a second rating, which are not paid. */
export function savedMessage(kind: OutboxKind, receipt: Receipt | null, earns: boolean): string {
  const news = `${kindLabels()[kind]} saved`;
  if (!receipt) return t("{news} on this device, waiting to sync", { news });
  return withEarnings(news, receipt.earned, earns && receipt.earned < FULL_GRANTS[kind]);
}

export function syncedMessage(accepted: Accepted[]): string {
  const [{ kind }] = accepted;
  const noun = accepted.every((item) => item.kind === kind) ? kind : "item";
  const subject = accepted.length === 1 ? kindLabels()[kind] : countOf(accepted.length, noun);
  const earned = accepted.reduce((sum, item) => sum + item.earned, 0);
  // A rating that earns nothing may just be a second one.
  const isCapped = accepted.some(
    (item) => item.kind !== "rating" && item.earned < FULL_GRANTS[item.kind],
  );
  return withEarnings(t("{subject} synced", { subject }), earned, isCapped);
}

export function refusedMessage(count: number): string {
  return t("{count, plural, one {# item} other {# items}} could not be synced", { count });
}
