import type { Units } from "@/core/format/distance";
import { formatNumber, t } from "@/core/i18n";
import { roundQuantity, type Amount, type HarvestUnit } from "@/core/quantities";

export type Measure = Pick<Amount, "quantity" | "unit">;

const GRAMS_PER_OUNCE = 28.349523125;
const OUNCES_PER_POUND = 16;

/** Never grouped, since "1,500" has two readings. */
function plainNumber(value: number): string {
  return formatNumber(value, { useGrouping: false, maximumFractionDigits: 6 });
}

export function unitLabel(unit: HarvestUnit): string {
  return { g: unit, kg: unit, pieces: t("pieces"), cups: t("cups") }[unit];
}

/** As it was logged: "500 g", "1 cup". */
export function formatQuantity({ quantity: count, unit }: Measure): string {
  const amount = plainNumber(count);
  if (unit === "pieces")
    return t("{count, plural, one {{amount} piece} other {{amount} pieces}}", { count, amount });
  if (unit === "cups")
    return t("{count, plural, one {{amount} cup} other {{amount} cups}}", { count, amount });
  return `${amount} ${unit}`;
}

/** A total from `addUp`, with a weight in the user's units: "300 g", "1.5 kg", "3.31 lb". */
export function formatTotal(total: Measure, units: Units): string {
  const { quantity, unit } = total;
  if (unit !== "g") return formatQuantity(total);
  if (units === "metric")
    return quantity < 1000
      ? `${plainNumber(quantity)} g`
      : `${plainNumber(roundQuantity(quantity / 1000))} kg`;
  const ounces = quantity / GRAMS_PER_OUNCE;
  const roundedOunces = Number(ounces < 1 ? ounces.toPrecision(1) : ounces.toFixed(1));
  return roundedOunces < OUNCES_PER_POUND
    ? `${plainNumber(roundedOunces)} oz`
    : `${plainNumber(Number((ounces / OUNCES_PER_POUND).toFixed(2)))} lb`;
}
