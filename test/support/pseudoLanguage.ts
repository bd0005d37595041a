import { Translator, type MessageValues } from "@/core/i18n";

/** English with brackets around whatever came from a message or from Intl. */
export class PseudoTranslator extends Translator {
  constructor() {
    // Any language but the one in use has the screens drawn anew.
    super("de");
    const { dateFormat } = this;
    Object.assign(this, {
      dateFormat: (options) => ({ format: (time) => `⟦${dateFormat(options).format(time)}⟧` }),
    });
  }

  format(english: string, values?: MessageValues, meaning?: string) {
    return `⟦${super.format(english, values, meaning)}⟧`;
  }
}

/** Names, units and invite codes. */
const SAME_IN_EVERY_LANGUAGE =
  /\b(Plumward|GeoNames, CC BY|km|mi|ft|kg|oz|lb|[A-Z\d]{4} [A-Z\d]{4})\b/g;

/** The texts that keep a word once messages and `data`, such as names and comments, are taken out. */
export function strayWords(texts: string[], data: string[]) {
  const longestFirst = data.filter((text) => text.length > 1).sort((a, b) => b.length - a.length);
  return [...new Set(texts)].filter((text) => {
    let rest = text;
    while (/⟦[^⟦⟧]*⟧/.test(rest)) rest = rest.replace(/⟦[^⟦⟧]*⟧/g, "");
    for (const known of longestFirst) rest = rest.replaceAll(known, "");
    return /\p{L}{2}/u.test(rest.replace(SAME_IN_EVERY_LANGUAGE, ""));
  });
}
