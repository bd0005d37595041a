import type { Language } from "@/core/i18n";

/** Screen readers choose their voice by it, and browsers whether to offer a translation. */
export function setPageLanguage(language: Language): void {
  document.documentElement.lang = language;
}
