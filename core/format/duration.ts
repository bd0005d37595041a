import { t } from "../i18n";

/** "27 min", "1 h 5 min", "3 h". Any time at all is at least a minute. */
export function formatDuration(durationS: number): string {
  const total = durationS > 0 ? Math.max(1, Math.round(durationS / 60)) : 0;
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return t("{minutes} min", { minutes });
  return minutes === 0
    ? t("{hours} h", { hours })
    : t("{hours} h {minutes} min", { hours, minutes });
}
