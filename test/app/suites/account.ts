import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { subscriptionApi } from "@/core/api/subscription";
import { localBilling } from "@/dev/app/localBilling";
import { showUpgradePrompt } from "@/lib/feedback/upgradePrompt";
import { usePreferences } from "@/lib/preferences/preferencesStore";
import { useSession } from "@/lib/session/sessionStore";
import { renderApp, server, setAirplaneMode } from "../support/renderApp";

async function subscriber() {
  const forager = await server.forager();
  await forager.call(subscriptionApi.submitReceipt, {
    body: await localBilling.purchase(forager.id),
  });
  return forager;
}

test("without billing, Upgrade shows the limits and says that nothing can be bought", async () => {
  await renderApp("/upgrade");
  expect(screen.getByText("Route stops")).toBeOnTheScreen();
  expect(await screen.findByText(/Premium is not sold here/)).toBeOnTheScreen();
});

test("without billing, the prompt names the limit and whom to ask, and offers nothing to buy", async () => {
  await renderApp("/credits");
  await act(async () => showUpgradePrompt("collections"));
  expect(await screen.findByText(/The free plan allows 3 collections/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Contact them")).toBeOnTheScreen();
  expect(screen.queryAllByText(/See Premium|Subscribe/)).toEqual([]);
});

test("Manage opens the page of the store that sold the subscription", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderApp("/upgrade", await subscriber());
  fireEvent.press(await screen.findByText("Manage subscription"));
  expect(openURL).toHaveBeenLastCalledWith(
    expect.stringContaining(Platform.OS === "ios" ? "apps.apple.com" : "play.google.com"),
  );
});

test("deleting an account says who ends the subscription", async () => {
  await renderApp("/account/delete", await subscriber());
  expect(
    await screen.findByText(
      Platform.OS === "ios"
        ? /Apple goes on billing/
        : /Google Play subscription will be cancelled/,
    ),
  ).toBeOnTheScreen();
});

test("offline, Settings still changes units and signs out, and the rest is off", async () => {
  await renderApp("/settings", await server.forager());
  await setAirplaneMode(true);
  expect(screen.getByRole("switch", { name: "Zone alerts" })).toBeDisabled();
  fireEvent.press(screen.getByText("Imperial"));
  expect(usePreferences.getState().units).toBe("imperial");
  fireEvent.press(screen.getByText("Metric"));
  fireEvent.press(screen.getByText("Sign out"));
  await screen.findByText("Signed out");
  expect(useSession.getState().token).toBeNull();
});

test("the credits name OpenStreetMap and GeoNames", async () => {
  await renderApp("/credits");
  expect(screen.getAllByText(/OpenStreetMap contributors|GeoNames/)).toHaveLength(2);
});
