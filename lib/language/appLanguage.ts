import "./pluralRules";
import { getLocales } from "expo-localization";
import { z } from "zod";
import { create } from "zustand";
import {
  ENGLISH,
  firstSpokenLanguage,
  LANGUAGES,
  setTranslatorSource,
  Translator,
  type Language,
} from "@/core/i18n";
import { createStoredState, storedStateLoaded } from "../storage/storedState";
import { setPageLanguage } from "./pageLanguage";

const CATALOGUES: Record<Language, () => Promise<{ default: Record<string, string> }>> = {
  en: async () => ({ default: {} }),
  de: () => import("@/core/messages/de.json"),
  es: () => import("@/core/messages/es.json"),
  fr: () => import("@/core/messages/fr.json"),
  pt: () => import("@/core/messages/pt.json"),
};

/** Null follows the device. */
export const useLanguageChoice = createStoredState({
  name: "language",
  scope: "device",
  schema: z.object({ choice: z.enum(LANGUAGES).nullable() }),
  initial: { choice: null },
});

export const useTranslator = create(() => ({ translator: ENGLISH }));
setTranslatorSource(() => useTranslator.getState().translator);

export function deviceLanguage(): Language {
  return firstSpokenLanguage(getLocales().map(({ languageTag }) => languageTag));
}

function wantedLanguage(): Language {
  return useLanguageChoice.getState().choice ?? deviceLanguage();
}

/** Leaves the language as it was while a browser cannot fetch the catalogue. */
export async function speakWantedLanguage(): Promise<void> {
  await storedStateLoaded();
  const language = wantedLanguage();
  const catalogue = await CATALOGUES[language]().catch(() => null);
  if (!catalogue || language !== wantedLanguage()) return;
  const [{ languageCode, regionCode }] = getLocales();
  const deviceLocale = [languageCode ?? language, regionCode, "u-nu-latn"]
    .filter(Boolean)
    .join("-");
  const { translator } = useTranslator.getState();
  if (translator.language !== language || translator.deviceLocale !== deviceLocale)
    useTranslator.setState({
      translator: new Translator(language, catalogue.default, deviceLocale),
    });
  setPageLanguage(language);
}

/** The choice is kept only once its catalogue is at hand. */
export async function chooseLanguage(choice: Language | null): Promise<void> {
  await CATALOGUES[choice ?? deviceLanguage()]();
  useLanguageChoice.setState({ choice });
}
