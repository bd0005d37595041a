import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking, Share } from "react-native";
import { SERVER_URL } from "@/lib/api/serverUrl";
import { startSession } from "@/lib/session/sessionStore";
import { comment, readSpot, shareAmong } from "@/test/support/spotActs";
import { renderApp, server, setAirplaneMode } from "../support/renderApp";
import { press } from "../support/screenActions";

const HOBART = { lat: -42.8821, lng: 147.3272 };
const DESCRIPTION = "Old tree by the path";

let author;
beforeEach(async () => {
  author = await server.forager();
});

test("a share link opens its spot from a cold start, to be shared on and found offline", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const { id } = await author.dropSpot({ ...HOBART, plantName: "Bramley" });
  await renderApp(`/s/${id}`);
  await press("Share");
  expect(share).toHaveBeenLastCalledWith({
    message: `Bramley (Apple) at -42.88210, 147.32720\n${SERVER_URL}/s/${id}`,
  });
  expect(screen.getByText("Identify the plant and check your right to pick.")).toBeOnTheScreen();
  expect(await screen.findByText("Hobart")).toBeOnTheScreen();

  await setAirplaneMode(true);
  await press("Directions");
  await waitFor(() =>
    expect(openURL).toHaveBeenLastCalledWith(expect.stringMatching(/-42\.8821.*147\.3272/)),
  );
  fireEvent.changeText(screen.getByLabelText("Add a comment"), "Ripe now");
  expect(screen.getByLabelText("Post comment")).toBeDisabled();
});

test("a group's spot shows once a member signs in, and is shared as its link alone", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const member = await server.forager();
  const { id } = await author.dropSpot({ ...HOBART, ...(await shareAmong(author, member)) });
  await renderApp(`/s/${id}`);
  expect(await screen.findByText("Spot unavailable")).toBeOnTheScreen();
  startSession(member);
  await press("Share");
  expect(share).toHaveBeenLastCalledWith({ message: `${SERVER_URL}/s/${id}` });
});

test("a private spot cannot be shared, and its author deletes it after a question", async () => {
  const spot = await author.dropSpot({ ...HOBART, visibility: "private" });
  await renderApp(`/spot/${spot.id}`, author);
  await screen.findByText(DESCRIPTION);
  expect(screen.queryByLabelText("Share")).toBeNull();
  await press("More");
  fireEvent.press(await screen.findByText("Delete"));
  expect(await screen.findByText(/as do the Snackberries it earned/)).toBeOnTheScreen();
  await press("Delete");
  expect(await screen.findByText("Pin here")).toBeOnTheScreen();
  await expect(readSpot(author, spot)).rejects.toMatchObject({ status: 404 });
});

test("a guest's like is sent after sign-in, and what they had typed is still there", async () => {
  const spot = await author.dropSpot(HOBART);
  for (const text of ["First", "Second", "Third", "Fourth"]) await comment(author, spot, text);
  await renderApp(`/spot/${spot.id}`);
  await press("Show all 4");
  expect(await screen.findByText("First")).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText("Add a comment"), "Half a thought");
  await press("Like, 0 likes");
  await screen.findByText("Sign in to Plumward");
  const fan = await server.forager();
  startSession(fan);
  await waitFor(async () => expect(await readSpot(fan, spot)).toMatchObject({ likedByMe: true }));
  expect(await screen.findByLabelText("Like, 1 like")).toBeChecked();
  expect(screen.getByLabelText("Add a comment")).toHaveDisplayValue("Half a thought");
});
