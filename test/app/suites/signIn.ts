import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { authApi } from "@/core/api/auth";
import { SERVER_URL } from "@/lib/api/serverUrl";
import { useSession } from "@/lib/session/sessionStore";
import { renderApp, server, setAirplaneMode } from "../support/renderApp";
import { openLink } from "../support/systemActions";

const press = (name) => void fireEvent.press(screen.getByRole("button", { name }));

test("a newcomer signs in with the mailed code and chooses a handle", async () => {
  const handle = `new_${process.env.EXPO_OS}`;
  const email = `${handle}@plumward.test`;
  await renderApp("/sign-in");
  fireEvent.changeText(screen.getByLabelText("Email"), email);
  press("Email me a code");

  const codeField = await screen.findByLabelText("Code");
  const { data: mailbox } = await axios.get(`${SERVER_URL}/dev/mailbox`);
  fireEvent.changeText(codeField, mailbox.split(`To: ${email}`)[1].match(/\d{6}/)[0]);
  press("Continue");
  fireEvent.changeText(await screen.findByLabelText("Handle"), handle);
  press("Start foraging");

  await waitFor(() => expect(screen.queryAllByText("Sign in to Plumward").length).toBe(0));
  expect(useSession.getState().user.handle).toBe(handle);
});

test("the mailed link, opened over the code step, asks first and then closes sign-in", async () => {
  const { email, id } = (await server.forager()).user;
  await renderApp("/sign-in");
  fireEvent.changeText(screen.getByLabelText("Email"), email);
  press("Email me a code");
  await screen.findByLabelText("Code");
  const { data: mailbox } = await axios.get(`${SERVER_URL}/dev/mailbox`);
  const [link] = mailbox.split(`To: ${email}`)[1].match(/http\S+/);

  await openLink(link.slice(0, -1));
  await screen.findByText(/This link is incomplete/);
  await openLink(link);
  await screen.findByText(email);
  expect(useSession.getState().token).toBeNull();
  press("Yes, sign me in");
  await waitFor(() => expect(screen.queryAllByText("Sign in to Plumward").length).toBe(0));
  expect(useSession.getState().user.id).toBe(id);
});

test("a sign-in that the server has ended opens the sign-in screen", async () => {
  const forager = await server.forager();
  await forager.call(authApi.signOut);
  await renderApp("/profile", forager);
  expect(await screen.findByText("Sign in to Plumward")).toBeOnTheScreen();
  expect(useSession.getState().token).toBeNull();
});

test("offline, no code can be asked for but a guest can still browse", async () => {
  await renderApp("/sign-in");
  await setAirplaneMode(true);
  expect(screen.getByRole("button", { name: "Email me a code" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Browse as guest" })).toBeEnabled();
});
