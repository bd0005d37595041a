/** Safari has a field of its own on the plain event, and other browsers an event of their own. */
const EVENTS = ["deviceorientation", "deviceorientationabsolute"] as const;

type Orientation = DeviceOrientationEvent & { webkitCompassHeading?: number };
type Askable = { requestPermission?: () => Promise<string> } | undefined;

/** Safari asks the user, and only during a tap. */
export function askForCompass(): void {
  (window.DeviceOrientationEvent as unknown as Askable)?.requestPermission?.().catch(() => {});
}

export function watchCompass(onBearing: (bearing: number | null) => void): () => void {
  const tell = ({ absolute, alpha, webkitCompassHeading }: Orientation): void => {
    const bearing = webkitCompassHeading ?? (absolute && alpha !== null ? 360 - alpha : null);
    if (bearing !== null) onBearing(bearing + screen.orientation.angle);
  };
  for (const name of EVENTS) window.addEventListener(name, tell);
  return () => EVENTS.forEach((name) => window.removeEventListener(name, tell));
}
