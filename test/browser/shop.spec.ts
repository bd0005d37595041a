import { earn } from "../support/communityActs";
import { me } from "../support/spotActs";
import { button, expect, openAs, test, text } from "./fixtures";

test("acceptance check 10: shop purchase", async ({ page, server }) => {
  const forager = await server.forager();
  await earn(forager, 40);
  await openAs(page, forager, "/profile");
  await button(page, "Shop").click();
  const [balance, framePrice] = [0, 1].map((index) =>
    page.getByRole("img", { name: "Snackberries" }).nth(index),
  );
  await expect(framePrice).toHaveText("50");

  await button(page, "Buy Willow Wreath").click();
  await expect(text(page, "Not enough Snackberries")).toBeVisible();
  await expect(balance).toHaveText("40");
  expect((await me(forager)).balance).toBe(40);
});
