/** A phone's app is installed by its store. */
export function keepAppInstalled(): () => void {
  return () => {};
}
