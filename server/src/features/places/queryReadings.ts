import { foldText } from "@/core/foldText";

/** One way to understand a search: a name, and words that say which town, state or country. */
export interface Reading {
  nameStart: Buffer;
  qualifiers: string[];
}

const SHORT_FORMS = new Map(
  Object.entries({ st: "street", rd: "road", ln: "lane", ave: "avenue", blvd: "boulevard" }),
);
const HOUSE_NUMBER = /^\d+[a-z]?$/;
const ALPHABET = [..."abcdefghijklmnopqrstuvwxyz "];
const CORRECTED_LENGTH = { min: 4, max: 20 };

function reading(nameWords: string[], qualifiers: string[] = []): Reading {
  return { nameStart: Buffer.from(nameWords.join(" ")), qualifiers };
}

/** "paris texas" may be one name, Paris in Texas, or a street called Texas in Paris. */
function splits(words: string[]): Reading[] {
  return words.flatMap((_, index) => {
    const [before, after] = [words.slice(0, index), words.slice(index)];
    return index === 0 ? [reading(words)] : [reading(before, after), reading(after, before)];
  });
}

function asStreetName(words: string[]): string[] {
  return words
    .filter((word) => !HOUSE_NUMBER.test(word))
    .map((word) => SHORT_FORMS.get(word) ?? word.replace(/str$/, "strasse"));
}

/** Every text that is one wrong, missing, extra or swapped letter away. */
function corrections(text: string): Reading[] {
  if (text.length < CORRECTED_LENGTH.min || text.length > CORRECTED_LENGTH.max) return [];
  const spellings: string[] = [];
  for (let at = 0; at < text.length; at++) {
    const [before, typed, after] = [text.slice(0, at), text[at], text.slice(at + 1)];
    spellings.push(before + after, before + after.slice(0, 1) + typed + after.slice(1));
    for (const letter of ALPHABET) {
      spellings.push(before + letter + after, before + letter + typed + after);
    }
  }
  return spellings.map((spelling) => reading([spelling]));
}

/** Ever looser ways to read a search. The next is tried only when one finds nothing. */
export function* readingsOf(query: string): Generator<Reading[]> {
  const text = foldText(query);
  if (!text) return;
  const words = text.split(" ");
  yield splits(words);
  yield splits(asStreetName(words));
  yield corrections(text);
}
