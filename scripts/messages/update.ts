import { faultIn, readCatalogue, TRANSLATED_LANGUAGES, writeCatalogue } from "./catalogues";
import { extractMessages } from "./extractMessages";

const uses = extractMessages();
const keys = [...uses.keys()].sort();

for (const language of TRANSLATED_LANGUAGES) {
  const known = readCatalogue(language);
  writeCatalogue(language, Object.fromEntries(keys.map((key) => [key, known[key] ?? ""])));
  for (const [key, [file]] of uses) {
    const fault = faultIn(key, known[key]);
    if (fault) console.log(`${language}: ${JSON.stringify(key)} (${file}): ${fault}`);
  }
}
