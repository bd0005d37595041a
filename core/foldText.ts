/** Letters that Unicode does not take apart into a base and an accent. */
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ı: "i",
  ə: "e",
  ς: "σ",
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join("")}]`, "g");

/** Text as names are compared: lower-case words without accents, one space apart. */
export function foldText(text: string): string {
  return text
    .replace(/['’‘`´ʻʼ]/g, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\p{M}/gu, "")
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_SPELLINGS[letter])
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();
}

/** A name folded, and again as it is typed without umlauts: "Fürst" is also "Fuerst". */
export function foldedSpellings(name: string): string[] {
  return [...new Set([name, name.replace(/[äöü]/gi, "$&e")])].map(foldText);
}
