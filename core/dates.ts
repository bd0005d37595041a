import { currentLanguage, currentTranslator, formatDateTime, t } from "./i18n";
import { monthName, shortMonthName } from "./seasons";

type DateParts = Record<"weekday" | "day" | "month" | "shortMonth" | "year", string>;

// The order of the parts is a message, since Intl's differs between engines and kinds of English.
const STYLES = {
  day: ({ day }) => day,
  month: ({ month }) => month,
  // Two letters do not tell segunda from sexta.
  weekdayInitials: ({ weekday }) => weekday.slice(0, currentLanguage() === "pt" ? 3 : 2),
  monthAndYear: (parts) => t("{month} {year}", parts),
  dayAndMonth: (parts) => t("{day} {month}", parts),
  weekdayAndDay: (parts) => t("{weekday}, {day} {month}", parts),
  short: (parts) => t("{day} {shortMonth} {year}", parts),
  long: (parts) => t("{day} {month} {year}", parts),
  full: (parts) => t("{weekday}, {day} {month} {year}", parts),
} satisfies Record<string, (parts: DateParts) => string>;

export type DateStyle = keyof typeof STYLES;

/** The day on which `time` falls in the local time zone. */
export function formatDate(time: Date, style: DateStyle = "short"): string {
  // Names are slow to look up, and a calendar asks for dozens of bare days.
  return STYLES[style]({
    get weekday() {
      return weekdayName(time.getDay());
    },
    get month() {
      return monthName(time.getMonth() + 1);
    },
    get shortMonth() {
      return shortMonthName(time.getMonth() + 1);
    },
    day: String(time.getDate()),
    year: String(time.getFullYear()).padStart(4, "0"),
  });
}

export function formatClock(time: Date): string {
  return currentTranslator().clockFormat().format(time).replace(" ", "\u00A0");
}

/** Sunday is 0, as 7 January 2001 was. */
function weekdayName(weekday: number): string {
  return formatDateTime(new Date(Date.UTC(2001, 0, 7 + weekday)), {
    weekday: "long",
    timeZone: "UTC",
  });
}
