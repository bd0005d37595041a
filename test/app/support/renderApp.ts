import NetInfo from "@react-native-community/netinfo";
import { act, configure, render, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { createElement } from "react";
import { Linking } from "react-native";
import App from "@/app/App";
import { ENGLISH } from "@/core/i18n";
import { noteReachability } from "@/lib/api/connection";
import { queryClient } from "@/lib/api/queryCache";
import { useConfirmation } from "@/lib/feedback/confirmation";
import { closeUpgradePrompt } from "@/lib/feedback/upgradePrompt";
import { useTranslator } from "@/lib/language/appLanguage";
import { clearFilters } from "@/lib/map/mapFilters";
import { endSession, startSession } from "@/lib/session/sessionStore";
import { storedStateLoaded } from "@/lib/storage/storedState";
import { callersOf, type TestForager } from "@/test/support/apiClient";
import { mendSignal } from "./badSignal";
import { setPhonePosition } from "./mapActions";
import { closeKeyboard } from "./systemActions";

configure({ asyncUtilTimeout: 10_000 });

/** Shared by every test, so use new foragers and a place of your own. */
export const server = callersOf(process.env.EXPO_PUBLIC_SERVER_URL);

let isInAirplaneMode = false;

function cutOffInAirplaneMode(request) {
  // Only the app's own calls carry a signal: a test can still reach the server.
  if (isInAirplaneMode && request.signal) throw new Error("Network Error");
  return request;
}
axios.interceptors.request.use(cutOffInAirplaneMode);
axios.interceptors.response.use((response) => cutOffInAirplaneMode(response.config) && response);

export async function setAirplaneMode(isOn: boolean) {
  isInAirplaneMode = isOn;
  await act(async () =>
    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected: !isOn }),
  );
}

/** Undoes what the test before may have left in the phone and in the app's stores. */
export async function resetPhone() {
  isInAirplaneMode = false;
  useTranslator.setState({ translator: ENGLISH });
  mendSignal();
  setPhonePosition(null);
  clearFilters();
  closeUpgradePrompt();
  useConfirmation.getState().answer?.(false);
  await closeKeyboard();
}

/** Starts the whole app by a link or path, as a guest or as a forager from `server.forager()`. */
export async function renderApp(path: string, forager?: TestForager) {
  // Answers from a real server arrive at any moment, so updates outside act() are expected.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  isInAirplaneMode = false;
  noteReachability(true);
  await storedStateLoaded();
  queryClient.clear();
  if (forager) startSession(forager);
  else endSession("signed out");
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(new URL(path, process.env.EXPO_PUBLIC_SERVER_URL).href);
  render(createElement(App));
  await waitFor(() => expect(screen.queryAllByText(/./).length).toBeGreaterThan(0));
}
