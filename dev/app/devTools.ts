import { openURL } from "expo-linking";
import type { SignedIn } from "@/core/api/auth";
import { startSession } from "@/lib/session/sessionStore";
import { TEST_ACCOUNTS } from "../testAccounts";
import { devServer } from "./devServer";
import { triggerTestPush } from "./localPushGateway";

interface DevTools {
  title: string;
  actions: Record<string, () => unknown>;
}

const testLogins = Object.entries(TEST_ACCOUNTS).map(([label, account]) => [
  label,
  async () => startSession((await devServer.post<SignedIn>("/logins", account)).data),
]);

/** By the name of the screen that offers them. */
export const DEV_TOOLS: Record<string, DevTools | undefined> = {
  WatchZones: { title: "Local push", actions: { "Send a test alert": triggerTestPush } },
  SignIn: {
    title: "Test logins",
    actions: {
      ...Object.fromEntries(testLogins),
      Mailbox: () => openURL(devServer.getUri({ url: "/mailbox" })),
    },
  },
};
