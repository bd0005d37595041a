import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { navigationRef } from "@/lib/navigation";
import { dropRow } from "@/test/support/routeActs";
import { renderApp, server } from "../support/renderApp";
import { press, see } from "../support/screenActions";
import { openLink } from "../support/systemActions";

const stack = () => navigationRef.getRootState().routes.map(({ name }) => name);

test("a launch link that the system is slow to name still opens", async () => {
  const late = new Promise((resolve) => setTimeout(resolve, 400, "plumward://credits"));
  jest.mocked(Linking.getInitialURL).mockReturnValueOnce(late);
  await renderApp("/");
  await see("Data credits");
});

test("while running, a link opens over the screen in view, once, and a sign-in's return does not", async () => {
  const forager = await server.forager();
  const [first, second] = await dropRow(forager, { lat: -51.7, lng: -57.8 }, [0, 500]);
  await renderApp(`plumward://spot/${first.id}`, forager);
  const [, opened] = navigationRef.getRootState().routes;

  await openLink("plumward://sign-in?ticket=abc");
  for (let tap = 0; tap < 2; tap++)
    await openLink(`${process.env.EXPO_PUBLIC_SERVER_URL}/s/${second.id}.#_=_`);
  expect(stack()).toEqual(["Tabs", "Spot", "Spot"]);
  expect(navigationRef.getCurrentRoute().params).toEqual({ id: second.id });
  await press("Back");
  expect(navigationRef.getCurrentRoute()).toEqual(opened);

  await openLink("plumward://join/ABCDEFGH/?utm_source=chat");
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "Invite",
    params: { code: "ABCDEFGH" },
  });
  await openLink("plumward://community?section=Groups");
  expect(stack()).toEqual(["Tabs"]);
  expect(await screen.findByRole("tab", { name: "Groups" })).toBeSelected();
});
