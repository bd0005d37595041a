import { useEffect, useState } from "react";
import { watchCompass } from "@/lib/locator/compass";

/** A compass trembles, and speaks many times a second. */
const STEP_DEGREES = 5;

/** Null with no compass. */
export function useCompass(): number | null {
  const [bearing, setBearing] = useState<number | null>(null);
  useEffect(
    () =>
      watchCompass((read) => setBearing(read && STEP_DEGREES * Math.round(read / STEP_DEGREES))),
    [],
  );
  return bearing;
}
