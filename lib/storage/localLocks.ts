/** Each lock and claim ends with the tab that holds it. */
export interface Locks {
  /** Runs `work` once nothing else is running under this name. */
  withLock<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** Any number of claims can be on one name. Resolves to a release. */
  claim(name: string): Promise<() => Promise<void>>;
  claimedNames(): Promise<string[]>;
}

const lastHolders = new Map<string, Promise<unknown>>();
const claims = new Set<{ name: string }>();

/** Within this app or tab alone. */
export const localLocks: Locks = {
  withLock(name, work) {
    const result = (lastHolders.get(name) ?? Promise.resolve()).then(work, work);
    lastHolders.set(name, result);
    return result;
  },
  async claim(name) {
    const claim = { name };
    claims.add(claim);
    return async () => void claims.delete(claim);
  },
  claimedNames: async () => [...claims].map(({ name }) => name),
};
