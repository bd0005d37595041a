import { localLocks, type Locks } from "./localLocks";

const webLocks: Locks = {
  withLock: async (name, work) => navigator.locks.request(name, work),
  claim: (name) =>
    new Promise((grant, refuse) => {
      const held: Promise<void> = navigator.locks
        .request(
          name,
          { mode: "shared" },
          () =>
            new Promise<void>((release) =>
              grant(() => {
                release();
                return held;
              }),
            ),
        )
        .then(() => {}, refuse);
    }),
  async claimedNames() {
    const { held = [] } = await navigator.locks.query();
    return held.flatMap(({ name }) => name ?? []);
  },
};

/** Shared by all tabs, which browsers allow only to pages served by HTTPS or from this computer. */
export const deviceLocks: Locks = isSecureContext ? webLocks : localLocks;
