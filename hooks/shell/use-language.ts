import { useEffect } from "react";
import { accountApi } from "@/core/api/account";
import type { Language } from "@/core/i18n";
import { queryClient } from "@/lib/api/queryCache";
import { sendWrite } from "@/lib/api/writes";
import { onForeground } from "@/lib/appForeground";
import { speakWantedLanguage, useLanguageChoice, useTranslator } from "@/lib/language/appLanguage";
import { useSession } from "@/lib/session/sessionStore";
import { useIsOffline } from "../use-is-offline";
import { useAccountId, useIsForager } from "../use-user";

export function useLanguage(): Language {
  return useTranslator(({ translator }) => translator.language);
}

/** Follows the choice and the device, and has the server's words and mail follow too. */
export function useLanguageUpkeep(): void {
  const language = useLanguage();
  const { choice } = useLanguageChoice();
  const accountId = useAccountId();
  const isOffline = useIsOffline();
  const canTellServer = useIsForager() && !isOffline;

  useEffect(() => {
    void speakWantedLanguage();
    // Android changes its language without restarting the app.
    return onForeground(speakWantedLanguage);
  }, [choice, isOffline]);

  useEffect(
    () =>
      useTranslator.subscribe((now, before) => {
        if (now.translator.language !== before.translator.language)
          void queryClient.invalidateQueries();
      }),
    [],
  );

  // The account's language is no dependency, or two devices would keep overruling each other.
  useEffect(() => {
    if (canTellServer && useSession.getState().user?.language !== language)
      sendWrite(accountApi.updateMe, { body: { language } }).catch(() => {});
  }, [language, accountId, canTellServer]);
}
