const lastHolders = new Map<string, Promise<unknown>>();

/** Runs `work` after all earlier work of that name in this app or tab. */
export function withLocalLock<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  const result = (lastHolders.get(name) ?? Promise.resolve()).then(work, work);
  lastHolders.set(name, result);
  return result;
}
