import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

/** React Native has no global `crypto`, so uuid is handed its random bytes. */
export function newClientId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
