import { expect, test } from "vitest";
import { SNACK_TYPES } from "@/core/snacks";
import { loopReason } from "@/lib/routes/loopReason";

const spotsOf = (types) => types.map((snackType, id) => ({ id, snackType }));

test("a loop's reason names each plant once, the latest seen ripe first", () => {
  const spots = spotsOf(["nut", "plum", "fig", "plum", "blackberry", "pear"]);
  const seenRipeOn = { 2: "2027-08-29", 3: "2027-09-01", 5: "2027-09-03" };
  expect(loopReason(spots, seenRipeOn, "2027-09-02")).toBe(
    "Pear seen ripe today\nPlum seen ripe yesterday\nFig seen ripe 4 days ago\nNut, Blackberry in season",
  );
  expect(loopReason(spotsOf(SNACK_TYPES.slice(0, 7)), {}, "2027-09-02")).toBe(
    "Apple, Pear, Plum, Cherry, Fig in season\n2 more plants",
  );
});
