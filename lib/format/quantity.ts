import { roundQuantity, type Amount } from "@/core/quantities";
import type { Units } from "../preferences/preferencesStore";

type Measure = Pick<Amount, "quantity" | "unit">;

const GRAMS_PER_OUNCE = 28.349523125;
const OUNCES_PER_POUND = 16;

/** As it was logged: "500 g", "1 cup". Never grouped, since "1,500" has two readings. */
export function formatQuantity({ quantity, unit }: Measure): string {
  return `${quantity} ${quantity === 1 ? unit.replace(/s$/, "") : unit}`;
}

/** A total from `addUp`, with a weight in the user's units: "300 g", "1.5 kg", "3.31 lb". */
export function formatTotal(total: Measure, units: Units): string {
  const { quantity, unit } = total;
  if (unit !== "g") return formatQuantity(total);
  if (units === "metric")
    return quantity < 1000 ? `${quantity} g` : `${roundQuantity(quantity / 1000)} kg`;
  const ounces = quantity / GRAMS_PER_OUNCE;
  const roundedOunces = Number(ounces < 1 ? ounces.toPrecision(1) : ounces.toFixed(1));
  return roundedOunces < OUNCES_PER_POUND
    ? `${roundedOunces} oz`
    : `${Number((ounces / OUNCES_PER_POUND).toFixed(2))} lb`;
}
