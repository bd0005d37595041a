import { expect, test } from "vitest";
import { savedMessage, syncedMessage } from "@/lib/edits/editMessages";

const CAPPED = "You've reached today's limit of 100 Snackberries.";

test.each([
  [10, "Spot saved · +10 Snackberries"],
  [1, `Spot saved · +1 Snackberry. ${CAPPED}`],
  [0, `Spot saved. ${CAPPED}`],
])("a new spot that earned %i says so, and why not more", (earned, message) => {
  expect(savedMessage("spot", { earned }, true)).toBe(message);
});

test("what is never paid does not blame the day's limit", () => {
  expect(savedMessage("rating", { earned: 0 }, false)).toBe("Rating saved");
  expect(
    syncedMessage([
      { kind: "rating", earned: 0 },
      { kind: "harvest", earned: 2 },
    ]),
  ).toBe("2 items synced · +2 Snackberries");
});
