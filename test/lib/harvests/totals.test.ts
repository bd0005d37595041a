import { expect, test } from "vitest";
import { addUp } from "@/core/quantities";
import { formatTotal } from "@/lib/format/quantity";

function totalOf(picked: string, units) {
  const amounts = picked.split(" + ").map((amount) => {
    const [quantity, unit] = amount.split(" ");
    return { snackType: "plum", quantity: Number(quantity), unit };
  });
  return addUp(amounts)
    .map((total) => formatTotal(total, units))
    .join(", ");
}

test.each([
  ["0.1 kg + 0.2 kg", "300 g", "10.6 oz"],
  ["500 g + 1 kg", "1.5 kg", "3.31 lb"],
  ["999 g + 1 g", "1 kg", "2.2 lb"],
  ["453 g", "453 g", "1 lb"],
  ["1 g", "1 g", "0.04 oz"],
  ["0.1 cups + 1 pieces + 0.2 cups", "1 piece, 0.3 cups", "1 piece, 0.3 cups"],
])("%s shows as %s, or as %s in imperial", (picked, metric, imperial) => {
  expect([totalOf(picked, "metric"), totalOf(picked, "imperial")]).toEqual([metric, imperial]);
});
