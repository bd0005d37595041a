import { router } from "expo-router";
import { create } from "zustand";
import { onAccountChange } from "../session/sessionStore";

interface CalendarView {
  /** Null follows today's. */
  month: string | null;
  /** Null lists the whole month. */
  date: string | null;
}

export const useCalendarView = create<CalendarView>(() => ({ month: null, date: null }));

export function showMonth(month: string | null): void {
  useCalendarView.setState({ month, date: null });
}

export function showDate(date: string | null): void {
  useCalendarView.setState({ date });
}

/** Opens the form, on the day that is chosen in the calendar if one is. */
export function logHarvest(): void {
  const { date } = useCalendarView.getState();
  router.push({ pathname: "/harvest/new", params: date ? { date } : {} });
}

onAccountChange(() => showMonth(null));
