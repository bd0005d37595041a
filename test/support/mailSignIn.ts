import { accountApi } from "@/core/api/account";
import { authApi } from "@/core/api/auth";
import type { Mailbox } from "@/dev/mailbox";
import { testEmail } from "@/dev/testLogins";
import { apiClient } from "./apiClient";

/** For a real server, which has no test logins. */
export async function signInByMail(url: string, mailbox: Mailbox, handle: string) {
  const email = testEmail(handle);
  await apiClient(url).call(authApi.requestCode, { body: { email } });
  const code = mailbox.latestCode(email);
  const { token, user } = await apiClient(url).call(authApi.verifyCode, { body: { email, code } });
  await apiClient(url, token).call(accountApi.updateMe, { body: { handle } });
  return { ...apiClient(url, token), token, id: user.id };
}
