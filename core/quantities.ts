import { t } from "./i18n";
import { SNACK_TYPES, type SnackType } from "./snacks";

export const HARVEST_UNITS = ["g", "kg", "pieces", "cups"] as const;
export type HarvestUnit = (typeof HARVEST_UNITS)[number];

export const MAX_QUANTITY = 100_000;

export interface Amount {
  snackType: SnackType;
  quantity: number;
  unit: HarvestUnit;
}

/** Quantities have three decimals, so this also undoes the error of adding them in binary. */
export function roundQuantity(quantity: number): number {
  return Math.round(quantity * 1000) / 1000;
}

/** One total for each snack type's weight (in g), pieces and cups. */
export function addUp(amounts: Amount[]): Amount[] {
  const totals = new Map<number, Amount>();
  for (const { snackType, quantity, unit: givenUnit } of amounts) {
    const [unit, factor] = givenUnit === "kg" ? (["g", 1000] as const) : [givenUnit, 1];
    const place =
      SNACK_TYPES.indexOf(snackType) * HARVEST_UNITS.length + HARVEST_UNITS.indexOf(unit);
    const sum = (totals.get(place)?.quantity ?? 0) + quantity * factor;
    totals.set(place, { snackType, unit, quantity: roundQuantity(sum) });
  }
  return [...totals].sort(([a], [b]) => a - b).map(([, total]) => total);
}

const PLAIN_NUMBER = /^[+-]?(\d+[.,]?|\d*[.,]\d+)$/;
const SPACED_THOUSANDS = /^\d{1,3}\s\d{3}([.,]\d+)?$/;
const MAYBE_THOUSANDS = /^\+?([1-9]\d{0,2})([.,])(\d{3})$/;

/** Reads a typed number whose decimal mark is a comma or a dot. `deviceMark` is the device's own. */
export function readQuantity(
  typed: string,
  deviceMark: string,
): { quantity: number } | { problem: string } {
  const trimmed = typed.trim();
  const text = SPACED_THOUSANDS.test(trimmed) ? trimmed.replace(/\s/, "") : trimmed;
  if (!PLAIN_NUMBER.test(text)) return { problem: whyUnreadable(text) };

  const quantity = Number(text.replace(",", "."));
  const [, thousands, mark, rest] = MAYBE_THOUSANDS.exec(text) ?? [];
  if (!mark || mark === deviceMark) return { quantity };
  const asDecimal = String(quantity).replace(".", deviceMark);
  return {
    problem: t("Do you mean {asDecimal} or {thousands}{rest}? Type it one of those ways.", {
      asDecimal,
      thousands,
      rest,
    }),
  };
}

function whyUnreadable(text: string): string {
  if (text === "") return t("Enter how much you picked.");
  if (/\de[+-]?\d/i.test(text)) return t("Write the number out, with no exponent.");
  if (/[.,].*[.,]/.test(text)) return t("Use one decimal mark, and none between thousands.");
  return t("Enter only a number, such as 500 or 1.5.");
}
