import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const loads: Promise<void>[] = [];

/** A store of plain data that survives a restart. Create it at module level. */
export function createStoredState<State extends object>(
  name: string,
  initial: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initial, {
      name: `plumward.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  loads.push(Promise.resolve(store.persist.rehydrate()));
  return store;
}

/** Resolves once every store made so far has been read from the device. */
export async function storedStateLoaded(): Promise<void> {
  await Promise.all(loads);
}
