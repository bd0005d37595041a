import { expect, test } from "vitest";
import { toShownHarvest } from "@/lib/harvests/shownHarvests";

test("an unsent harvest has its spot's plant, unless something else was picked there", () => {
  const sloe = { snackType: "plum", plantId: "prunus-spinosa" };
  const plantOf = (snackType, spot) => toShownHarvest({ body: { snackType } }, spot).plantId;
  expect(plantOf("plum", sloe)).toBe("prunus-spinosa");
  expect([plantOf("herb", sloe), plantOf("plum", undefined)]).toEqual([null, null]);
});
