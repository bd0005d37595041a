import { foldText } from "@/core/foldText";
import { MONTHS, monthsFrom } from "@/core/seasons";
import { firstCellOf, type Row } from "../files/table";
import type { Header } from "./columnNames";

export const DATE_ORDERS = ["day-first", "month-first"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_NAMES = ["en", "de", "de-AT", "fr", "es", "it", "nl", "pt"].flatMap((language) => {
  const { format } = new Intl.DateTimeFormat(language, { month: "long", timeZone: "UTC" });
  return MONTHS.map((month) => ({ month, name: foldText(format(Date.UTC(2000, month - 1))) }));
});
const DAY_AND_MONTH = /^(\d\d?)([./-]) ?(\d\d?)(?!\d)/;
const YEAR_FIRST_OR_MONTH_ALONE = /^(?:\d{4}[./-]|(?=\d\d?$))(\d\d?)/;

function orderShownBy(dates: string[]): DateOrder | undefined {
  const numeric = dates.map((date) => DAY_AND_MONTH.exec(date)).filter((parts) => !!parts);
  if (numeric.some(([, first]) => Number(first) > 12)) return "day-first";
  if (numeric.some(([, , , second]) => Number(second) > 12)) return "month-first";
  return numeric.some(([, , mark]) => mark === ".") ? "day-first" : undefined;
}

function monthNumberIn(date: string, order: DateOrder | undefined): number {
  const [, first, , second] = (DAY_AND_MONTH.exec(date) ?? []).map(Number);
  if (!first) return Number(YEAR_FIRST_OR_MONTH_ALONE.exec(date)?.[1]);
  // "8.0" is a month that passed through a column of decimals.
  if (first === second || second === 0) return first;
  if (order) return order === "day-first" ? second : first;
  throw new Error(
    `The ripening date ${date} can be read two ways. Add --date-order ${DATE_ORDERS.join(" or ")}.`,
  );
}

function monthOf(date: string, order: DateOrder | undefined): number | undefined {
  const word = /[a-z]{3,}/.exec(foldText(date))?.[0];
  const named = word && MONTH_NAMES.find(({ name }) => name.startsWith(word));
  const month = named ? named.month : monthNumberIn(date, order);
  return MONTHS.includes(month) ? month : undefined;
}

/** The months that a row says its fruit is ripe in: none if it does not say, null if unreadable. */
export function ripeMonthsReader(
  header: Header,
  sample: readonly Row[],
  givenOrder: DateOrder | undefined,
): (row: Row) => number[] | null {
  const ends = [header.columnsOf("ripeFrom"), header.columnsOf("ripeTo")];
  const datesOf = (row: Row): string[] => ends.map((columns) => firstCellOf(row, columns));
  const order = givenOrder ?? orderShownBy(sample.flatMap(datesOf));
  return (row) => {
    const dates = datesOf(row);
    if (!dates.some(Boolean)) return [];
    const [first, last] = dates.map((date) => monthOf(date, order ?? orderShownBy(dates)));
    return first && last ? monthsFrom(first, last) : null;
  };
}
