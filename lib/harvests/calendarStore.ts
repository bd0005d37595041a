import { create } from "zustand";
import { navigationRef } from "../navigation";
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

/** On the day that is chosen in the calendar, if one is. */
export function openHarvestForm(): void {
  const { date } = useCalendarView.getState();
  navigationRef.navigate("NewHarvest", date ? { date } : undefined);
}

onAccountChange(() => showMonth(null));
