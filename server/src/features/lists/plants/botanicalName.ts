import { foldText } from "@/core/foldText";

/** A name as inventories write it, taken apart. */
export interface BotanicalName {
  /** Folded: the genus, then any species and lower ranks. Empty when there is no name. */
  words: string[];
  cultivar: string;
  /** Whatever else shared the cell, which is usually a common name. */
  remark: string;
}

const MAX_NAME_LENGTH = 200;
const MAX_CULTIVAR_LENGTH = 40;
/** As in "Juglans regia (Walnuss)", "Ficus carica :: Fig" and "Malus domestica, Apfel". */
const REMARK_START = /::|[(,;/]| [-–] /;
const CULTIVAR_START = /['"‘’‚“”„`´«\uFFFD]|\bcv\b\.?/i;
const CULTIVAR = /[\p{L}\p{N}].*[\p{L}\p{N}]/u;
/** Marks of rank and of hybrids, and what inventories put where they do not know the species. */
const FILLER =
  /^(x+|sp+|spec|species|spez|ssp|subsp|var|f|fo|forma|agg|hybr\w*|cultivars?|cvs|sorten?|in|unknown|unbekannt|indet|other|n|\d+)$/;

function splitAt(text: string, mark: RegExp): [before: string, after: string] {
  const found = mark.exec(text);
  return found
    ? [text.slice(0, found.index), text.slice(found.index + found[0].length)]
    : [text, ""];
}

export function parseBotanicalName(text: string): BotanicalName {
  const [name, remark] = splitAt(
    text
      .slice(0, MAX_NAME_LENGTH)
      .normalize("NFC")
      .replace(/[\s\p{Cc}\p{Cs}]+/gu, " "),
    REMARK_START,
  );
  const [latin, quoted] = splitAt(name, CULTIVAR_START);
  const words = foldText(latin)
    .split(" ")
    .filter((word) => word.length > 1 && !FILLER.test(word));
  const cultivar = CULTIVAR.exec(quoted.slice(0, MAX_CULTIVAR_LENGTH))?.[0] ?? "";
  // A species column may repeat the genus.
  return { words: [...new Set(words)], cultivar, remark };
}

function capitalised(text: string): string {
  return text.toLowerCase().replace(/(?<=^|[ -])\p{L}/gu, (letter) => letter.toUpperCase());
}

/** "Prunus cerasifera 'Nigra'", whatever the letter case and quotes of the inventory. */
export function formatBotanicalName({ words: [genus, ...lower], cultivar }: BotanicalName): string {
  const latin = [capitalised(genus), ...lower.slice(0, 3)].join(" ");
  return cultivar ? `${latin} '${capitalised(cultivar)}'` : latin;
}
