import { readFileSync, writeFileSync } from "node:fs";
import { IntlMessageFormat } from "intl-messageformat";
import { englishOf, LANGUAGES, type Language } from "@/core/i18n";
import { packageFile } from "@/server/src/packageFiles";

export type Catalogue = Record<string, string>;
type Elements = ReturnType<IntlMessageFormat["getAst"]>;

export const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== "en");

const fileOf = (language: Language): string => packageFile(`core/messages/${language}.json`);

export function readCatalogue(language: Language): Catalogue {
  return JSON.parse(readFileSync(fileOf(language), "utf8"));
}

export function writeCatalogue(language: Language, catalogue: Catalogue): void {
  writeFileSync(fileOf(language), `${JSON.stringify(catalogue, null, 2)}\n`);
}

function partsOf(elements: Elements): string[] {
  return elements.flatMap((element) => {
    if (!("value" in element)) return [];
    // Type 0 is plain text, in which a brace means that an apostrophe has escaped a placeholder.
    if (element.type === 0) return element.value.match(/<\/?\w+|href="[^"]*|[{}]/g) ?? [];
    if (!("options" in element)) return [element.value];
    const choices = "pluralType" in element ? [] : Object.keys(element.options);
    return [
      element.value,
      ...choices.map((choice) => `${element.value}=${choice}`),
      ...Object.values(element.options).flatMap((option) => partsOf(option.value)),
    ];
  });
}

/** The placeholders, choices and markup that a translation must share with its English. */
function shapeOf(message: string): string {
  const elements = new IntlMessageFormat(message, "en", undefined, { ignoreTag: true }).getAst();
  return [...new Set(partsOf(elements))].sort().join(" ");
}

/** What is wrong with a translation, if anything. */
export function faultIn(key: string, translation: string | undefined): string | undefined {
  const expected = shapeOf(englishOf(key));
  if (!translation) return "missing";
  try {
    const found = shapeOf(translation);
    return found === expected ? undefined : `has "${found}" for "${expected}"`;
  } catch (error) {
    return `cannot be read (${(error as Error).message})`;
  }
}
