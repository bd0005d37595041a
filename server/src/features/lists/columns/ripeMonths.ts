import { foldedSpellings, foldText } from "@/core/foldText";
import { t } from "@/core/i18n";
import { MONTHS, monthsFrom } from "@/core/seasons";
import { firstCellOf, type Row } from "../files/table";
import { ListFault } from "../ListFault";
import { rememberedByCells } from "../remembered";
import type { Header } from "./columnNames";
import { YES } from "./standingReader";

export const DATE_ORDERS = ["day-first", "month-first"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_NAMES = ["en", "de", "de-AT", "fr", "es", "it", "nl", "pt"]
  .flatMap((language) => {
    const { format } = new Intl.DateTimeFormat(language, { month: "long", timeZone: "UTC" });
    return MONTHS.flatMap((month) =>
      foldedSpellings(format(Date.UTC(2000, month - 1))).map((name) => ({ month, name })),
    );
  })
  .concat({ month: 3, name: "mrz" });
const MAX_SEASON_LENGTH = 200;
const ALL_YEAR = /^(all year|year round|ganzjae?hrig|toute lannee|todo (el|o) ano)/;
const BETWEEN_SPANS = /[,;&+]| (?:and|und|et|y|e) |(?<=\p{L}\.? ?)\//iu;
/** A lone hyphen parts "8-10" and "Aug-Oct", but not "1-Aug" or "2024-08-01". */
const BETWEEN_ENDS =
  /[–—]| (?:-|to|through|until|bis|à|au?|al|até|hasta|tot) |(?<=^[\d./]{1,6})-(?=[\d./]+$)|(?<=\p{L}\.? ?)-(?=.*\p{L})/iu;
const DAY_AND_MONTH = /^(\d\d?)([./-]) ?(\d\d?)(?!\d)/;
/** A date that has lost its format shows as the days since 30 December 1899. */
const SPREADSHEET_DAY = /^[3-5]\d{4}$/;
const YEAR_FIRST_OR_MONTH_ALONE = /^(?:\d{4}[./-]|(?=\d\d?$))(\d\d?)/;

function orderShownBy(dates: string[]): DateOrder | undefined {
  const numeric = dates.map((date) => DAY_AND_MONTH.exec(date)).filter((parts) => !!parts);
  if (numeric.some(([, first]) => Number(first) > 12)) return "day-first";
  if (numeric.some(([, , , second]) => Number(second) > 12)) return "month-first";
  return numeric.some(([, , mark]) => mark === ".") ? "day-first" : undefined;
}

function monthNumberIn(date: string, order: DateOrder | undefined): number {
  if (SPREADSHEET_DAY.test(date))
    return new Date(Date.UTC(1899, 11, 30 + Number(date))).getUTCMonth() + 1;
  const [, first, , second] = (DAY_AND_MONTH.exec(date) ?? []).map(Number);
  if (!first) return Number(YEAR_FIRST_OR_MONTH_ALONE.exec(date)?.[1]);
  // "8.0" is a month that passed through a column of decimals.
  if (first === second || second === 0) return first;
  if (order) return order === "day-first" ? second : first;
  throw new ListFault(
    t("The ripening date {date} can be read two ways. Write its month as a word.", { date }),
    `Or add --date-order ${DATE_ORDERS.join(" or ")}.`,
  );
}

function monthsNamedIn(text: string): number[] {
  const words = foldText(text).match(/[a-z]{3,}/g) ?? [];
  return words.flatMap(
    (word) => MONTH_NAMES.find(({ name }) => name.startsWith(word))?.month ?? [],
  );
}

/** One date alone gives its month, and so do months that are named one after another. */
function monthsBetween(dates: string[], order = orderShownBy(dates)): number[] | null {
  const months = dates.flatMap((date) => {
    const named = monthsNamedIn(date);
    return named.length > 0 ? named : monthNumberIn(date, order);
  });
  if (!months.every((month) => MONTHS.includes(month))) return null;
  return dates.length === 2 ? monthsFrom(months[0], months.at(-1)!) : months;
}

/** A season in one cell: "Aug–Okt", "4, 9-10", "[9,10]" or "15.8. bis 30.9.". */
function monthsOfSeason(season: string, order: DateOrder | undefined): number[] | null {
  if (ALL_YEAR.test(foldText(season))) return MONTHS;
  if (season.length > MAX_SEASON_LENGTH) return null;
  const pieces = (text: string, mark: RegExp): string[] =>
    text
      .split(mark)
      .map((piece) => piece.trim())
      .filter(Boolean);
  const spans = pieces(season.replace(/[[\]"]/g, ""), BETWEEN_SPANS).map((span) => {
    const dates = pieces(span, BETWEEN_ENDS);
    // "8/9" may be two months or a day of either.
    const isInDoubt =
      !order && !orderShownBy(dates) && dates.some((date) => DAY_AND_MONTH.test(date));
    return isInDoubt ? null : monthsBetween(dates, order);
  });
  return spans.every((months) => months !== null) ? [...new Set(spans.flat())] : null;
}

/** The months that a row says its fruit is ripe in: none if it does not say, null if unreadable. */
export function ripeMonthsReader(
  header: Header,
  sample: readonly Row[],
  givenOrder: DateOrder | undefined,
): (row: Row) => number[] | null {
  const ends = [header.columnsOf("ripeFrom"), header.columnsOf("ripeTo")];
  const [seasons, allYear] = [header.columnsOf("season"), header.columnsOf("allYear")];
  const datesOf = (row: Row): string[] =>
    ends.map((columns) => firstCellOf(row, columns).slice(0, MAX_SEASON_LENGTH)).filter(Boolean);
  const order = givenOrder ?? orderShownBy(sample.flatMap(datesOf));
  return rememberedByCells([...ends.flat(), ...seasons, ...allYear], (row) => {
    if (YES.test(foldText(firstCellOf(row, allYear)))) return MONTHS;
    const dates = datesOf(row);
    return dates.length > 0
      ? monthsBetween(dates, order)
      : monthsOfSeason(firstCellOf(row, seasons), order);
  });
}
