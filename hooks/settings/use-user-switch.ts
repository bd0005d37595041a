import { accountApi, type User } from "@/core/api/account";
import { updateSessionUser } from "@/lib/session/sessionStore";
import { useApiWrite } from "../use-api-write";
import { useUser } from "../use-user";

export type UserSwitchName = Extract<keyof User, `wants${string}`>;

/** One of the account's switches, which shows as turned while the server is being told. */
export function useUserSwitch(name: UserSwitchName): {
  isOn: boolean;
  turn: (isOn: boolean) => void;
} {
  const user = useUser();
  const update = useApiWrite(accountApi.updateMe, { onSuccess: updateSessionUser });
  return {
    isOn: update.pendingInput?.body?.[name] ?? user?.[name] ?? false,
    turn: (isOn) => update.send({ body: { [name]: isOn } }),
  };
}
