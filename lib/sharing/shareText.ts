import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";
import { t } from "@/core/i18n";
import { showToast } from "../feedback/toast";

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) showToast(t("Copied. Paste it wherever you like."));
  else showToast(t("That could not be copied."), "danger");
}

/** Opens the share sheet, or copies where a browser has none. Android drops a link given apart. */
export async function shareText(text: string): Promise<void> {
  try {
    await Share.share({ message: text });
  } catch (error) {
    const isDismissed = error instanceof Error && error.name === "AbortError";
    if (!isDismissed) await copyText(text);
  }
}
