import { t } from "@/core/i18n";
import { cellsOf, firstCellOf, shareOf, type Row } from "../files/table";
import { namesAPlant, namesInCell, plantWrittenAs } from "../plants/writtenNames";
import { remembered, rememberedByCells } from "../remembered";
import { botanicalColumns, startsWithGenus } from "./botanicalColumns";
import type { ColumnKind, Header } from "./columnNames";

export interface PlantNames {
  /** The file's own, or the catalogue's for an everyday name that leaves no doubt. */
  botanical: string;
  cultivar: string;
  /** Whatever else the row calls it, which may rule it out. */
  common: string[];
  /** The name to show, as it is written. */
  label: string;
}

export interface RowNames {
  /** At least one, whose names may all be empty. */
  plants: PlantNames[];
  /** What the row is called where that is no plant, as "Behind the school". */
  titles: string[];
}

const MAX_NAME_LENGTH = 1000;
const MOSTLY = 0.5;
/** The most exact first. */
const EVERYDAY_KINDS: ColumnKind[] = ["common", "species", "name", "genus", "type"];

function namesOf(row: Row, columns: number[]): string[] {
  return cellsOf(row, columns).map((cell) => cell.slice(0, MAX_NAME_LENGTH));
}

function everydayNames(label: string, others: string[], cultivar = ""): PlantNames {
  const botanical = plantWrittenAs(label)?.botanicalName ?? "";
  return { botanical, cultivar, common: [label, ...others], label };
}

/** For a file without botanical names. Where no heading gives the plants away, the cells do. */
function everydayReader(
  header: Header,
  sample: readonly Row[],
  namesPlants: (cell: string) => boolean,
): (row: Row) => PlantNames[] {
  const shareNamed = (column: number): number =>
    shareOf(
      sample.flatMap((row) => namesOf(row, [column])),
      namesPlants,
    );
  const namesMostRows = (column: number): boolean =>
    shareOf(sample, (row) => namesOf(row, [column]).some(namesPlants)) >= MOSTLY;
  const headed = [...new Set(EVERYDAY_KINDS.flatMap((kind) => header.columnsOf(kind)))];
  const columns = headed.some(shareNamed)
    ? headed
    : [...headed, ...[...header.names.keys()].filter(namesMostRows)];
  if (columns.length === 0) {
    throw header.lacks(
      t("The file has no column of plant names."),
      "Name one with --botanical-column, --genus-column or --common-column.",
    );
  }
  const shares = new Map(columns.map((column) => [column, shareNamed(column)]));
  const surestFirst = columns.toSorted((a, b) => shares.get(b)! - shares.get(a)!);
  const cultivars = header.columnsOf("cultivar");

  return rememberedByCells([...columns, ...cultivars], (row) => {
    // An unknown name in a column of plant names stays unknown, whatever type it is filed under.
    const telling = columns.filter(
      (column) => shares.get(column)! >= MOSTLY || namesOf(row, [column]).some(namesPlants),
    );
    const [cell = ""] = namesOf(row, [...telling, ...surestFirst]);
    const others = namesOf(row, columns).filter((other) => other !== cell);
    return namesInCell(cell, false).map((label) =>
      everydayNames(label, others, namesOf(row, cultivars)[0]),
    );
  });
}

function botanicalReader(
  header: Header,
  sample: readonly Row[],
  { whole, genus }: ReturnType<typeof botanicalColumns>,
): (row: Row) => PlantNames[] {
  const isFree = (column: number): boolean => !whole.includes(column) && !genus.includes(column);
  const unused = [...header.columnsOf("species"), ...header.columnsOf("botanical")].filter(isFree);
  // Beside a genus, a species column completes the name. Beside whole names, it holds common ones.
  const isSplit = genus.length > 0 || !sample.some((row) => firstCellOf(row, whole).includes(" "));
  const species = isSplit ? unused : [];
  const cultivars = header.columnsOf("cultivar").filter(isFree);
  const titles = header.columnsOf("name");
  const commons = [...header.columnsOf("common"), ...titles, ...unused].filter(isFree);
  const labels = commons.filter((column) => !species.includes(column));
  // People title their waypoints now in Latin, now in their own language.
  const isMixed =
    !header.named.botanical && [...whole, ...genus].every((column) => titles.includes(column));
  const naming = [...whole, ...genus, ...(isMixed ? header.columnsOf("type") : [])];
  const read = [...naming, ...cultivars, ...commons];

  return rememberedByCells(read, (row) => {
    const [cell = ""] = namesOf(row, naming);
    const [[cultivar = ""], common] = [namesOf(row, cultivars), namesOf(row, commons)];
    const names = namesInCell(cell, !isMixed);
    return names.map((name) => {
      if (isMixed && !startsWithGenus(name)) return everydayNames(name, common, cultivar);
      const botanical = /^\S+$/.test(name)
        ? `${name} ${namesOf(row, species)[0] ?? ""}`.trim()
        : name;
      const label = (names.length === 1 && namesOf(row, labels)[0]) || botanical;
      return { botanical, cultivar, common, label };
    });
  });
}

export function nameReader(header: Header, sample: readonly Row[]): (row: Row) => RowNames {
  const namesPlants = remembered((cell: string) => namesInCell(cell, false).some(namesAPlant));
  const latin = botanicalColumns(header, sample);
  const plantsOf =
    latin.whole.length + latin.genus.length > 0
      ? botanicalReader(header, sample, latin)
      : everydayReader(header, sample, namesPlants);
  const titles = header.columnsOf("name");
  return (row) => ({
    plants: plantsOf(row),
    get titles() {
      return namesOf(row, titles).filter((title) => !namesPlants(title));
    },
  });
}
