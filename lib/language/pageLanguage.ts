import type { Language } from "@/core/i18n";

/** A phone has no page. */
export function setPageLanguage(_language: Language): void {}
