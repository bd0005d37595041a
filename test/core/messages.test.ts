import { expect, test } from "vitest";
import { firstSpokenLanguage } from "@/core/i18n";
import { faultIn, readCatalogue, TRANSLATED_LANGUAGES } from "@/scripts/messages/catalogues";
import { extractMessages } from "@/scripts/messages/extractMessages";

const uses = extractMessages();

test.each(TRANSLATED_LANGUAGES)("%s has every message in good order, and no other", (language) => {
  const catalogue = readCatalogue(language);
  const faults = [...new Set([...uses.keys(), ...Object.keys(catalogue)])].flatMap((key) => {
    const fault = uses.has(key) ? faultIn(key, catalogue[key]) : "unused";
    return fault ? `${key}: ${fault}` : [];
  });
  expect(faults, "Run `npm run messages`").toEqual([]);
});

test.each([
  ["a blank", "Map", ""],
  ["a lost placeholder", "Near {name}", "In der Nähe"],
  ["a renamed placeholder", "Near {name}", "Près de {nom}"],
  ["an apostrophe that escapes a placeholder", "Near {name}", "Près d'{name}"],
  ["an open brace", "Near {name}", "Bei {name"],
  ["a plural with no other form", "{n, plural, other {# spots}}", "{n, plural, one {# coin}}"],
  ["a lost choice", "{way, select, n {north} other {south}}", "{way, select, other {sud}}"],
  ["a changed link", '<a href="/terms">Terms</a>', '<a href="/agb">AGB</a>'],
  ["lost markup", "<strong>Admins:</strong>", "Admins:"],
])("%s is a fault", (_, english, translation) => {
  expect(faultIn(english, english)).toBeUndefined();
  expect(faultIn(english, translation)).toBeDefined();
});

test("the first of someone's languages that is spoken wins, whatever its region", () => {
  const wishes = [["de-AT"], ["nl", "PT_br", "en"], ["en-GB", "fr"], ["ja", "*"], []];
  expect(wishes.map(firstSpokenLanguage)).toEqual(["de", "pt", "en", "en", "en"]);
});
