import { cellOf, shareOf, type Row } from "../files/table";
import { parseBotanicalName } from "../plants/botanicalName";
import { LISTED_GENERA } from "../plants/plantVerdict";
import type { Header } from "./columnNames";

const STREET_TREE_GENERA = `abies acacia acer ailanthus allocasuarina alnus angophora betula
  brachychiton callistemon carpinus casuarina catalpa cedrus celtis cercis chamaecyparis corymbia
  cupressus eucalyptus fagus fraxinus ginkgo gleditsia jacaranda juniperus koelreuteria
  lagerstroemia larix liquidambar liriodendron lophostemon magnolia melaleuca metrosideros picea
  pittosporum platanus populus pseudotsuga pterocarya quercus salix sophora styphnolobium syringa
  thuja tilia tipuana tristaniopsis tsuga ulmus washingtonia zelkova`.split(/\s+/);
const KNOWN_GENERA = new Set([...LISTED_GENERA, ...STREET_TREE_GENERA]);

/** Some common names are also genera (Magnolia, Ginkgo), so a few hits prove nothing. */
const LEAST_LATIN_SHARE = 0.4;

export function startsWithGenus(name: string): boolean {
  return KNOWN_GENERA.has(parseBotanicalName(name).words[0]);
}

/** Those of the columns that hold Latin in the sample, the ones with the fullest names first. */
function latinColumns(columns: number[], sample: readonly Row[]): number[] {
  const isLatin = ([genus]: string[]): boolean => KNOWN_GENERA.has(genus);
  return [...new Set(columns)]
    .map((column) => {
      const cells = sample.map((row) => cellOf(row, column)).filter(Boolean);
      const names = [...new Set(cells)].map((cell) => parseBotanicalName(cell).words);
      const fullNames = names.filter((words) => isLatin(words) && words.length > 1).length;
      return { column, fullNames, latinShare: shareOf(names, isLatin) };
    })
    .filter(({ latinShare }) => latinShare >= LEAST_LATIN_SHARE)
    .sort((a, b) => b.fullNames - a.fullNames)
    .map(({ column }) => column);
}

/** A heading such as "species" or "Gattung" may stand over common names, so the cells decide. */
export function botanicalColumns(
  header: Header,
  sample: readonly Row[],
): { whole: number[]; genus: number[] } {
  const genus = header.columnsOf("genus");
  if (header.named.botanical) return { whole: header.columnsOf("botanical"), genus: [] };
  if (header.named.genus) return { whole: [], genus };

  const botanical = header.columnsOf("botanical").filter((column) => !genus.includes(column));
  const candidates = [...botanical, ...header.columnsOf("species"), ...header.columnsOf("name")];
  const latin = { whole: latinColumns(candidates, sample), genus: latinColumns(genus, sample) };
  if (latin.whole.length + latin.genus.length > 0) return latin;
  const isFilled = (column: number): boolean => sample.some((row) => cellOf(row, column));
  return { whole: botanical.filter(isFilled), genus: [] };
}
