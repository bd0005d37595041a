import { IntlMessageFormat } from "intl-messageformat";

export const LANGUAGES = ["en", "de", "fr", "es", "pt"] as const;
export type Language = (typeof LANGUAGES)[number];

export type MessageValues = Record<string, string | number | Date>;

/** One language's messages, each under its English text. */
export class Translator {
  private readonly compiled = new Map<string, IntlMessageFormat>();

  constructor(
    readonly language: Language,
    private readonly messages: Readonly<Record<string, string>> = {},
  ) {}

  format(english: string, values?: MessageValues, meaning?: string): string {
    const key = meaning ? `${english}|${meaning}` : english;
    const message = this.messages[key] || english;
    if (!message.includes("{")) return message;
    let compiled = this.compiled.get(key);
    if (!compiled) {
      compiled = new IntlMessageFormat(message, this.language, undefined, { ignoreTag: true });
      this.compiled.set(key, compiled);
    }
    return String(compiled.format(values));
  }
}

export const ENGLISH = new Translator("en");

let currentTranslator = (): Translator => ENGLISH;

/** The app answers with its user's language, and the server with that of the request in hand. */
export function setTranslatorSource(source: () => Translator): void {
  currentTranslator = source;
}

export function currentLanguage(): Language {
  return currentTranslator().language;
}

/**
 * Words for the user, from a literal English ICU message. Call it when the words are needed, never
 * as a module loads. `meaning` tells apart two uses of the same English, as "Start" the noun.
 */
export function t(english: string, values?: MessageValues, meaning?: string): string {
  return currentTranslator().format(english, values, meaning);
}
