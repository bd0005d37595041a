import { t } from "@/core/i18n";
import { DAILY_GRANT_CAP } from "@/core/snackberries";
import type { Receipt } from "./editKind";
import { kindOf, type EditKindName } from "./editKinds";

export interface Accepted extends Receipt {
  kind: EditKindName;
}

function withPay(news: string, { earned = 0, repaid = 0 }: Receipt, isCapped: boolean): string {
  const paid = [
    news,
    earned > repaid &&
      t("{count, plural, one {+# Snackberry} other {+# Snackberries}}", { count: earned - repaid }),
    repaid > 0 &&
      t("{count, plural, one {# Snackberry} other {# Snackberries}} repaid what was taken back", {
        count: repaid,
      }),
  ]
    .filter(Boolean)
    .join(" · ");
  return isCapped
    ? t("{paid}. You've reached today's limit of {count} Snackberries.", {
        paid,
        count: DAILY_GRANT_CAP,
      })
    : paid;
}

function isUnderpaid({ kind, earned = 0 }: Accepted): boolean {
  return earned < (kindOf({ kind }).grant?.amount ?? 0);
}

/** `earns` is false for an edit or a second rating, which are not paid. */
export function savedMessage(kind: EditKindName, receipt: Receipt | null, earns: boolean): string {
  const { words } = kindOf({ kind });
  if (!receipt) return words.waiting();
  const isCapped = earns && receipt.earned !== undefined && isUnderpaid({ kind, ...receipt });
  return withPay(words.saved(), receipt, isCapped);
}

export function syncedMessage(accepted: Accepted[]): string {
  const [first] = accepted;
  const count = accepted.length;
  const news = accepted.every(({ kind }) => kind === first.kind)
    ? kindOf(first).words.synced(count)
    : t("{count, plural, one {# item synced} other {# items synced}}", { count });
  const sumOf = (part: "earned" | "repaid"): number =>
    accepted.reduce((sum, item) => sum + (item[part] ?? 0), 0);
  const isCapped = accepted.some((item) => !kindOf(item).grant?.isPaidOnce && isUnderpaid(item));
  return withPay(news, { earned: sumOf("earned"), repaid: sumOf("repaid") }, isCapped);
}

export function refusedMessage(count: number): string {
  return t("{count, plural, one {# item} other {# items}} could not be synced", { count });
}
