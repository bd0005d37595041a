import { AsyncLocalStorage } from "node:async_hooks";
import type { RequestHandler } from "express";
import {
  currentTranslator,
  ENGLISH,
  firstSpokenLanguage,
  setTranslatorSource,
  Translator,
  type Language,
} from "@/core/i18n";
import de from "@/core/messages/de.json" with { type: "json" };
import es from "@/core/messages/es.json" with { type: "json" };
import fr from "@/core/messages/fr.json" with { type: "json" };
import pt from "@/core/messages/pt.json" with { type: "json" };
import { rememberedByHeader } from "./http/rememberedByHeader";

const TRANSLATORS: Record<Language, Translator> = {
  en: ENGLISH,
  de: new Translator("de", de),
  es: new Translator("es", es),
  fr: new Translator("fr", fr),
  pt: new Translator("pt", pt),
};

const inUse = new AsyncLocalStorage<Translator>();
setTranslatorSource(() => inUse.getStore() ?? ENGLISH);

/** Makes `t` speak `language` in `work`, and in all that it awaits. */
export function inLanguage<Result>(language: Language, work: () => Result): Result {
  const translator = TRANSLATORS[language];
  // The first `run` slows every later promise, which a server for English speakers is spared.
  return translator === currentTranslator() ? work() : inUse.run(translator, work);
}

const languageOf = rememberedByHeader("accept-language", (request) =>
  firstSpokenLanguage(request.acceptsLanguages()),
);

export const speakCallersLanguage: RequestHandler = (request, _response, next) =>
  inLanguage(languageOf(request), next);
