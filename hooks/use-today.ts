import { useEffect, useState } from "react";
import { MINUTE_MS } from "@/core/time";
import { today } from "@/lib/format/calendar";

/** The device's date, for a screen that can stay open past midnight. */
export function useToday(): string {
  const [date, setDate] = useState(today);
  useEffect(() => {
    const timer = setInterval(() => setDate(today()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return date;
}
