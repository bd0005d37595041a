import { IntlMessageFormat, type Formatters } from "intl-messageformat";

export const LANGUAGES = ["en", "de", "fr", "es", "pt"] as const;
export type Language = (typeof LANGUAGES)[number];

/** The first of someone's languages that Plumward speaks, from tags such as "de-AT". */
export function firstSpokenLanguage(tags: readonly string[]): Language {
  const codes = tags.map((tag) => tag.toLowerCase().split(/[-_]/)[0]);
  return codes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? "en";
}

export type MessageValues = Record<string, string | number | null | undefined>;

/** Words that are looked up when they are needed, for tables and schemas made as a module loads. */
export type Words = () => string;

/** What a message is filed under in core/messages. */
export function messageKey(english: string, meaning?: string): string {
  return meaning ? `${english}|${meaning}` : english;
}

export function englishOf(key: string): string {
  return key.split("|")[0];
}

/** Intl's formatters are slow to make. */
function memoized<Options, Made>(make: (options?: Options) => Made): (options?: Options) => Made {
  const made = new Map<string, Made>();
  return (options) => {
    const key = JSON.stringify(options);
    const formatter = made.get(key) ?? make(options);
    made.set(key, formatter);
    return formatter;
  };
}

/** One language's messages, each under its English text. */
export class Translator {
  private readonly compiled = new Map<string, IntlMessageFormat>();

  constructor(
    readonly language: Language,
    private readonly messages: Readonly<Record<string, string>> = {},
    /** Numbers and clock times follow the device, whose keypad has the same decimal mark. */
    readonly deviceLocale: string = language,
  ) {}

  readonly numberFormat = memoized(
    (options?: Intl.NumberFormatOptions) => new Intl.NumberFormat(this.deviceLocale, options),
  );

  readonly dateFormat = memoized(
    (options?: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(this.language, options),
  );

  readonly clockFormat = memoized(
    () => new Intl.DateTimeFormat(this.deviceLocale, { hour: "numeric", minute: "2-digit" }),
  );

  private readonly pluralRules = memoized(
    (options?: Intl.PluralRulesOptions) => new Intl.PluralRules(this.language, options),
  );

  private readonly formatters: Formatters = {
    getNumberFormat: (_, options) => this.numberFormat(options as Intl.NumberFormatOptions),
    getDateTimeFormat: (_, options) => this.dateFormat(options),
    getPluralRules: (_, options) => this.pluralRules(options),
  };

  format(english: string, values?: MessageValues, meaning?: string): string {
    const key = messageKey(english, meaning);
    const message = this.messages[key] || english;
    if (!message.includes("{")) return message;
    let compiled = this.compiled.get(key);
    if (!compiled) {
      compiled = new IntlMessageFormat(message, this.language, undefined, {
        ignoreTag: true,
        formatters: this.formatters,
      });
      this.compiled.set(key, compiled);
    }
    return String(compiled.format(values));
  }
}

export const ENGLISH = new Translator("en");

let translatorSource = (): Translator => ENGLISH;

export function currentTranslator(): Translator {
  return translatorSource();
}

/** The app answers with its user's language, and the server with that of the request in hand. */
export function setTranslatorSource(source: () => Translator): void {
  translatorSource = source;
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

export function formatNumber(value: number, options?: Intl.NumberFormatOptions): string {
  return currentTranslator().numberFormat(options).format(value);
}

export function formatDateTime(time: Date, options: Intl.DateTimeFormatOptions): string {
  return currentTranslator().dateFormat(options).format(time);
}

/** A label such as "Apple" as it stands inside a sentence. German nouns keep their capital. */
export function midSentence(noun: string): string {
  return currentLanguage() === "de" ? noun : noun.charAt(0).toLowerCase() + noun.slice(1);
}

/** A date as it stands at the start of a line. Most languages write days and months in lower case. */
export function capitalised(words: string): string {
  return words.charAt(0).toUpperCase() + words.slice(1);
}
