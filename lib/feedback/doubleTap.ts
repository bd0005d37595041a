const DOUBLE_TAP_MS = 400;

let last: { action: string; at: number; tapsSince: number } | null = null;

/** Told of every tap, since two with another between them are no double tap, however quick. */
export function noteTap(): void {
  if (last) last.tapsSince++;
}

/**
 * Whether a tap is the second half of a double tap. It is told by the action and not the button,
 * since the first tap may have put another row or another step under the finger.
 */
export function isSecondTap(action: string): boolean {
  const at = Date.now();
  if (last?.action === action && last.tapsSince <= 1 && Math.abs(at - last.at) < DOUBLE_TAP_MS) {
    last.tapsSince = 0;
    return true;
  }
  last = { action, at, tapsSince: 0 };
  return false;
}

/** After a failure, the same tap again is meant. */
export function forgetLastTap(): void {
  last = null;
}

/** A handler that lets the second half of a double tap go by. */
export function oncePerTap(action: string, handle: () => unknown): () => void {
  return () => void (isSecondTap(action) || handle());
}
