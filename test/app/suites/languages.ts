import { getLocales } from "expo-localization";
import { Translator } from "@/core/i18n";
import fr from "@/core/messages/fr.json";
import pt from "@/core/messages/pt.json";
import { speakWantedLanguage, useTranslator } from "@/lib/language/appLanguage";
import { logHarvest } from "@/test/support/harvestActs";
import { renderApp, server } from "../support/renderApp";
import { pressText, see } from "../support/screenActions";

const [usualLocale] = getLocales();

afterEach(() => jest.mocked(getLocales).mockReturnValue([usualLocale]));

test("plurals are right on the rules that the app brings for Hermes", () => {
  const spots = (translator) =>
    [0, 1, 2].map((count) =>
      translator.format("{count, plural, one {# spot} other {# spots}}", { count }),
    );
  expect(Intl.PluralRules).toHaveProperty("polyfill", true);
  expect(spots(new Translator("en"))).toEqual(["0 spots", "1 spot", "2 spots"]);
  expect(spots(new Translator("fr", fr))).toEqual(["0 coin", "1 coin", "2 coins"]);
  expect(spots(new Translator("pt", pt))).toEqual(["0 pontos", "1 ponto", "2 pontos"]);
});

test("a German phone gets German words and its own decimal mark, from a translator that is kept", async () => {
  jest
    .mocked(getLocales)
    .mockReturnValue([
      { ...usualLocale, languageTag: "de-AT", languageCode: "de", regionCode: "AT" },
    ]);
  const forager = await server.forager();
  await logHarvest(forager, { snackType: "plum", quantity: 1.234, unit: "kg" });
  await logHarvest(forager, { snackType: "fig", quantity: 1.5, unit: "cups" });
  await renderApp("/harvests", forager);
  await pressText("Verlauf");
  await see("Pflaume · 1,234 kg");
  await see("Feige · 1,5 Tassen");

  const { translator } = useTranslator.getState();
  await speakWantedLanguage();
  expect(useTranslator.getState().translator).toBe(translator);
});
